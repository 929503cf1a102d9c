import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Notice} from '@components/molecules/Notice';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {CategoryTiles} from '@components/organisms/CategoryTiles';
import {DateAndNoteFields} from '@components/organisms/DateAndNoteFields';
import {FormAmountField} from '@components/organisms/FormAmountField';
import {SaveFooter} from '@components/templates/SaveFooter';
import {ScreenScroll} from '@components/templates/ScreenScroll';
import {useFormatter} from '@context/formatter';
import type {Direction} from '@ledger/entities';
import {MAX_AMOUNT} from '@ledger/money';
import {getReferenceTotal, type MovementSum} from '@ledger/totals';
import {useClosingForm} from '../useClosingForm';
import {ClosingResult} from './ClosingResult';

interface ClosingFormProps {
  direction: Direction;
  sums: readonly MovementSum[];
}

export function ClosingForm({direction, sums}: ClosingFormProps) {
  const {t} = useTranslation();
  const {formatAmount} = useFormatter();
  const total = getReferenceTotal(sums, direction.id);
  const {form, gain, categoryChoice, saveError, submitClosing} = useClosingForm(
    direction,
    total,
  );

  return (
    <>
      <ScreenScroll>
        {total > MAX_AMOUNT && (
          <Notice
            kind="warning"
            message={t('investments.closing.totalTooLarge', {
              maximum: formatAmount(MAX_AMOUNT),
            })}
          />
        )}
        <FormAmountField
          control={form.control}
          name="received"
          autoFocus
          label={t('investments.closing.received')}
        />
        <ClosingResult total={total} gain={gain} />
        {categoryChoice && (
          <>
            <SectionHeader
              variant="label"
              title={t(`investments.closing.${categoryChoice.kind}Category`)}
            />
            <Controller
              control={form.control}
              name="categoryId"
              render={({field, fieldState}) => (
                <CategoryTiles
                  categories={categoryChoice.options}
                  sums={sums}
                  value={categoryChoice.selectedId}
                  onChange={field.onChange}
                  error={fieldState.error?.message}
                />
              )}
            />
          </>
        )}
        <DateAndNoteFields control={form.control} />
        <Notice
          kind="info"
          message={t('investments.closing.explanation', {name: direction.name})}
        />
      </ScreenScroll>
      <SaveFooter error={saveError} onSave={submitClosing} />
    </>
  );
}
