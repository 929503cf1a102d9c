import {useTranslation} from 'react-i18next';
import {useDialog} from '@components/organisms/DialogProvider';
import {showToast} from '@components/organisms/Toast';
import {useDependencies} from '@context/dependencies';
import {useFormatter} from '@context/formatter';
import {
  deleteContainer,
  loadDeletionImpact,
  type ContainerReference,
  type DeletionImpact,
} from '@services/containers';
import {useConfirmation} from './useConfirmation';
import {useConfirmedWrite} from './useConfirmedWrite';
import {useErrorMessages} from './useErrorMessages';

export interface Container extends ContainerReference {
  name: string;
  archived: boolean;
}

/**
 * Returns the flow that deletes a goal or direction. One that has movements
 * offers `onArchive` first, unless it is already archived.
 */
export function useContainerDeletion(
  {kind, id, name, archived}: Container,
  onArchive: () => Promise<unknown>,
) {
  const {t} = useTranslation();
  const {formatAmount} = useFormatter();
  const {describeWriteError} = useErrorMessages();
  const appDependencies = useDependencies();
  const showDialog = useDialog();
  const requestConfirmation = useConfirmation();
  const runConfirmedWrite = useConfirmedWrite();

  function describeBalance({balanceChange, balanceAfter}: DeletionImpact) {
    const change = formatAmount(Math.abs(balanceChange));
    const balance = formatAmount(balanceAfter);
    if (balanceChange === 0) {
      return t('containers.deletion.balanceUnchanged', {balance});
    }
    return balanceChange > 0
      ? t('containers.deletion.balanceRises', {change, balance})
      : t('containers.deletion.balanceFalls', {change, balance});
  }

  function chooseArchiveOrDelete(impact: DeletionImpact) {
    const count = impact.movementCount;
    return showDialog({
      title: t('containers.deletion.choiceTitle', {name, count}),
      message: `${t('containers.deletion.choiceMessage')} ${describeBalance(impact)}`,
      actions: [
        {value: 'archive', label: t('containers.deletion.archiveInstead')},
        {
          value: 'delete',
          label: t('containers.deletion.deleteWithMovements', {count}),
          variant: 'destructive',
        },
      ],
    });
  }

  function confirmDeletion(impact: DeletionImpact) {
    const count = impact.movementCount;
    const warning = t('containers.deletion.irreversible');
    return requestConfirmation({
      title:
        count === 0
          ? t('containers.deletion.title', {name})
          : t('containers.deletion.titleWithMovements', {name, count}),
      message:
        count === 0
          ? warning
          : `${describeBalance(impact)} ${t('containers.deletion.cashFlowStays')} ${warning}`,
      confirmLabel: t(`containers.${kind}.delete`),
      isDestructive: true,
    });
  }

  async function runDeletionFlow() {
    const impact = await loadDeletionImpact(appDependencies, {kind, id});
    const hasChoice = impact.movementCount > 0 && !archived;
    const choice = hasChoice ? await chooseArchiveOrDelete(impact) : 'delete';
    if (choice === 'archive') {
      await onArchive();
    } else if (choice === 'delete' && (await confirmDeletion(impact))) {
      const outcome = await runConfirmedWrite((dependencies, options) =>
        deleteContainer(dependencies, {kind, id}, options),
      );
      if (outcome) {
        showToast(t(`containers.${kind}.deleted`));
      }
    }
  }

  return function requestDeletion(): Promise<void> {
    return runDeletionFlow().catch(error =>
      showToast(describeWriteError(error), 'danger'),
    );
  };
}
