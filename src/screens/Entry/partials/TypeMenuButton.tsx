import {useTranslation} from 'react-i18next';
import {IconButton} from '@components/atoms/IconButton';
import {useDialog} from '@components/organisms/DialogProvider';
import {MOVEMENT_TYPE_ICONS} from '@constants/icons';
import {MOVEMENT_TYPES, type MovementType} from '@ledger/movementTypes';
import {getSegmentType} from '../typeGroups';

/** An adjustment is made by correcting the balance, not by choosing its type. */
const MENU_TYPES = MOVEMENT_TYPES.filter(
  type =>
    getSegmentType(type) === type &&
    type !== 'adjust_in' &&
    type !== 'adjust_out',
);

interface TypeMenuButtonProps {
  type: MovementType;
  onChange(type: MovementType): void;
}

export function TypeMenuButton({type, onChange}: TypeMenuButtonProps) {
  const {t} = useTranslation();
  const showDialog = useDialog();

  async function chooseType() {
    const chosenType = await showDialog({
      title: t('entry.changeType'),
      layout: 'menu',
      actions: MENU_TYPES.map(value => ({
        value,
        label: t(`ledger.types.${value}`),
        icon: MOVEMENT_TYPE_ICONS[value].icon,
        isSelected: value === getSegmentType(type),
      })),
    });
    if (chosenType) {
      onChange(chosenType);
    }
  }

  return (
    <IconButton
      label={t('entry.changeType')}
      icon="swap-horizontal"
      onPress={chooseType}
    />
  );
}
