import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {useCatalog} from '@context/catalog';
import {useFormatter} from '@context/formatter';
import {useToday} from '@context/today';
import {useContainerTotals} from '@hooks/useContainerTotals';
import {useCreatedRecordReturn} from '@hooks/useCreatedRecordReturn';
import {useLedgerForm} from '@hooks/useLedgerForm';
import {useRecordId} from '@hooks/useRecordId';
import {isoDateSchema} from '@ledger/fieldSchemas';
import {getGoalProgress} from '@ledger/goals';
import type {Hundredths} from '@ledger/money';
import {goalSchema} from '@ledger/recordSchemas';
import {createTypedFieldSchema, parseAmount} from '@ledger/typedFields';
import type {RootStackParamList} from '@navigation/routes';
import {saveGoal} from '@services/containers';
import {pickUnusedColor} from './mappers';

export function useGoalForm({
  goalId,
  isOpenedFromEntry,
}: RootStackParamList['GoalForm']) {
  const {t} = useTranslation();
  const {goals} = useCatalog();
  const {numberStyle, toAmountInputText} = useFormatter();
  const today = useToday();
  const id = useRecordId(goalId);
  const closeForm = useCreatedRecordReturn(
    {kind: 'goal', id},
    isOpenedFromEntry,
  );
  const {data: totals} = useContainerTotals({kind: 'goal', id});
  const stored = goals.find(goal => goal.id === goalId);
  const {form, commitWrite, saveError} = useLedgerForm({
    schema: z.object({
      name: goalSchema.shape.name,
      target: createTypedFieldSchema(parseAmount, numberStyle),
      deadline: isoDateSchema.nullable(),
      color: goalSchema.shape.color,
    }),
    defaultValues: {
      name: stored?.name ?? '',
      target: stored ? toAmountInputText(stored.target) : '',
      deadline: stored?.deadline ?? null,
      color: stored?.color ?? pickUnusedColor(goals),
    },
  });
  const [targetText, deadline] = form.watch(['target', 'deadline']);

  function getNeededPerMonth(): Hundredths | null {
    const target = parseAmount(targetText, numberStyle);
    if (!target.ok || !totals) {
      return null;
    }
    const plan = {target: target.value, deadline, archived: false};
    return getGoalProgress(plan, totals.total, today).neededPerMonth;
  }

  const submitGoal = form.handleSubmit(values =>
    commitWrite({
      write: dependencies => saveGoal(dependencies, {...values, id}),
      successMessage: goalId
        ? t('savings.form.updated')
        : t('savings.form.created'),
      navigate: closeForm,
    }),
  );

  return {form, neededPerMonth: getNeededPerMonth(), saveError, submitGoal};
}
