import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { getErrorCode, getErrorMessage } from '../../api/errors';
import {
  getNextKeyProps,
  nameInputProps,
} from '../../components/accountInputProps';
import {
  AppText,
  Banner,
  Button,
  Card,
  ConfirmSheet,
  ErrorBanner,
  FormTextField,
  useDiscardGuard,
} from '../../components/ui';
import { useSignUp } from '../../queries/account';
import type { RootStackScreenProps } from '../../types/navigation';
import {
  displayNameField,
  emailField,
  newPasswordField,
} from '../../utils/accountFields';
import { AuthLayout } from './AuthLayout';
import { CredentialFields } from './CredentialFields';
import { PromptLink } from './PromptLink';

const formSchema = z.object({
  displayName: displayNameField,
  email: emailField,
  password: newPasswordField,
});

export function SignUpScreen({
  navigation,
  route,
}: RootStackScreenProps<'SignUp'>) {
  const signUp = useSignUp();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      displayName: '',
      email: route.params?.email ?? '',
      password: '',
    },
  });
  const { discardSheet } = useDiscardGuard(form.formState.isDirty);
  // The server does not verify the address, so the user confirms it before the request.
  const [unconfirmedValues, setUnconfirmedValues] = useState<z.infer<
    typeof formSchema
  > | null>(null);

  const submitForm = form.handleSubmit(values => {
    Keyboard.dismiss();
    setUnconfirmedValues(values);
  });

  return (
    <AuthLayout
      title="Create your account"
      subtitle="One account for all your washers"
      onBack={navigation.goBack}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        {...nameInputProps}
        {...getNextKeyProps(() => form.setFocus('email'))}
      />
      <FormProvider {...form}>
        <CredentialFields
          isNewPassword
          isPending={signUp.isPending}
          onSubmit={submitForm}
        />
      </FormProvider>
      {getErrorCode(signUp.error) === 'emailTaken' ? (
        <Banner
          tone="danger"
          message={getErrorMessage(signUp.error)}
          actionLabel="Reset its password"
          onAction={() =>
            navigation.navigate('ForgotPassword', {
              email: form.getValues('email'),
            })
          }
        />
      ) : (
        <ErrorBanner error={signUp.error} />
      )}
      <Button
        label="Create account"
        loading={signUp.isPending}
        onPress={submitForm}
      />
      <PromptLink
        prompt="Already have an account?"
        label="Sign in"
        onPress={navigation.goBack}
      />
      {unconfirmedValues && (
        <ConfirmSheet
          visible
          title="Is this your email?"
          message="If you ever forget your password, the code to reset it goes to this address."
          confirmLabel="Yes, create account"
          cancelLabel="Edit email"
          onConfirm={() => {
            setUnconfirmedValues(null);
            signUp.mutate(unconfirmedValues);
          }}
          onCancel={() => setUnconfirmedValues(null)}
        >
          <Card tone="primary">
            <AppText
              variant="headerTitle"
              color="primary"
              align="center"
              maxFontSizeMultiplier={1.4}
            >
              {unconfirmedValues.email}
            </AppText>
          </Card>
        </ConfirmSheet>
      )}
      {discardSheet}
    </AuthLayout>
  );
}
