import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/atoms/Button';
import {useAnnouncement} from '@components/atoms/useAnnouncement';
import {EmptyState} from '@components/molecules/EmptyState';
import {ScreenFooter} from '@components/templates/ScreenFooter';
import {ScreenScroll} from '@components/templates/ScreenScroll';
import type {ImportPlan} from '@ledger/csv/plan';
import type {RootScreenProps} from '@navigation/routes';
import {PlanSummary} from './PlanSummary';

interface ImportResultProps {
  plan: ImportPlan;
  /** Why the last undo failed. */
  error: string | null;
  onUndo(): void;
}

export function ImportResult({plan, error, onUndo}: ImportResultProps) {
  const {t} = useTranslation();
  const navigation =
    useNavigation<RootScreenProps<'CsvImport'>['navigation']>();
  const title = t('csv.result.title', {count: plan.movements.length});
  useAnnouncement(title);

  function openHistory() {
    const filter = {range: plan.dateRange ?? undefined};
    navigation.popTo('Tabs', {screen: 'History', params: {filter}});
  }

  return (
    <>
      <ScreenScroll>
        <EmptyState
          icon="check-bold"
          tone="positive"
          title={title}
          message={t('csv.result.message')}>
          <Button
            label={t('csv.result.undo')}
            icon="undo"
            variant="muted"
            onPress={onUndo}
          />
        </EmptyState>
        <PlanSummary plan={plan} />
      </ScreenScroll>
      <ScreenFooter error={error}>
        <Button label={t('common.done')} onPress={navigation.goBack} />
        <Button
          label={t('csv.result.openHistory')}
          variant="link"
          onPress={openHistory}
        />
      </ScreenFooter>
    </>
  );
}
