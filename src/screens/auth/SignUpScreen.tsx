import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  emailInputProps,
  getNextKeyProps,
  getSubmitKeyProps,
  nameInputProps,
  newPasswordInputProps,
} from '../../components/accountInputProps';
import {
  Button,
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
import { PromptLink } from './PromptLink';

const formSchema = z.object({
  displayName: displayNameField,
  email: emailField,
  password: newPasswordField,
});

export function SignUpScreen({ navigation }: RootStackScreenProps<'SignUp'>) {
  const signUp = useSignUp();
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: '', email: '', password: '' },
  });
  const { discardSheet } = useDiscardGuard(formState.isDirty);
  const submitForm = handleSubmit(values => signUp.mutate(values));

  return (
    <AuthLayout
      title="Create your account"
      subtitle="One account for all your washers"
      onBack={navigation.goBack}
    >
      <FormTextField
        control={control}
        name="displayName"
        {...nameInputProps}
        {...getNextKeyProps(() => setFocus('email'))}
      />
      <FormTextField
        control={control}
        name="email"
        {...emailInputProps}
        {...getNextKeyProps(() => setFocus('password'))}
      />
      <FormTextField
        control={control}
        name="password"
        {...newPasswordInputProps}
        label="Password"
        {...getSubmitKeyProps(submitForm, signUp)}
      />
      <ErrorBanner error={signUp.error} />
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
      {discardSheet}
    </AuthLayout>
  );
}
