import {useState} from 'react';
import {useToday} from '@context/today';
import {combineLoadStates} from '@hooks/combineLoadStates';
import {useLedgerQuery} from '@hooks/useLedgerQuery';
import {getIsoMonth} from '@ledger/dates';
import {getWindowEnd} from '@ledger/monthWindows';
import {loadMonthInsights} from '@services/monthInsights';
import {
  HISTORY_MONTH_COUNT,
  loadZoneTotalHistory,
} from '@services/zoneTotalHistory';

/** The history has its own query, which a step within its year leaves alone. */
export function useInsights() {
  const currentMonth = getIsoMonth(useToday());
  const [requestedMonth, selectMonth] = useState(currentMonth);
  const monthState = useLedgerQuery(
    ['monthInsights', requestedMonth, currentMonth],
    dependencies =>
      loadMonthInsights(dependencies, requestedMonth, currentMonth),
  );
  const historyEnd = getWindowEnd(
    monthState.data?.month ?? currentMonth,
    currentMonth,
    HISTORY_MONTH_COUNT,
  );
  const historyState = useLedgerQuery(
    ['zoneTotalHistory', historyEnd, currentMonth],
    dependencies =>
      loadZoneTotalHistory(dependencies, historyEnd, currentMonth),
  );
  return {state: combineLoadStates(monthState, historyState), selectMonth};
}
