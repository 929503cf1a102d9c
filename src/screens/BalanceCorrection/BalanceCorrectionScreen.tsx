import {useTranslation} from 'react-i18next';
import {LoadBoundary} from '@components/templates/LoadBoundary';
import {ScreenLayout} from '@components/templates/ScreenLayout';
import {useInitialQuery} from '@hooks/useInitialQuery';
import {countMovements, getBalanceChange} from '@ledger/totals';
import {loadEntryContext} from '@services/movementLoaders';
import {CorrectionForm} from './partials/CorrectionForm';

export function BalanceCorrectionScreen() {
  const {t} = useTranslation();
  const state = useInitialQuery(async dependencies => {
    const {sums} = await loadEntryContext(dependencies);
    return {
      balance: getBalanceChange(sums),
      isStarting: countMovements(sums) === 0,
    };
  });
  const title = state.data?.isStarting
    ? t('entry.correction.startingTitle')
    : t('entry.correction.title');
  return (
    <ScreenLayout variant="modal" title={state.data ? title : ''}>
      <LoadBoundary state={state}>
        {data => <CorrectionForm {...data} />}
      </LoadBoundary>
    </ScreenLayout>
  );
}
