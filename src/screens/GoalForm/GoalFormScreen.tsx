import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormTextField} from '@components/molecules/FormTextField';
import {Notice} from '@components/molecules/Notice';
import {FormAmountField} from '@components/organisms/FormAmountField';
import {SaveFooter} from '@components/templates/SaveFooter';
import {ScreenLayout} from '@components/templates/ScreenLayout';
import {ScreenScroll} from '@components/templates/ScreenScroll';
import {useFormatter} from '@context/formatter';
import type {RootScreenProps} from '@navigation/routes';
import {ColorField} from './partials/ColorField';
import {DeadlineField} from './partials/DeadlineField';
import {useGoalForm} from './useGoalForm';

export function GoalFormScreen({route: {params}}: RootScreenProps<'GoalForm'>) {
  const {t} = useTranslation();
  const {formatAmount} = useFormatter();
  const {form, neededPerMonth, saveError, submitGoal} = useGoalForm(params);
  const isNew = params.goalId === undefined;

  return (
    <ScreenLayout
      variant="modal"
      title={isNew ? t('savings.newGoal') : t('savings.form.editTitle')}>
      <ScreenScroll>
        <FormTextField
          control={form.control}
          name="name"
          label={t('common.name')}
          placeholder={t('savings.form.namePlaceholder')}
          autoFocus={isNew}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('target')}
        />
        <FormAmountField
          control={form.control}
          name="target"
          label={t('savings.form.target')}
        />
        <Controller
          control={form.control}
          name="deadline"
          render={({field, fieldState}) => (
            <DeadlineField
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        {neededPerMonth !== null && (
          <Notice
            kind="info"
            message={t('savings.form.plan', {
              amount: formatAmount(neededPerMonth),
            })}
          />
        )}
        <Controller
          control={form.control}
          name="color"
          render={({field}) => (
            <ColorField value={field.value} onChange={field.onChange} />
          )}
        />
      </ScreenScroll>
      <SaveFooter error={saveError} onSave={submitGoal} />
    </ScreenLayout>
  );
}
