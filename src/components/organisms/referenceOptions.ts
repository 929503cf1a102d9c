import {getGoalTone} from '@constants/goalColors';
import {
  DIRECTION_CATEGORY_ICONS,
  getCategoryIcon,
  MOVEMENT_TYPE_ICONS,
} from '@constants/icons';
import type {Category, CryptoAsset, Direction, Goal} from '@ledger/entities';
import type {PickerOption} from './OptionPicker';

export function toCategoryOption({id, name, icon}: Category): PickerOption {
  return {value: id, label: name, badge: getCategoryIcon(icon)};
}

export function toGoalOption({id, name, color}: Goal): PickerOption {
  return {
    value: id,
    label: name,
    badge: {...MOVEMENT_TYPE_ICONS.save_in, tone: getGoalTone(color)},
  };
}

export function toAssetOption({id, symbol, name}: CryptoAsset): PickerOption {
  return {
    value: id,
    label: `${symbol} · ${name}`,
    badge: MOVEMENT_TYPE_ICONS.crypto_buy,
  };
}

export function toDirectionOption({
  id,
  name,
  category,
}: Direction): PickerOption {
  return {
    value: id,
    label: name,
    badge: {
      ...MOVEMENT_TYPE_ICONS.invest_in,
      icon: DIRECTION_CATEGORY_ICONS[category],
    },
  };
}
