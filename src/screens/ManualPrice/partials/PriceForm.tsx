import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/atoms/Button';
import {Card} from '@components/atoms/Card';
import {ListRow} from '@components/molecules/ListRow';
import {Notice} from '@components/molecules/Notice';
import {AmountInputCard} from '@components/organisms/AmountInputCard';
import {ScreenFooter} from '@components/templates/ScreenFooter';
import {ScreenScroll} from '@components/templates/ScreenScroll';
import type {AssetSummary} from '@ledger/portfolio';
import {usePriceForm} from '../usePriceForm';
import {HoldingPreview} from './HoldingPreview';
import {PriceDateField} from './PriceDateField';

export function PriceForm({summary}: {summary: AssetSummary}) {
  const {t} = useTranslation();
  const {form, estimate, saveError, submitPrice, removePrice} =
    usePriceForm(summary);
  const price = useController({control: form.control, name: 'manualPrice'});
  const date = useController({control: form.control, name: 'manualPriceAt'});
  const {asset, status} = summary;

  return (
    <>
      <ScreenScroll>
        <AmountInputCard
          ref={price.field.ref}
          autoFocus
          selectTextOnFocus
          label={t('entry.unitPrice')}
          hint={t('crypto.price.unitHint', {symbol: asset.symbol})}
          value={price.field.value}
          onChangeText={price.field.onChange}
          error={price.fieldState.error?.message}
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
      <ScreenFooter error={saveError}>
        <Button label={t('common.save')} onPress={submitPrice} />
      </ScreenFooter>
    </>
  );
}
