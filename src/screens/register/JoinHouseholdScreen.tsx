import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getErrorMessage } from '../../api/errors';
import { getSubmitKeyProps } from '../../components/accountInputProps';
import {
  Button,
  FormTextField,
  Note,
  Screen,
  useToast,
} from '../../components/ui';
import { useAcceptInvitation } from '../../queries/members';
import type { RootStackScreenProps } from '../../types/navigation';
import { invitationCodeField } from '../../utils/accountFields';
import { StepHeading } from './StepHeading';

const invitationFormSchema = z.object({ code: invitationCodeField });

export function JoinHouseholdScreen({
  navigation,
  route,
}: RootStackScreenProps<'JoinHousehold'>) {
  const showToast = useToast();
  const acceptance = useAcceptInvitation();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(invitationFormSchema),
    values: { code: route.params?.code ?? '' },
  });

  const submitForm = handleSubmit(({ code }) =>
    acceptance.mutate(code, {
      onSuccess() {
        showToast('You’ve joined the household');
        navigation.popTo('Tabs', { screen: 'Home' });
      },
      onError: error => setError('code', { message: getErrorMessage(error) }),
    }),
  );

  return (
    <Screen
      title="Join a household"
      footer={
        <Button
          label="Join"
          loading={acceptance.isPending}
          onPress={submitForm}
        />
      }
    >
      <StepHeading
        illustration="household"
        title="Enter your invitation"
        message="You’ll be able to start runs, see the washer’s status and get its notices."
      />
      <FormTextField
        control={control}
        name="code"
        label="Invitation code"
        icon="key-outline"
        placeholder="ABCD-EFGH"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        {...getSubmitKeyProps(submitForm, acceptance, 'join')}
      />
      <Note>
        No code yet? The owner can make one in the washer’s settings, under
        Shared users.
      </Note>
    </Screen>
  );
}
