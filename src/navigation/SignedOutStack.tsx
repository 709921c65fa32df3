import { ForgotPasswordScreen } from '../screens/auth/ForgotPasswordScreen';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { useOnboarding } from '../screens/onboarding/useOnboarding';
import { Stack, useStackOptions } from './Stack';

export function SignedOutStack() {
  const { isLoaded, isComplete } = useOnboarding();
  const screenOptions = useStackOptions();

  if (!isLoaded) return null;
  return (
    <Stack.Navigator
      initialRouteName={isComplete ? 'SignIn' : 'Onboarding'}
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
