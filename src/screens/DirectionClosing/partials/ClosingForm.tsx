import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/atoms/Button';
import {Notice} from '@components/molecules/Notice';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {AmountInputCard} from '@components/organisms/AmountInputCard';
import {CategoryTiles} from '@components/organisms/CategoryTiles';
import {DateAndNoteFields} from '@components/organisms/DateAndNoteFields';
import {ScreenFooter} from '@components/templates/ScreenFooter';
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
        <Controller
          control={form.control}
          name="received"
          render={({field, fieldState}) => (
            <AmountInputCard
              ref={field.ref}
              autoFocus
              label={t('investments.closing.received')}
              value={field.value}
              onChangeText={field.onChange}
              error={fieldState.error?.message}
            />
          )}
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
      <ScreenFooter error={saveError}>
        <Button label={t('common.save')} onPress={submitClosing} />
      </ScreenFooter>
    </>
  );
}
