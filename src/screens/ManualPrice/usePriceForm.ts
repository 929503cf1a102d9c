import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {useDependencies} from '@context/dependencies';
import {useFormatter} from '@context/formatter';
import {useLedgerForm} from '@hooks/useLedgerForm';
import {toOccurredAt} from '@ledger/dates';
import type {AssetSummary} from '@ledger/portfolio';
import {createTypedFieldSchema, parsePrice} from '@ledger/typedFields';
import {getEstimate, isEstimateInRange} from '@ledger/valuation';
import {setManualPrice} from '@services/assets';

export function usePriceForm({asset, position}: AssetSummary) {
  const {t} = useTranslation();
  const {clock} = useDependencies();
  const {numberStyle, toInputText} = useFormatter();
  const {id} = asset;
  const {form, commitWrite, saveError} = useLedgerForm({
    schema: z.object({
      manualPrice: createTypedFieldSchema(parsePrice, numberStyle),
      manualPriceAt: z.string(),
    }),
    defaultValues: {
      manualPrice: toInputText(asset.manualPrice ?? ''),
      // An update is today's price unless the person says otherwise.
      manualPriceAt: toOccurredAt(clock.now()),
    },
  });
  const typedPrice = parsePrice(form.watch('manualPrice'), numberStyle);
  const estimate = typedPrice.ok
    ? getEstimate(position, typedPrice.value)
    : null;

  const submitPrice = form.handleSubmit(price =>
    commitWrite({
      write: dependencies => setManualPrice(dependencies, {id, ...price}),
      successMessage: t('crypto.price.saved'),
    }),
  );

  function removePrice() {
    return commitWrite({
      write: dependencies =>
        setManualPrice(dependencies, {
          id,
          manualPrice: null,
          manualPriceAt: null,
        }),
      successMessage: t('crypto.price.removed'),
    });
  }

  return {
    form,
    estimate: isEstimateInRange(estimate) ? estimate : null,
    saveError,
    submitPrice,
    removePrice,
  };
}
