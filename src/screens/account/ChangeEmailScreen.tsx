import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getErrorCode, getErrorMessage } from '../../api/errors';
import {
  currentPasswordInputProps,
  emailInputProps,
  getNextKeyProps,
  getSubmitKeyProps,
} from '../../components/accountInputProps';
import {
  Button,
  ErrorBanner,
  FormTextField,
  ListGroup,
  ListRow,
  Screen,
  useDiscardGuard,
  useToast,
} from '../../components/ui';
import { useAccount, useChangeEmail } from '../../queries/account';
import type { RootStackScreenProps } from '../../types/navigation';
import { currentPasswordField, emailField } from '../../utils/accountFields';

const formSchema = z.object({
  email: emailField,
  password: currentPasswordField,
});

export function ChangeEmailScreen({
  navigation,
}: RootStackScreenProps<'ChangeEmail'>) {
  const { data: user } = useAccount();
  const changeEmail = useChangeEmail();
  const showToast = useToast();
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: '', password: '' },
  });
  const { discardSheet, allowLeave } = useDiscardGuard(formState.isDirty);

  function showFieldError(name: 'email' | 'password', message: string) {
    setError(name, { message }, { shouldFocus: true });
    changeEmail.reset();
  }

  const submitForm = handleSubmit(values =>
    changeEmail.mutate(values, {
      onSuccess({ email }) {
        showToast(`Email changed to ${email}`);
        allowLeave();
        navigation.goBack();
      },
      onError(error) {
        const code = getErrorCode(error);
        if (code === 'emailTaken')
          showFieldError('email', 'Another account uses this email.');
        if (code === 'wrongPassword')
          showFieldError('password', getErrorMessage(error));
      },
    }),
  );

  return (
    <Screen
      title="Change email"
      footer={
        <>
          <ErrorBanner error={changeEmail.error} />
          <Button
            label="Save new email"
            loading={changeEmail.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      {user && (
        <ListGroup>
          <ListRow
            icon="mail-outline"
            title="Current email"
            subtitle={user.email}
          />
        </ListGroup>
      )}
      <FormTextField
        control={control}
        name="email"
        {...emailInputProps}
        label="New email"
        hint="You sign in with it, and reset codes go to it."
        // As a username, iOS would overwrite it with the saved address when it fills in the password.
        textContentType="emailAddress"
        {...getNextKeyProps(() => setFocus('password'))}
      />
      <FormTextField
        control={control}
        name="password"
        {...currentPasswordInputProps}
        {...getSubmitKeyProps(submitForm, changeEmail)}
      />
      {discardSheet}
    </Screen>
  );
}
