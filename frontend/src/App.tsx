import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { ConfirmHost } from './components/confirm';
import { CrashScreen } from './components/CrashScreen';
import { ToastHost } from './components/toast';
import { reportCrash } from './device/crashReports';
import './locales/i18n';
import { forgetLaunch } from './navigation/linking';
import { RootNavigator } from './navigation/RootNavigator';
import { dropStrayTokens } from './services/account';
import { persistOptions, queryClient } from './services/queryClient';
import { persistor, store } from './store';
import { ThemeProvider } from './theme/ThemeProvider';

export function App(): ReactNode {
  useEffect(() => forgetLaunch, []);
  return (
    <StoreProvider store={store}>
      <PersistGate persistor={persistor} onBeforeLift={dropStrayTokens}>
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          <SafeAreaProvider>
            <ThemeProvider>
              <ErrorBoundary FallbackComponent={CrashScreen} onError={reportCrash}>
                <RootNavigator />
                <ConfirmHost />
                <ToastHost />
              </ErrorBoundary>
            </ThemeProvider>
          </SafeAreaProvider>
        </PersistQueryClientProvider>
      </PersistGate>
    </StoreProvider>
  );
}
