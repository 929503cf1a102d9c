import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card} from '@components/atoms/Card';
import {ListRow} from '@components/molecules/ListRow';
import {Notice} from '@components/molecules/Notice';
import {FormAmountField} from '@components/organisms/FormAmountField';
import {SaveFooter} from '@components/templates/SaveFooter';
import {ScreenScroll} from '@components/templates/ScreenScroll';
import type {AssetSummary} from '@ledger/portfolio';
import {usePriceForm} from '../usePriceForm';
import {HoldingPreview} from './HoldingPreview';
import {PriceDateField} from './PriceDateField';

export function PriceForm({summary}: {summary: AssetSummary}) {
  const {t} = useTranslation();
  const {form, estimate, saveError, submitPrice, removePrice} =
    usePriceForm(summary);
  const date = useController({control: form.control, name: 'manualPriceAt'});
  const {asset, status} = summary;

  return (
    <>
      <ScreenScroll>
        <FormAmountField
          control={form.control}
          name="manualPrice"
          autoFocus
          selectTextOnFocus
          label={t('entry.unitPrice')}
          hint={t('crypto.price.unitHint', {symbol: asset.symbol})}
        />
        <PriceDateField
          value={date.field.value}
          onChange={date.field.onChange}
          error={date.fieldState.error?.message}
        />
        {status === 'held' && (
          <HoldingPreview summary={summary} estimate={estimate} />
        )}
        <Notice kind="info" message={t('crypto.price.explanation')} />
        {asset.manualPrice !== null && (
          <Card isList>
            <ListRow
              isDestructive
              icon="tag-off-outline"
              title={t('crypto.price.remove')}
              trailing={null}
              onPress={removePrice}
            />
          </Card>
        )}
      </ScreenScroll>
      <SaveFooter error={saveError} onSave={submitPrice} />
    </>
  );
}
