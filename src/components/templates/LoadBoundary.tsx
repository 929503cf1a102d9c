import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ErrorState} from '../molecules/ErrorState';
import {LoadingState} from '../molecules/LoadingState';
import {ScreenScroll} from './ScreenScroll';

export interface LoadState<Data> {
  /** Undefined until the first load ends. */
  data: Data | undefined;
  hasFailed: boolean;
  retry(): void;
}

interface LoadBoundaryProps<Data> {
  state: LoadState<Data>;
  children(data: Data): ReactNode;
}

/** A screen body's loading and error states. Stale figures are never shown. */
export function LoadBoundary<Data>({state, children}: LoadBoundaryProps<Data>) {
  const {t} = useTranslation();
  if (state.hasFailed) {
    return (
      <ScreenScroll>
        <ErrorState title={t('errors.loadTitle')} onRetry={state.retry} />
      </ScreenScroll>
    );
  }
  if (state.data === undefined) {
    return (
      <ScreenScroll>
        <LoadingState />
      </ScreenScroll>
    );
  }
  return children(state.data);
}
