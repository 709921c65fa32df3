import { NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { useMemo } from 'react';

import { useAuth } from '../context/AuthContext';
import { useTheme } from '../context/ThemeContext';
import { createNavigationTheme } from '../theme';
import { linking } from './linking';
import { navigationRef } from './navigationRef';
import { SignedInStack } from './SignedInStack';
import { SignedOutStack } from './SignedOutStack';

export function RootNavigator() {
  const { userId } = useAuth();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={SplashScreen.hide}
    >
      {userId === null ? <SignedOutStack /> : <SignedInStack />}
    </NavigationContainer>
  );
}
