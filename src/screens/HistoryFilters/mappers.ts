import type {TFunction} from 'i18next';
import type {PickerOption} from '@components/organisms/OptionPicker';
import {getGoalTone} from '@constants/goalColors';
import {
  DIRECTION_CATEGORY_ICONS,
  getCategoryIcon,
  MOVEMENT_TYPE_ICONS,
} from '@constants/icons';
import type {Catalog} from '@ledger/entities';
import type {ReferenceKind} from '@ledger/movementTypes';

/** `value` is the record's id. */
export interface ReferenceOption extends PickerOption {
  kind: ReferenceKind;
  subtitle: string;
  isArchived: boolean;
}

/** Moves the archived options to the end, and marks them in the subtitle. */
function arrangeOptions(
  options: readonly ReferenceOption[],
  t: TFunction,
): ReferenceOption[] {
  return [
    ...options.filter(option => !option.isArchived),
    ...options
      .filter(option => option.isArchived)
      .map(option => ({
        ...option,
        subtitle: t('history.panel.archivedOption', {kind: option.subtitle}),
      })),
  ];
}

export function toCategoryOptions(
  {categories}: Catalog,
  t: TFunction,
): ReferenceOption[] {
  const expenseCategoriesFirst = [
    ...categories.filter(({kind}) => kind === 'expense'),
    ...categories.filter(({kind}) => kind === 'income'),
  ];
  return arrangeOptions(
    expenseCategoriesFirst.map(category => ({
      kind: 'category',
      value: category.id,
      label: category.name,
      subtitle: t(`ledger.types.${category.kind}`),
      badge: getCategoryIcon(category.icon),
      isArchived: category.archived,
    })),
    t,
  );
}

export function toContainerOptions(
  {goals, assets, directions}: Catalog,
  t: TFunction,
): ReferenceOption[] {
  const goalOptions = goals.map<ReferenceOption>(goal => ({
    kind: 'goal',
    value: goal.id,
    label: goal.name,
    subtitle: t('ledger.references.goal'),
    badge: {...MOVEMENT_TYPE_ICONS.save_in, tone: getGoalTone(goal.color)},
    isArchived: goal.archived,
  }));
  const assetOptions = assets.map<ReferenceOption>(asset => ({
    kind: 'asset',
    value: asset.id,
    label: `${asset.symbol} · ${asset.name}`,
    subtitle: t('ledger.references.asset'),
    badge: MOVEMENT_TYPE_ICONS.crypto_buy,
    isArchived: false,
  }));
  const directionOptions = directions.map<ReferenceOption>(direction => ({
    kind: 'direction',
    value: direction.id,
    label: direction.name,
    subtitle: t('ledger.references.direction'),
    badge: {
      ...MOVEMENT_TYPE_ICONS.invest_in,
      icon: DIRECTION_CATEGORY_ICONS[direction.category],
    },
    isArchived: direction.archived,
  }));
  return arrangeOptions(
    [...goalOptions, ...assetOptions, ...directionOptions],
    t,
  );
}
