import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { getErrorCodeMessage } from '../../api/errors';
import { Banner, Button, ErrorBanner } from '../../components/ui';
import { useAuth } from '../../context/AuthContext';
import { useSignIn } from '../../queries/account';
import { spacing } from '../../theme';
import type { RootStackScreenProps } from '../../types/navigation';
import { currentPasswordField, emailField } from '../../utils/accountFields';
import { AuthLayout } from './AuthLayout';
import { CredentialFields } from './CredentialFields';
import { PromptLink } from './PromptLink';

const formSchema = z.object({
  email: emailField,
  password: currentPasswordField,
});

export function SignInScreen({ navigation }: RootStackScreenProps<'SignIn'>) {
  const { isSessionExpired } = useAuth();
  const signIn = useSignIn();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = form.handleSubmit(values => signIn.mutate(values));

  return (
    <AuthLayout
      title="Spinwell"
      subtitle="Laundry that finishes when you want it to"
    >
      {isSessionExpired && signIn.isIdle && (
        <Banner message={getErrorCodeMessage('unauthenticated')} />
      )}
      <FormProvider {...form}>
        <CredentialFields isPending={signIn.isPending} onSubmit={submitForm} />
      </FormProvider>
      <Button
        compact
        variant="text"
        label="Forgot password?"
        onPress={() =>
          navigation.navigate('ForgotPassword', {
            email: form.getValues('email'),
          })
        }
        style={styles.forgotPassword}
      />
      <ErrorBanner error={signIn.error} />
      <Button label="Sign in" loading={signIn.isPending} onPress={submitForm} />
      <PromptLink
        prompt="New here?"
        label="Create an account"
        onPress={() =>
          navigation.navigate('SignUp', { email: form.getValues('email') })
        }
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
