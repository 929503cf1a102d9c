import {useTranslation} from 'react-i18next';
import {EmptyState} from '@components/molecules/EmptyState';
import {StepList} from '@components/molecules/StepList';

const STEPS = [
  {key: 'choose', icon: 'file-document-outline', tone: 'balance'},
  {key: 'review', icon: 'shield-check', tone: 'savings'},
  {key: 'replace', icon: 'swap-horizontal', tone: 'crypto'},
] as const;

export function ImportIntroduction() {
  const {t} = useTranslation();
  return (
    <>
      <EmptyState
        icon="backup-restore"
        tone="balance"
        title={t('backup.import.introduction.title')}
        message={t('backup.import.introduction.message')}
      />
      <StepList
        steps={STEPS.map(({key, icon, tone}) => ({
          icon,
          tone,
          title: t(`backup.import.steps.${key}.title`),
          message: t(`backup.import.steps.${key}.message`),
        }))}
      />
    </>
  );
}
