import * as SplashScreen from 'expo-splash-screen';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { AppErrorBoundary } from './src/components/AppErrorBoundary';
import { ToastProvider } from './src/components/ui';
import { AuthProvider } from './src/context/AuthContext';
import { ServicesContext } from './src/context/ServicesContext';
import { ThemeProvider } from './src/context/ThemeContext';
import { RootNavigator } from './src/navigation/RootNavigator';
import { QueryProvider } from './src/queries/QueryProvider';
import type { Services } from './src/services/services';

// The splash screen covers the loading of fonts, session and cache; RootNavigator hides it.
void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <ThemeProvider>
            <AppErrorBoundary>
              <ToastProvider>
                <AuthProvider>
                  <QueryProvider>
                    <RootNavigator />
                  </QueryProvider>
                </AuthProvider>
              </ToastProvider>
            </AppErrorBoundary>
          </ThemeProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
