import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { ScrollView } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { discardCachedResponses } from '../queries/persistence';
import { EmptyState, screenContentStyle } from './ui';

export function AppErrorBoundary({ children }: PropsWithChildren) {
  return (
    <ErrorBoundary
      FallbackComponent={CrashFallback}
      onError={() => SplashScreen.hide()}
    >
      {children}
    </ErrorBoundary>
  );
}

function CrashFallback({ resetErrorBoundary }: FallbackProps) {
  const { colors, isDark } = useTheme();
  // Cached data that caused the error would cause it again on every launch.
  const restartApp = () =>
    discardCachedResponses().finally(() => resetErrorBoundary());

  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={screenContentStyle}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <EmptyState
        illustration="error"
        title="Something went wrong"
        message="Spinwell ran into a problem. Your washer and any reservation aren’t affected."
        actionLabel="Restart Spinwell"
        onAction={restartApp}
      />
    </ScrollView>
  );
}
