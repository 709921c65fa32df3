import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { getErrorCode, getErrorMessage } from '../../api/errors';
import { currentPasswordInputProps } from '../../components/accountInputProps';
import {
  Banner,
  Button,
  ConfirmSheet,
  FormTextField,
  Note,
  QueryView,
  Screen,
  SectionTitle,
  SkeletonList,
  useToast,
} from '../../components/ui';
import { useDeleteAccount } from '../../queries/account';
import { useDeletionImpact } from '../../queries/deletionImpact';
import { currentPasswordField } from '../../utils/accountFields';
import { AffectedApplianceList } from './AffectedApplianceList';

const formSchema = z.object({ password: currentPasswordField });

export function DeleteAccountScreen() {
  const impactQuery = useDeletionImpact();
  const deleteAccount = useDeleteAccount();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const { control, getValues, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { password: '' },
  });
  const affectedAppliances = impactQuery.data ?? [];
  const ownsAppliances = affectedAppliances.length > 0;

  const openConfirmation = handleSubmit(() => {
    Keyboard.dismiss();
    deleteAccount.reset();
    setIsConfirming(true);
  });

  // mutate's own callbacks do not run after the sign-out has unmounted this screen.
  function confirmDeletion() {
    deleteAccount.mutateAsync(getValues()).then(
      () => showToast('Your account was deleted'),
      error => {
        if (getErrorCode(error) !== 'wrongPassword') return;
        setIsConfirming(false);
        setError(
          'password',
          { message: getErrorMessage(error) },
          { shouldFocus: true },
        );
      },
    );
  }

  return (
    <Screen
      title="Delete account"
      footer={
        impactQuery.data && (
          <Button
            variant="danger"
            label="Delete my account"
            onPress={openConfirmation}
          />
        )
      }
    >
      <QueryView query={impactQuery} skeleton={<SkeletonList rowCount={2} />}>
        {() => (
          <>
            <Banner
              tone="warning"
              title="This can’t be undone"
              message="Your name, email, course history and notices will be erased, and you’ll leave every washer shared with you."
            />
            {ownsAppliances && (
              <>
                <SectionTitle title="Washers to be unregistered" />
                <AffectedApplianceList
                  affectedAppliances={affectedAppliances}
                />
                <Note>
                  Runs, reminders and orders will be erased too. A running or
                  reserved wash goes on.
                </Note>
              </>
            )}
            <SectionTitle title="Confirm it’s you" />
            <FormTextField
              control={control}
              name="password"
              {...currentPasswordInputProps}
              returnKeyType="done"
              onSubmitEditing={() => openConfirmation()}
            />
          </>
        )}
      </QueryView>
      <ConfirmSheet
        destructive
        visible={isConfirming}
        title="Delete your account for good?"
        message={
          ownsAppliances
            ? 'This erases your data and unregisters the washers you own.'
            : 'This erases your data. It can’t be restored.'
        }
        confirmLabel="Delete for good"
        cancelLabel="Keep my account"
        loading={deleteAccount.isPending}
        error={deleteAccount.error && getErrorMessage(deleteAccount.error)}
        onConfirm={confirmDeletion}
        // The sheet is where a failure appears, so it stays open until the request ends.
        onCancel={() => setIsConfirming(deleteAccount.isPending)}
      >
        <AffectedApplianceList affectedAppliances={affectedAppliances} />
      </ConfirmSheet>
    </Screen>
  );
}
