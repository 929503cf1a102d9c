import {useTranslation} from 'react-i18next';
import {Card} from '@components/atoms/Card';
import {SwitchRow} from '@components/molecules/SwitchRow';
import {useSettings} from '@context/settings';
import type {CsvPreview, ImportChoices} from '@services/csvPreview';

interface ImportOptionsProps {
  preview: CsvPreview;
  choices: ImportChoices;
  onChange(changes: ImportChoices): void;
}

/** Shows only the switches that would change something for this file. */
export function ImportOptions({
  preview,
  choices,
  onChange,
}: ImportOptionsProps) {
  const {t} = useTranslation();
  const {currency} = useSettings();
  const {foreignCurrency, plan} = preview;
  const refundCount = plan?.likelyRefundCount ?? 0;
  const recordedCount = plan?.alreadyRecorded.length ?? 0;
  if (foreignCurrency === null && refundCount === 0 && recordedCount === 0) {
    return null;
  }
  return (
    <Card isList>
      {foreignCurrency !== null && (
        <SwitchRow
          title={t('csv.options.relabel', {currency})}
          subtitle={t('csv.options.relabelHint', {foreignCurrency, currency})}
          value={choices.relabelsCurrency ?? false}
          onChange={relabelsCurrency => onChange({relabelsCurrency})}
        />
      )}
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
