import {ListRow} from '@components/molecules/ListRow';
import type {DialogAction} from '@components/organisms/DialogContent';
import {useDialog} from '@components/organisms/DialogProvider';
import type {IconName} from '@constants/icons';

interface ChoiceRowProps<Value> {
  icon: IconName;
  title: string;
  /** Shown above the options. */
  explanation?: string;
  options: readonly DialogAction<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A row that shows the current option and opens a menu of them all. */
export function ChoiceRow<Value extends string | number>({
  icon,
  title,
  explanation,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>) {
  const showDialog = useDialog();

  async function openMenu() {
    const chosenValue = await showDialog({
      title,
      message: explanation,
      layout: 'menu',
      actions: options.map(option => ({
        ...option,
        isSelected: option.value === value,
      })),
    });
    if (chosenValue !== null && chosenValue !== value) {
      onChange(chosenValue);
    }
  }

  return (
    <ListRow
      icon={icon}
      title={title}
      valueText={options.find(option => option.value === value)?.label}
      onPress={openMenu}
    />
  );
}
