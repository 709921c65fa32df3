import { useEffect, useState } from 'react';

import { usePushTokenRemoval } from '../queries/push';
import { ForgotPasswordScreen } from '../screens/auth/ForgotPasswordScreen';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { hasSeenOnboarding } from '../services/onboardingStore';
import { Stack, useStackOptions } from './Stack';

export function SignedOutStack() {
  const [initialRoute, setInitialRoute] = useState<'Onboarding' | 'SignIn'>();
  const screenOptions = useStackOptions();
  usePushTokenRemoval();

  useEffect(() => {
    hasSeenOnboarding().then(
      hasSeen => setInitialRoute(hasSeen ? 'SignIn' : 'Onboarding'),
      () => setInitialRoute('SignIn'),
    );
  }, []);

  if (!initialRoute) return null;
  return (
    <Stack.Navigator
      initialRouteName={initialRoute}
      screenOptions={screenOptions}
    >
      <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </Stack.Navigator>
  );
}
