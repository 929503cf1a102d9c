import {useTranslation} from 'react-i18next';
import {Button} from '../atoms/Button';
import {ScreenFooter} from './ScreenFooter';

interface SaveFooterProps {
  /** Why the last save failed. */
  error: string | null;
  onSave(): void;
}

export function SaveFooter({error, onSave}: SaveFooterProps) {
  const {t} = useTranslation();
  return (
    <ScreenFooter error={error}>
      <Button label={t('common.save')} onPress={onSave} />
    </ScreenFooter>
  );
}
