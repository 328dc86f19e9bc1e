import { useLayoutEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DeviceStoreProvider } from './libs/core/deviceStore';
import { ChosenTheme } from './libs/core/ChosenTheme';
import { ServicesContext } from './libs/core/services';
import './libs/localization';
import type { Services } from './libs/ports/services';
import { openAccounts } from './libs/redux/session/accounts';
import { features } from './src/features';
import { AccountGate } from './src/navigation/AccountGate';
import { CrashBoundary } from './src/navigation/CrashBoundary';

export function App({ services }: { services: Services }) {
  // The member's data is then read while the launch screen is drawn, not after it.
  useLayoutEffect(() => {
    openAccounts(features, services);
  }, [services]);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <DeviceStoreProvider>
            <ChosenTheme>
              <CrashBoundary>
                <AccountGate />
              </CrashBoundary>
            </ChosenTheme>
          </DeviceStoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
