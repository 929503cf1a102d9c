import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@components/atoms/IconButton';
import {ValueField} from '@components/molecules/ValueField';
import {
  OptionPicker,
  type PickerOption,
} from '@components/organisms/OptionPicker';
import {getGoalTone} from '@constants/goalColors';
import {DIRECTION_CATEGORY_ICONS, MOVEMENT_TYPE_ICONS} from '@constants/icons';
import {useFormatter} from '@context/formatter';
import type {Catalog} from '@ledger/entities';
import {EMPTY_POSITION} from '@ledger/holdings';
import {getReferenceTotal} from '@ledger/totals';
import type {EntryContext} from '@services/movementLoaders';

const FORM_ROUTES = {
  goal: 'GoalForm',
  asset: 'AssetForm',
  direction: 'DirectionForm',
} as const;

interface ContainerFieldProps {
  kind: keyof typeof FORM_ROUTES;
  /** Holds the selectable records of `kind`, and none of another kind. */
  catalog: Catalog;
  context: EntryContext;
  value: string | null;
  onChange(id: string): void;
  error?: string;
}

/** Picks a goal, asset or direction, or opens the form that creates one. */
export function ContainerField({
  kind,
  catalog,
  context,
  value,
  onChange,
  error,
}: ContainerFieldProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatAmount, formatQuantity} = useFormatter();

  function describeTotal({id, archived}: {id: string; archived: boolean}) {
    const total = formatAmount(getReferenceTotal(context.sums, id));
    return archived ? t('entry.archivedTotal', {total}) : total;
  }

  const options: PickerOption[] = [
    ...catalog.goals.map(goal => ({
      value: goal.id,
      label: goal.name,
      subtitle: describeTotal(goal),
      badge: {...MOVEMENT_TYPE_ICONS.save_in, tone: getGoalTone(goal.color)},
    })),
    ...catalog.assets.map(({id, symbol, name}) => ({
      value: id,
      label: `${symbol} · ${name}`,
      subtitle: `${formatQuantity((context.positions.get(id) ?? EMPTY_POSITION).quantity)} ${symbol}`,
      badge: MOVEMENT_TYPE_ICONS.crypto_buy,
    })),
    ...catalog.directions.map(direction => ({
      value: direction.id,
      label: direction.name,
      subtitle: describeTotal(direction),
      badge: {
        ...MOVEMENT_TYPE_ICONS.invest_in,
        icon: DIRECTION_CATEGORY_ICONS[direction.category],
      },
    })),
  ];
  const selected = options.find(option => option.value === value);
  const label = t(`ledger.references.${kind}`);
  const openForm = () =>
    navigation.navigate(FORM_ROUTES[kind], {isOpenedFromEntry: true});

  if (options.length === 0) {
    return (
      <ValueField
        label={t(`entry.create.${kind}`)}
        valueText={null}
        placeholder={t(`entry.createFirst.${kind}`)}
        icon="plus"
        error={error}
        onPress={openForm}
      />
    );
  }
  return (
    <OptionPicker
      title={label}
      options={options}
      value={value}
      onChange={onChange}>
      {openPicker => (
        <ValueField
          label={label}
          labelDetail={selected?.subtitle}
          valueText={selected?.label ?? null}
          placeholder={t(`errors.validation.${kind}Required`)}
          error={error}
          onPress={openPicker}
          action={
            <IconButton
              isPlain
              label={t(`entry.create.${kind}`)}
              icon="plus-circle-outline"
              color="link"
              onPress={openForm}
            />
          }
        />
      )}
    </OptionPicker>
  );
}
