import {useTranslation} from 'react-i18next';
import {Notice} from '@components/molecules/Notice';
import {SegmentedControl} from '@components/molecules/SegmentedControl';
import {DateAndNoteFields} from '@components/organisms/DateAndNoteFields';
import {FormAmountField} from '@components/organisms/FormAmountField';
import {SaveFooter} from '@components/templates/SaveFooter';
import {ScreenScroll} from '@components/templates/ScreenScroll';
import {useFormatter} from '@context/formatter';
import {useCorrectionForm, type CorrectionContext} from '../useCorrectionForm';

export function CorrectionForm(context: CorrectionContext) {
  const {t} = useTranslation();
  const {formatAmount} = useFormatter();
  const {form, sign, setSign, difference, saveError, submitCorrection} =
    useCorrectionForm(context);

  return (
    <>
      <ScreenScroll>
        <SegmentedControl<1 | -1>
          label={t('entry.correction.sign')}
          options={[
            {value: 1, label: t('entry.correction.positive')},
            {value: -1, label: t('entry.correction.negative')},
          ]}
          value={sign}
          onChange={setSign}
        />
        <FormAmountField
          control={form.control}
          name="actualBalance"
          autoFocus
          label={t('entry.correction.actualBalance')}
          hint={
            context.isStarting
              ? undefined
              : t('entry.correction.recorded', {
                  balance: formatAmount(context.balance),
                })
          }
          isNegative={sign < 0}
        />
        <DateAndNoteFields control={form.control} />
        <Notice
          kind="info"
          message={
            difference === 0
              ? t('entry.correction.explanation')
              : t('entry.correction.difference', {
                  difference: formatAmount(difference, 'always'),
                })
          }
        />
      </ScreenScroll>
      <SaveFooter error={saveError} onSave={submitCorrection} />
    </>
  );
}
