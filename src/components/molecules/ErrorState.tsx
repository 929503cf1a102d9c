import {useTranslation} from 'react-i18next';
import {Button} from '../atoms/Button';
import {useAnnouncement} from '../atoms/useAnnouncement';
import {EmptyState} from './EmptyState';

export function ErrorState({title, onRetry}: {title: string; onRetry(): void}) {
  const {t} = useTranslation();
  useAnnouncement(title);
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="negative"
      title={title}
      message={t('errors.dataUntouched')}>
      <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
