import { preventAutoHideAsync } from 'expo-splash-screen';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { CalmProvider } from '@/context/CalmContext';
import { ConfirmationProvider } from '@/context/ConfirmationContext';
import { FocusModeProvider } from '@/context/FocusModeContext';
import { ServicesProvider } from '@/context/ServicesContext';
import { StoreProvider } from '@/context/StoreContext';
import { ThemeProvider } from '@/context/ThemeContext';
import { ToastProvider } from '@/context/ToastContext';
import type { Services } from '@/services/interfaces/services';
import type { AppStore } from '@/store/createAppStore';

import { ErrorBoundary } from './ErrorBoundary';
import { Navigator } from './Navigator';
import { useRenewalCheck } from './useRenewalCheck';
import { useSyncTriggers } from './useSyncTriggers';

void preventAutoHideAsync();

type RootProps = { services: Services; store: AppStore };

export function Root({ services, store }: RootProps) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  useSyncTriggers(store);
  useRenewalCheck(store, services.billing);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider preload={false}>
          <ServicesProvider value={services}>
            <StoreProvider value={store}>
              <ThemeProvider scheme={scheme}>
                <ErrorBoundary onError={services.crashReporter.reportError}>
                  <CalmProvider>
                    <FocusModeProvider>
                      <ToastProvider>
                        <ConfirmationProvider>
                          <Navigator />
                        </ConfirmationProvider>
                      </ToastProvider>
                    </FocusModeProvider>
                  </CalmProvider>
                </ErrorBoundary>
              </ThemeProvider>
            </StoreProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
