import {LoadBoundary} from '@components/templates/LoadBoundary';
import {ScreenLayout} from '@components/templates/ScreenLayout';
import {useInitialQuery} from '@hooks/useInitialQuery';
import type {RootScreenProps} from '@navigation/routes';
import {loadEntryContext} from '@services/movementLoaders';
import {EntryForm} from './partials/EntryForm';

export function EntryScreen({route: {params}}: RootScreenProps<'Entry'>) {
  const contextState = useInitialQuery(dependencies =>
    loadEntryContext(dependencies, params.movementId),
  );
  return contextState.data ? (
    <EntryForm context={contextState.data} params={params} />
  ) : (
    <ScreenLayout variant="modal" title="">
      <LoadBoundary state={contextState}>{() => null}</LoadBoundary>
    </ScreenLayout>
  );
}
