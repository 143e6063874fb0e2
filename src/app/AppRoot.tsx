import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { createTapGuard } from '../components/tapGuard';
import { ToastProvider } from '../components/Toast';
import { TapGuardContext } from '../components/useTapGuard';
import {
  type Application,
  ApplicationContext,
} from '../context/ApplicationContext';
import { DarkModeContext, getColors } from '../theme';
import { preserveWork } from './createApplication';
import { ErrorBoundary } from './ErrorBoundary';
import { RootNavigator } from './RootNavigator';

/** The whole user interface of a running application. */
export function AppRoot({ application }: { application: Application }) {
  const isDark = useColorScheme() === 'dark';
  const { background } = getColors(isDark);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background },
    }),
    [isDark, background],
  );
  const tapGuard = useMemo(
    () => createTapGuard(application.clock),
    [application],
  );
  // Above the error boundary, whose remount would receive the launch file again.
  useEffect(() => application.beatFiles.queueIncomingFiles(), [application]);

  return (
    <GestureHandlerRootView
      style={[styles.root, { backgroundColor: background }]}
    >
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DarkModeContext value={isDark}>
          <ErrorBoundary onError={() => preserveWork(application)}>
            <ApplicationContext value={application}>
              <ToastProvider>
                <NavigationContainer
                  theme={theme}
                  documentTitle={{ enabled: false }}
                >
                  <TapGuardContext value={tapGuard}>
                    <RootNavigator />
                  </TapGuardContext>
                </NavigationContainer>
              </ToastProvider>
            </ApplicationContext>
          </ErrorBoundary>
        </DarkModeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
