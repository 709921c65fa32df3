import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  getSubmitKeyProps,
  nameInputProps,
} from '../../components/accountInputProps';
import {
  Button,
  ErrorBanner,
  FormTextField,
  Screen,
  useDiscardGuard,
  useToast,
} from '../../components/ui';
import { useAccount, useUpdateAccount } from '../../queries/account';
import type { RootStackScreenProps } from '../../types/navigation';
import { displayNameField } from '../../utils/accountFields';

const formSchema = z.object({ displayName: displayNameField });

export function EditNameScreen({
  navigation,
}: RootStackScreenProps<'EditName'>) {
  const { data: user } = useAccount();
  const updateAccount = useUpdateAccount();
  const showToast = useToast();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: user?.displayName ?? '' },
  });
  const { discardSheet, allowLeave } = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit(values =>
    updateAccount.mutate(values, {
      onSuccess() {
        showToast('Name saved');
        allowLeave();
        navigation.goBack();
      },
    }),
  );

  return (
    <Screen
      title="Your name"
      footer={
        <>
          <ErrorBanner error={updateAccount.error} />
          <Button
            label="Save"
            loading={updateAccount.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="displayName"
        {...nameInputProps}
        autoFocus
        {...getSubmitKeyProps(submitForm, updateAccount)}
      />
      {discardSheet}
    </Screen>
  );
}
