import type {TFunction} from 'i18next';
import type {PickerOption} from '@components/organisms/OptionPicker';
import {
  toAssetOption,
  toCategoryOption,
  toDirectionOption,
  toGoalOption,
} from '@components/organisms/referenceOptions';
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
      ...toCategoryOption(category),
      kind: 'category',
      subtitle: t(`ledger.types.${category.kind}`),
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
    ...toGoalOption(goal),
    kind: 'goal',
    subtitle: t('ledger.references.goal'),
    isArchived: goal.archived,
  }));
  const assetOptions = assets.map<ReferenceOption>(asset => ({
    ...toAssetOption(asset),
    kind: 'asset',
    subtitle: t('ledger.references.asset'),
    isArchived: false,
  }));
  const directionOptions = directions.map<ReferenceOption>(direction => ({
    ...toDirectionOption(direction),
    kind: 'direction',
    subtitle: t('ledger.references.direction'),
    isArchived: direction.archived,
  }));
  return arrangeOptions(
    [...goalOptions, ...assetOptions, ...directionOptions],
    t,
  );
}
