import {useTranslation} from 'react-i18next';
import {EmptyState} from '@components/molecules/EmptyState';
import {StepList} from '@components/molecules/StepList';

const STEPS = [
  {key: 'choose', icon: 'file-delimited-outline', tone: 'balance'},
  {key: 'review', icon: 'text-box-search-outline', tone: 'savings'},
  {key: 'add', icon: 'playlist-plus', tone: 'crypto'},
] as const;

export function Introduction() {
  const {t} = useTranslation();
  return (
    <>
      <EmptyState
        icon="table-arrow-down"
        tone="balance"
        title={t('csv.introduction.title')}
        message={t('csv.introduction.message')}
      />
      <StepList
        steps={STEPS.map(({key, icon, tone}) => ({
          icon,
          tone,
          title: t(`csv.steps.${key}.title`),
          message: t(`csv.steps.${key}.message`),
        }))}
      />
    </>
  );
}
