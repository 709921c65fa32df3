import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { getErrorCodeMessage } from '../../api/errors';
import {
  currentPasswordInputProps,
  emailInputProps,
  getNextKeyProps,
  getSubmitKeyProps,
} from '../../components/accountInputProps';
import {
  Banner,
  Button,
  ErrorBanner,
  FormTextField,
} from '../../components/ui';
import { useAuth } from '../../context/AuthContext';
import { useSignIn } from '../../queries/account';
import { spacing } from '../../theme';
import type { RootStackScreenProps } from '../../types/navigation';
import { currentPasswordField, emailField } from '../../utils/accountFields';
import { AuthLayout } from './AuthLayout';
import { PromptLink } from './PromptLink';

const formSchema = z.object({
  email: emailField,
  password: currentPasswordField,
});

export function SignInScreen({ navigation }: RootStackScreenProps<'SignIn'>) {
  const { isSessionExpired } = useAuth();
  const signIn = useSignIn();
  const { control, getValues, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = handleSubmit(values => signIn.mutate(values));

  return (
    <AuthLayout
      title="Spinwell"
      subtitle="Laundry that finishes when you want it to"
    >
      {isSessionExpired && signIn.isIdle && (
        <Banner message={getErrorCodeMessage('unauthenticated')} />
      )}
      <FormTextField
        control={control}
        name="email"
        {...emailInputProps}
        {...getNextKeyProps(() => setFocus('password'))}
      />
      <FormTextField
        control={control}
        name="password"
        {...currentPasswordInputProps}
        {...getSubmitKeyProps(submitForm, signIn)}
      />
      <Button
        compact
        variant="text"
        label="Forgot password?"
        onPress={() =>
          navigation.navigate('ForgotPassword', { email: getValues('email') })
        }
        style={styles.forgotPassword}
      />
      <ErrorBanner error={signIn.error} />
      <Button label="Sign in" loading={signIn.isPending} onPress={submitForm} />
      <PromptLink
        prompt="New here?"
        label="Create an account"
        onPress={() => navigation.navigate('SignUp')}
      />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  forgotPassword: {
    alignSelf: 'flex-end',
    marginTop: -spacing.md,
    marginBottom: -spacing.sm,
    paddingHorizontal: 0,
  },
});
