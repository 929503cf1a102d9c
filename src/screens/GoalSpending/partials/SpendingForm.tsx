import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip} from '@components/atoms/Chip';
import {Notice} from '@components/molecules/Notice';
import {CategoryTiles} from '@components/organisms/CategoryTiles';
import {DateAndNoteFields} from '@components/organisms/DateAndNoteFields';
import {FormAmountField} from '@components/organisms/FormAmountField';
import {SaveFooter} from '@components/templates/SaveFooter';
import {ScreenScroll} from '@components/templates/ScreenScroll';
import {getGoalTone} from '@constants/goalColors';
import {MOVEMENT_TYPE_ICONS} from '@constants/icons';
import {SPACING} from '@constants/tokens';
import {useCatalog} from '@context/catalog';
import {useFormatter} from '@context/formatter';
import {getActiveCategories} from '@ledger/categories';
import type {Goal} from '@ledger/entities';
import {getReferenceTotal, type MovementSum} from '@ledger/totals';
import {useSpendingForm} from '../useSpendingForm';

interface SpendingFormProps {
  goal: Goal;
  sums: readonly MovementSum[];
}

export function SpendingForm({goal, sums}: SpendingFormProps) {
  const {t} = useTranslation();
  const {formatAmount} = useFormatter();
  const {categories} = useCatalog();
  const saved = getReferenceTotal(sums, goal.id);
  const {form, savedAfter, saveError, fillWholeAmount, submitSpending} =
    useSpendingForm(goal, saved);
  const hint =
    savedAfter === null
      ? t('savings.spending.available', {amount: formatAmount(saved)})
      : t('savings.spending.leftAfter', {amount: formatAmount(savedAfter)});

  return (
    <>
      <ScreenScroll>
        <FormAmountField
          control={form.control}
          name="amount"
          autoFocus
          label={t('common.amount')}
          hint={hint}
        />
        <View style={styles.shortcut}>
          <Chip
            text={t('savings.spending.spendAll')}
            icon={MOVEMENT_TYPE_ICONS.save_in.icon}
            iconColor={getGoalTone(goal.color)}
            isSelected={savedAfter === 0}
            onPress={fillWholeAmount}
          />
        </View>
        <Controller
          control={form.control}
          name="categoryId"
          render={({field, fieldState}) => (
            <CategoryTiles
              categories={getActiveCategories(categories, 'expense')}
              sums={sums}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        <DateAndNoteFields control={form.control} />
        <Notice
          kind="info"
          message={t('savings.spending.explanation', {name: goal.name})}
        />
      </ScreenScroll>
      <SaveFooter error={saveError} onSave={submitSpending} />
    </>
  );
}

const styles = StyleSheet.create({
  // The chip's touch target is taller than the chip.
  shortcut: {flexDirection: 'row', marginVertical: -SPACING.tiny},
});
