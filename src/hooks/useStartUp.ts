import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useDependencies} from '@context/dependencies';
import {getPresetCategoryNames} from '@i18n/createI18n';
import {initializeStorage, loadAppState} from '@services/startUp';
import {STORED_DATA_KEY} from './queryClient';

/** Opens storage once, then keeps the settings and the catalog current. */
export function useStartUp() {
  const {t} = useTranslation();
  const dependencies = useDependencies();
  const storage = useQuery({
    queryKey: ['storage'],
    queryFn: async () => {
      await initializeStorage(dependencies, getPresetCategoryNames(t));
      return true;
    },
  });
  const appState = useQuery({
    queryKey: [STORED_DATA_KEY, 'appState'],
    queryFn: () => loadAppState(dependencies),
    enabled: storage.isSuccess,
  });
  return {
    appState: appState.data,
    hasFailed: storage.isError || appState.isError,
    retry: storage.isError ? storage.refetch : appState.refetch,
  };
}
