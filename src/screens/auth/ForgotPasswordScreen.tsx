import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  emailInputProps,
  getSubmitKeyProps,
} from '../../components/accountInputProps';
import { Button, ErrorBanner, FormTextField } from '../../components/ui';
import { useRequestPasswordReset } from '../../queries/account';
import type { RootStackScreenProps } from '../../types/navigation';
import { emailField } from '../../utils/accountFields';
import { AuthLayout } from './AuthLayout';
import { PromptLink } from './PromptLink';

const formSchema = z.object({ email: emailField });

export function ForgotPasswordScreen({
  navigation,
  route,
}: RootStackScreenProps<'ForgotPassword'>) {
  const requestReset = useRequestPasswordReset();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: route.params?.email ?? '' },
  });
  const openResetPassword = ({ email }: { email: string }) =>
    navigation.navigate('ResetPassword', { email });
  const submitForm = handleSubmit(values =>
    requestReset.mutate(values, { onSuccess: () => openResetPassword(values) }),
  );

  return (
    <AuthLayout
      title="Forgot your password?"
      subtitle="We’ll email you a code to reset it."
      onBack={navigation.goBack}
    >
      <FormTextField
        control={control}
        name="email"
        {...emailInputProps}
        {...getSubmitKeyProps(submitForm, requestReset)}
      />
      <ErrorBanner error={requestReset.error} />
      <Button
        label="Send code"
        loading={requestReset.isPending}
        onPress={submitForm}
      />
      <PromptLink
        prompt="Already have a code?"
        label="Enter it"
        onPress={handleSubmit(openResetPassword)}
      />
    </AuthLayout>
  );
}
