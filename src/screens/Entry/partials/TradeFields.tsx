import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '@components/atoms/Button';
import {FormTextField} from '@components/molecules/FormTextField';
import {TextField} from '@components/molecules/TextField';
import {SPACING} from '@constants/tokens';
import {useDependencies} from '@context/dependencies';
import {useFormatter} from '@context/formatter';
import {acceptsFee} from '@ledger/movementTypes';
import {loadSellableQuantity} from '@services/movementLoaders';
import type {EntryFormState} from '../useEntryForm';

export function TradeFields({entry}: {entry: EntryFormState}) {
  const {t} = useTranslation();
  const dependencies = useDependencies();
  const {toInputText} = useFormatter();
  const {id, form, values, figures} = entry;
  const {control} = form;
  const quantity = useController({control, name: 'quantity'});
  const unitPrice = useController({control, name: 'unitPrice'});
  const calculatedPriceText = figures.unitPrice
    ? toInputText(figures.unitPrice)
    : '';
  const sellableAssetId =
    values.type === 'crypto_sell' ? values.referenceId : null;

  // The amount depends on both fields, so an edit of either outdates its error.
  function changeQuantity(text: string) {
    form.clearErrors('amount');
    quantity.field.onChange(text);
  }

  function changeUnitPrice(text: string) {
    form.clearErrors('amount');
    form.setValue('typedPriceField', 'unitPrice');
    unitPrice.field.onChange(text);
  }

  async function fillSellableQuantity(assetId: string) {
    try {
      const sale = {id, assetId, occurredAt: values.occurredAt};
      changeQuantity(
        toInputText(await loadSellableQuantity(dependencies, sale)),
      );
    } catch {
      form.setError('quantity', {message: t('errors.loadTitle')});
    }
  }

  return (
    <>
      <TextField
        ref={quantity.field.ref}
        autoFocus
        format="decimal"
        label={t('entry.quantity')}
        placeholder="0"
        value={quantity.field.value}
        onChangeText={changeQuantity}
        error={quantity.fieldState.error?.message}
        action={
          sellableAssetId && (
            <Button
              variant="link"
              size="compact"
              label={t('entry.sellAll')}
              onPress={() => fillSellableQuantity(sellableAssetId)}
            />
          )
        }
      />
      <View style={styles.row}>
        <TextField
          ref={unitPrice.field.ref}
          format="money"
          label={t('entry.unitPrice')}
          placeholder="0"
          value={
            values.typedPriceField === 'amount'
              ? calculatedPriceText
              : unitPrice.field.value
          }
          onChangeText={changeUnitPrice}
          error={unitPrice.fieldState.error?.message}
          style={styles.field}
        />
        {acceptsFee(values.type) && (
          <FormTextField
            control={control}
            name="fee"
            format="money"
            label={t('entry.fee')}
            placeholder="0"
            style={styles.field}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.small},
  field: {flex: 1},
});
