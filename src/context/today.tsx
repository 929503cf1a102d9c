import {useEffect, useState, type ReactNode} from 'react';
import {AppState} from 'react-native';
import {toIsoDate, type IsoDate} from '@ledger/dates';
import {createRequiredContext} from './createRequiredContext';
import {useDependencies} from './dependencies';

const REFRESH_INTERVAL_MS = 60_000;

const [TodayContext, useToday] = createRequiredContext<IsoDate>('TodayContext');
export {useToday};

/** Keeps the local date current past midnight and after a time-zone change. */
export function TodayProvider({children}: {children: ReactNode}) {
  const {clock} = useDependencies();
  const [today, setToday] = useState(() => toIsoDate(clock.now()));

  useEffect(() => {
    const refreshToday = () => setToday(toIsoDate(clock.now()));
    const interval = setInterval(refreshToday, REFRESH_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', refreshToday);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [clock]);

  return <TodayContext value={today}>{children}</TodayContext>;
}
