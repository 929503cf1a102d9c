import {useTranslation} from 'react-i18next';
import {Card} from '@components/atoms/Card';
import {SwitchRow} from '@components/molecules/SwitchRow';
import type {ImportPlan} from '@ledger/csv/plan';
import type {ImportChoices} from '@services/csvPreview';

interface ImportOptionsProps {
  plan: ImportPlan;
  choices: ImportChoices;
  onChange(changes: ImportChoices): void;
}

/** Shows only the switches that would change something for this file. */
export function ImportOptions({plan, choices, onChange}: ImportOptionsProps) {
  const {t} = useTranslation();
  const refundCount = plan.likelyRefundCount;
  const recordedCount = plan.alreadyRecorded.length;
  if (refundCount === 0 && recordedCount === 0) {
    return null;
  }
  return (
    <Card isList>
      {refundCount > 0 && (
        <SwitchRow
          title={t('csv.options.refunds')}
          subtitle={t('csv.options.refundsHint', {count: refundCount})}
          value={!choices.keepsRefundsAsIncome}
          onChange={isOn => onChange({keepsRefundsAsIncome: !isOn})}
        />
      )}
      {recordedCount > 0 && (
        <SwitchRow
          title={t('csv.options.skipRecorded')}
          subtitle={t('csv.options.skipRecordedHint', {count: recordedCount})}
          value={!choices.includesRecorded}
          onChange={isOn => onChange({includesRecorded: !isOn})}
        />
      )}
    </Card>
  );
}
