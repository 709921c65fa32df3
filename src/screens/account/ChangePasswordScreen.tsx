import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getErrorCode, getErrorMessage } from '../../api/errors';
import {
  currentPasswordInputProps,
  getNextKeyProps,
  getSubmitKeyProps,
  newPasswordInputProps,
} from '../../components/accountInputProps';
import {
  Button,
  ErrorBanner,
  FormTextField,
  Note,
  Screen,
  useDiscardGuard,
  useToast,
} from '../../components/ui';
import { useChangePassword } from '../../queries/account';
import type { RootStackScreenProps } from '../../types/navigation';
import {
  currentPasswordField,
  newPasswordField,
} from '../../utils/accountFields';

const formSchema = z.object({
  currentPassword: currentPasswordField,
  newPassword: newPasswordField,
});

export function ChangePasswordScreen({
  navigation,
}: RootStackScreenProps<'ChangePassword'>) {
  const changePassword = useChangePassword();
  const showToast = useToast();
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const { discardSheet, allowLeave } = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit(values =>
    changePassword.mutate(values, {
      onSuccess() {
        showToast('Password changed');
        allowLeave();
        navigation.goBack();
      },
      onError(error) {
        if (getErrorCode(error) !== 'wrongPassword') return;
        setError(
          'currentPassword',
          { message: getErrorMessage(error) },
          { shouldFocus: true },
        );
        changePassword.reset();
      },
    }),
  );

  return (
    <Screen
      title="Change password"
      footer={
        <>
          <ErrorBanner error={changePassword.error} />
          <Button
            label="Save new password"
            loading={changePassword.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="currentPassword"
        {...currentPasswordInputProps}
        label="Current password"
        {...getNextKeyProps(() => setFocus('newPassword'))}
      />
      <FormTextField
        control={control}
        name="newPassword"
        {...newPasswordInputProps}
        {...getSubmitKeyProps(submitForm, changePassword)}
      />
      <Note>
        You’ll stay signed in here. Your other phones will be signed out.
      </Note>
      {discardSheet}
    </Screen>
  );
}
