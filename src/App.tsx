import {QueryClientProvider} from '@tanstack/react-query';
import {useState} from 'react';
import {I18nextProvider, useTranslation} from 'react-i18next';
import {ToastHost} from '@components/organisms/Toast';
import {FailureScreen} from '@components/templates/FailureScreen';
import {LaunchScreen} from '@components/templates/LaunchScreen';
import {RenderErrorBoundary} from '@components/templates/RenderErrorBoundary';
import {CatalogContext} from '@context/catalog';
import {DependenciesContext, type AppDependencies} from '@context/dependencies';
import {FormatterProvider} from '@context/formatter';
import {SettingsContext} from '@context/settings';
import {ThemeProvider} from '@context/theme';
import {TodayProvider} from '@context/today';
import {createQueryClient} from '@hooks/queryClient';
import {useStartUp} from '@hooks/useStartUp';
import {createI18n} from '@i18n/createI18n';
import {AppNavigation} from '@navigation/AppNavigation';

function AppContent() {
  const {t} = useTranslation();
  const {appState, hasFailed, retry} = useStartUp();

  // After a failed reload, appState may hold an outdated currency or catalog.
  if (!appState || hasFailed) {
    return (
      <ThemeProvider preference="system">
        {hasFailed ? (
          <FailureScreen
            title={t(appState ? 'errors.loadTitle' : 'errors.startTitle')}
            onRetry={retry}
          />
        ) : (
          <LaunchScreen />
        )}
      </ThemeProvider>
    );
  }
  return (
    <ThemeProvider preference={appState.settings.theme}>
      <RenderErrorBoundary title={t('errors.renderTitle')}>
        <SettingsContext value={appState.settings}>
          <CatalogContext value={appState.catalog}>
            <TodayProvider>
              <FormatterProvider>
                <AppNavigation />
                <ToastHost />
              </FormatterProvider>
            </TodayProvider>
          </CatalogContext>
        </SettingsContext>
      </RenderErrorBoundary>
    </ThemeProvider>
  );
}

/** The entry point supplies `dependencies` and the safe-area contexts. */
export function App({dependencies}: {dependencies: AppDependencies}) {
  const [queryClient] = useState(createQueryClient);
  const [i18n] = useState(() => createI18n(dependencies.locale));
  return (
    <DependenciesContext value={dependencies}>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={queryClient}>
          <AppContent />
        </QueryClientProvider>
      </I18nextProvider>
    </DependenciesContext>
  );
}
