import {useTranslation} from 'react-i18next';
import {useDialog} from '@components/organisms/DialogProvider';
import {setContainerArchived} from '@services/containers';
import {useContainerDeletion, type Container} from './useContainerDeletion';
import {useLedgerAction} from './useLedgerAction';

/** The "More actions" menu of a goal or direction: edit, archive and delete. */
export function useContainerActions(container: Container, onEdit: () => void) {
  const {t} = useTranslation();
  const showDialog = useDialog();
  const runAction = useLedgerAction();
  const {kind, id, name} = container;

  function setArchived(archived: boolean) {
    return runAction(
      dependencies => setContainerArchived(dependencies, {kind, id, archived}),
      t(`containers.${kind}.${archived ? 'archived' : 'restored'}`),
    );
  }

  const archiveContainer = () => setArchived(true);
  const restoreContainer = () => setArchived(false);
  const requestDeletion = useContainerDeletion(container, archiveContainer);

  async function openMenu() {
    const chosenAction = await showDialog<() => unknown>({
      title: name,
      layout: 'menu',
      actions: [
        {value: onEdit, label: t('common.edit'), icon: 'pencil-outline'},
        container.archived
          ? {
              value: restoreContainer,
              label: t('common.restore'),
              icon: 'archive-arrow-up-outline',
            }
          : {
              value: archiveContainer,
              label: t('common.archive'),
              subtitle: t('containers.archiveHint'),
              icon: 'archive-outline',
            },
        {
          value: requestDeletion,
          label: t('common.delete'),
          icon: 'trash-can-outline',
          variant: 'destructive',
        },
      ],
    });
    chosenAction?.();
  }

  return {openMenu, restoreContainer};
}
