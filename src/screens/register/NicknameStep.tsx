import { zodResolver } from '@hookform/resolvers/zod';
import { getCalendars } from 'expo-localization';
import { useForm, useWatch } from 'react-hook-form';

import { getErrorCode } from '../../api/errors';
import type { Model, Pairing } from '../../api/generated';
import { getSubmitKeyProps } from '../../components/accountInputProps';
import {
  Banner,
  Button,
  Chip,
  ChipGroup,
  ErrorBanner,
  FormTextField,
} from '../../components/ui';
import { useModels } from '../../queries/models';
import { useRegisterAppliance } from '../../queries/pairing';
import { NICKNAME_HINT, nicknameFormSchema } from '../../utils/nickname';
import { StepHeading } from './StepHeading';
import { type StepPosition, StepScreen } from './StepScreen';
import { useStepBack } from './useStepBack';

const SUGGESTED_NICKNAMES = ['Laundry room', 'Kitchen', 'Basement'];

const HEADING = {
  title: 'Connected. Now name it',
  message: 'Everyone at home will see this name.',
};

const REREGISTRATION_HEADING = {
  title: 'Connected. Now register it again',
  message:
    'This washer was reset or unregistered, so its history and settings are gone. Finish here, then invite your household again.',
};

const RESTART_CONFIRMATION = {
  title: 'Go back without finishing?',
  message:
    'The washer isn’t yours in Spinwell until you tap Finish. You’d have to connect it again.',
  confirmLabel: 'Go back',
  cancelLabel: 'Stay',
};

type Props = {
  position: StepPosition;
  pairing: Pairing;
  chosenModel?: Model;
  /** Set when the appliance is registered again after a factory reset. */
  formerNickname?: string;
  onRegistered: () => void;
  onRestart: () => void;
};

export function NicknameStep({
  position,
  pairing,
  chosenModel,
  formerNickname,
  onRegistered,
  onRestart,
}: Props) {
  const registration = useRegisterAppliance();
  const pairedModel = useModels().data?.find(
    ({ modelCode }) => modelCode === pairing.modelCode,
  );
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(nicknameFormSchema),
    defaultValues: { nickname: formerNickname ?? '' },
  });
  const currentNickname = useWatch({ control, name: 'nickname' });
  const { goBack, confirmSheet } = useStepBack(onRestart, RESTART_CONFIRMATION);

  const submitForm = handleSubmit(({ nickname }) => {
    const timeZone = getCalendars()[0].timeZone ?? 'UTC';
    registration.mutate(
      { pairingId: pairing.id, nickname, timeZone },
      { onSuccess: onRegistered },
    );
  });
  const isPairingInvalid = [
    'pairingNotConnected',
    'otherHousehold',
    'notFound',
  ].includes(getErrorCode(registration.error));

  return (
    <StepScreen
      position={position}
      onBack={goBack}
      footer={
        <>
          <ErrorBanner error={registration.error} />
          {isPairingInvalid ? (
            <Button label="Connect again" onPress={onRestart} />
          ) : (
            <Button
              label="Finish"
              loading={registration.isPending}
              onPress={submitForm}
            />
          )}
        </>
      }
    >
      <StepHeading
        illustration="done"
        {...(formerNickname ? REREGISTRATION_HEADING : HEADING)}
      />
      {chosenModel && pairing.modelCode !== chosenModel.modelCode && (
        <Banner
          title={`This is the ${pairedModel?.name ?? pairing.modelCode}`}
          message={`You chose the ${chosenModel.name}. We’ll use the model that the washer reports.`}
        />
      )}
      <FormTextField
        control={control}
        name="nickname"
        label="Nickname"
        hint={NICKNAME_HINT}
        autoComplete="off"
        {...getSubmitKeyProps(submitForm, registration, 'done')}
      />
      <ChipGroup label="Suggested nicknames">
        {SUGGESTED_NICKNAMES.map(nickname => (
          <Chip
            key={nickname}
            label={nickname}
            selected={nickname === currentNickname}
            onPress={() =>
              setValue('nickname', nickname, { shouldValidate: true })
            }
          />
        ))}
      </ChipGroup>
      {confirmSheet}
    </StepScreen>
  );
}
