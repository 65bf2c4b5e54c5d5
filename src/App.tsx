import {focusManager} from '@tanstack/react-query';
import {PersistQueryClientProvider} from '@tanstack/react-query-persist-client';
import {useEffect} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {I18nextProvider} from 'react-i18next';
import {AppState, StatusBar, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {ApiContext} from './api/ApiContext';
import type {ApiClient} from './api/client';
import {monitorConnectivity} from './api/connectivity';
import {queryClient} from './api/queryClient';
import {persistOptions} from './api/queryPersistence';
import {
  type DeviceServices,
  DeviceServicesContext,
} from './contexts/DeviceServices';
import {ThemeContext} from './contexts/ThemeContext';
import {i18n} from './i18n';
import {receiveDeepLink} from './navigation/deepLinks';
import {RootNavigator} from './navigation/RootNavigator';
import {CrashScreen} from './screens/CrashScreen';
import {endSession, restoreSession} from './stores/session';
import {darkTheme, lightTheme} from './theme/theme';

interface Props {
  api: ApiClient;
  device: DeviceServices;
  /** The link that launched the app on iOS, where `device.links` misses it. */
  launchUrl?: string;
}

function monitorForeground(): () => void {
  const subscription = AppState.addEventListener('change', state =>
    focusManager.setFocused(state === 'active'),
  );
  return () => subscription.remove();
}

export function App({api, device, launchUrl}: Props) {
  const isDark = useColorScheme() === 'dark';

  useEffect(monitorForeground, []);
  useEffect(() => monitorConnectivity(api, device.network), [api, device]);
  useEffect(() => device.links.onIncomingUrl(receiveDeepLink), [device]);
  useEffect(() => {
    if (launchUrl) {
      receiveDeepLink(launchUrl);
    }
  }, [launchUrl]);
  useEffect(
    () => api.onSessionExpired(() => endSession({hasExpired: true})),
    [api],
  );

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <ThemeContext value={isDark ? darkTheme : lightTheme}>
            <DeviceServicesContext value={device}>
              <ApiContext value={api}>
                <PersistQueryClientProvider
                  client={queryClient}
                  persistOptions={persistOptions}
                  // The session comes second, so that a missing sign-in also clears the restored queries.
                  onSuccess={() => restoreSession(api)}
                  onError={() => restoreSession(api)}>
                  <StatusBar
                    barStyle={isDark ? 'light-content' : 'dark-content'}
                  />
                  <ErrorBoundary FallbackComponent={CrashScreen}>
                    <RootNavigator />
                  </ErrorBoundary>
                </PersistQueryClientProvider>
              </ApiContext>
            </DeviceServicesContext>
          </ThemeContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
