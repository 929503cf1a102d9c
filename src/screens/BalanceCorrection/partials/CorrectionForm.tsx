import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/atoms/Button';
import {Notice} from '@components/molecules/Notice';
import {SegmentedControl} from '@components/molecules/SegmentedControl';
import {AmountInputCard} from '@components/organisms/AmountInputCard';
import {DateAndNoteFields} from '@components/organisms/DateAndNoteFields';
import {ScreenFooter} from '@components/templates/ScreenFooter';
import {ScreenScroll} from '@components/templates/ScreenScroll';
import {useFormatter} from '@context/formatter';
import {useCorrectionForm, type CorrectionContext} from '../useCorrectionForm';

export function CorrectionForm(context: CorrectionContext) {
  const {t} = useTranslation();
  const {formatAmount} = useFormatter();
  const {form, sign, setSign, difference, saveError, submitCorrection} =
    useCorrectionForm(context);
  const {field, fieldState} = useController({
    control: form.control,
    name: 'actualBalance',
  });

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
        <AmountInputCard
          ref={field.ref}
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
          value={field.value}
          onChangeText={field.onChange}
          error={fieldState.error?.message}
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
      <ScreenFooter error={saveError}>
        <Button label={t('common.save')} onPress={submitCorrection} />
      </ScreenFooter>
    </>
  );
}
