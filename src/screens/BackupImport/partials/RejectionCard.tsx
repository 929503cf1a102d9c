import {useTranslation} from 'react-i18next';
import {useAnnouncement} from '@components/atoms/useAnnouncement';
import {EmptyState} from '@components/molecules/EmptyState';
import {Notice} from '@components/molecules/Notice';
import {useFormatter} from '@context/formatter';
import type {BackupProblem} from '@ledger/backup/backupErrors';
import {describeProblem} from '../mappers';

export function RejectionCard({problem}: {problem: BackupProblem}) {
  const {t} = useTranslation();
  const title = t('backup.import.rejected');
  const cause = describeProblem(problem, t, useFormatter());
  useAnnouncement(`${title}. ${cause}`);
  return (
    <>
      <EmptyState
        icon="file-alert-outline"
        tone="negative"
        title={title}
        message={cause}
      />
      <Notice kind="info" message={t('backup.nothingChanged')} />
    </>
  );
}
