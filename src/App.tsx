import {type ReactElement, useMemo} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {createLinkingOptions} from './navigation/linking';
import {RootNavigator} from './navigation/RootNavigator';
import {CrashBoundary} from './screens/shell/CrashBoundary';
import type {Services} from './services/services';
import {ServicesProvider} from './services/ServicesProvider';
import {createAppStore} from './store/createAppStore';
import {recoverAppStore} from './store/recoverAppStore';
import {StoreProvider} from './store/StoreProvider';
import {ThemeProvider} from './theme/ThemeProvider';

export function App({services}: {services: Services}): ReactElement {
  const linking = useMemo(() => createLinkingOptions(services), [services]);
  return (
    <ServicesProvider value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ThemeProvider>
            <CrashBoundary crashReporter={services.crashReporter}>
              {hasRestarted => (
                <StoreProvider createStore={hasRestarted ? recoverAppStore : createAppStore}>
                  <RootNavigator linking={linking} />
                </StoreProvider>
              )}
            </CrashBoundary>
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesProvider>
  );
}
