import {useTranslation} from 'react-i18next';
import {LoadBoundary} from '@components/templates/LoadBoundary';
import {ScreenLayout} from '@components/templates/ScreenLayout';
import {useInitialQuery} from '@hooks/useInitialQuery';
import {requireRecord} from '@ledger/errors';
import type {RootScreenProps} from '@navigation/routes';
import {loadAssetDetail} from '@services/portfolio';
import {PriceForm} from './partials/PriceForm';

export function ManualPriceScreen({route}: RootScreenProps<'ManualPrice'>) {
  const {t} = useTranslation();
  const summaryState = useInitialQuery(async dependencies =>
    requireRecord(await loadAssetDetail(dependencies, route.params.assetId)),
  );
  return (
    <ScreenLayout variant="modal" title={t('crypto.setManualPrice')}>
      <LoadBoundary state={summaryState}>
        {summary => <PriceForm summary={summary} />}
      </LoadBoundary>
    </ScreenLayout>
  );
}
