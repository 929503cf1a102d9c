import {useTranslation} from 'react-i18next';
import {Button, type ButtonProps} from '@components/atoms/Button';
import {ScreenFooter} from '@components/templates/ScreenFooter';
import {useFormatter} from '@context/formatter';
import type {ImportPlan} from '@ledger/csv/plan';
import type {PreviewState} from '../useCsvPreview';

interface PreviewFooterProps {
  state: PreviewState;
  error: string | null;
  /** Another file may be about to replace this one. */
  isPicking: boolean;
  onImport(plan: ImportPlan): void;
  onChooseFile(): void;
}

export function PreviewFooter({
  state,
  error,
  isPicking,
  onImport,
  onChooseFile,
}: PreviewFooterProps) {
  const {t} = useTranslation();
  const {formatPercent} = useFormatter();
  const {preview, isUpdating, percent, retry} = state;

  function getButtonProps(): ButtonProps {
    const plan = preview?.plan;
    if (isUpdating) {
      const label = t('csv.updating', {percent: formatPercent(percent)});
      return {label, isBusy: true, onPress: retry};
    }
    if (preview === undefined) {
      return {label: t('common.retry'), onPress: retry};
    }
    if (plan && plan.movements.length > 0) {
      const label = t('csv.confirm', {count: plan.movements.length});
      return {label, onPress: () => onImport(plan)};
    }
    if (plan === null && preview.problem === null) {
      const count = preview.questions.filter(
        ({answer}) => answer === null,
      ).length;
      return {
        label: t('csv.answerFirst', {count}),
        disabled: true,
        onPress: retry,
      };
    }
    return {
      label: t('csv.chooseAnotherFile'),
      variant: 'secondary',
      onPress: onChooseFile,
    };
  }

  return (
    <ScreenFooter error={error}>
      <Button isBusy={isPicking} {...getButtonProps()} />
    </ScreenFooter>
  );
}
