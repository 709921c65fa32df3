import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  getNextKeyProps,
  getSubmitKeyProps,
  newPasswordInputProps,
} from '../../components/accountInputProps';
import {
  Button,
  ErrorBanner,
  FormTextField,
  useDiscardGuard,
  useToast,
} from '../../components/ui';
import {
  useConfirmPasswordReset,
  useRequestPasswordReset,
} from '../../queries/account';
import type { RootStackScreenProps } from '../../types/navigation';
import {
  newPasswordField,
  RESET_CODE_LENGTH,
  resetCodeField,
} from '../../utils/accountFields';
import { AuthLayout } from './AuthLayout';
import { PromptLink } from './PromptLink';

const formSchema = z.object({
  code: resetCodeField,
  password: newPasswordField,
});

export function ResetPasswordScreen({
  navigation,
  route,
}: RootStackScreenProps<'ResetPassword'>) {
  const { email } = route.params;
  const showToast = useToast();
  const confirmReset = useConfirmPasswordReset();
  const requestReset = useRequestPasswordReset();
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: '', password: '' },
  });
  const { discardSheet } = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit(values => {
    requestReset.reset();
    confirmReset.mutate({ email, ...values });
  });

  function resendCode() {
    confirmReset.reset();
    requestReset.mutate(
      { email },
      { onSuccess: () => showToast('Check your email for a new code') },
    );
  }

  return (
    <AuthLayout
      title="Check your email"
      subtitle={`If ${email} has a Spinwell account, a code is on its way.`}
      onBack={navigation.goBack}
    >
      <FormTextField
        control={control}
        name="code"
        label="Code"
        icon="keypad-outline"
        hint={`${RESET_CODE_LENGTH} digits. It works for 15 minutes.`}
        inputMode="numeric"
        autoComplete="one-time-code"
        {...getNextKeyProps(() => setFocus('password'))}
      />
      <FormTextField
        control={control}
        name="password"
        {...newPasswordInputProps}
        {...getSubmitKeyProps(submitForm, confirmReset)}
      />
      <ErrorBanner error={confirmReset.error ?? requestReset.error} />
      <Button
        label="Set new password"
        loading={confirmReset.isPending}
        onPress={submitForm}
      />
      <PromptLink
        prompt="No email?"
        label="Send a new code"
        loading={requestReset.isPending}
        onPress={resendCode}
      />
      {discardSheet}
    </AuthLayout>
  );
}
