import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@components/atoms/IconButton';
import {ValueField} from '@components/molecules/ValueField';
import {OptionPicker} from '@components/organisms/OptionPicker';
import {
  toAssetOption,
  toDirectionOption,
  toGoalOption,
} from '@components/organisms/referenceOptions';
import {useFormatter} from '@context/formatter';
import type {Catalog, CryptoAsset} from '@ledger/entities';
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
  const {formatAmount, formatHolding} = useFormatter();

  function describeTotal({id, archived}: {id: string; archived: boolean}) {
    const total = formatAmount(getReferenceTotal(context.sums, id));
    return archived ? t('entry.archivedTotal', {total}) : total;
  }

  function describeHolding({id, symbol}: CryptoAsset) {
    const {quantity} = context.positions.get(id) ?? EMPTY_POSITION;
    return formatHolding(quantity, symbol);
  }

  const options = [
    ...catalog.goals.map(goal => ({
      ...toGoalOption(goal),
      subtitle: describeTotal(goal),
    })),
    ...catalog.assets.map(asset => ({
      ...toAssetOption(asset),
      subtitle: describeHolding(asset),
    })),
    ...catalog.directions.map(direction => ({
      ...toDirectionOption(direction),
      subtitle: describeTotal(direction),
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
