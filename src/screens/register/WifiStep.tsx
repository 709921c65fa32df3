import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import {
  getNextKeyProps,
  getSubmitKeyProps,
} from '../../components/accountInputProps';
import { Button, FormTextField, Note } from '../../components/ui';
import type { WifiCredentials } from '../../services/applianceProvisioner';
import { StepHeading } from './StepHeading';
import { type StepPosition, StepScreen } from './StepScreen';
import { useStepBack } from './useStepBack';
import { wifiCredentialsSchema } from './wifiCredentials';

const DISCARD_CONFIRMATION = {
  title: 'Discard your Wi-Fi details?',
  message: 'Spinwell doesn’t save them, so you’d have to type them again.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

type Props = {
  position: StepPosition;
  initialCredentials: WifiCredentials;
  isSubmitting: boolean;
  errorBanner: ReactNode;
  onSubmit: (credentials: WifiCredentials) => void;
  onBack: () => void;
};

export function WifiStep({
  position,
  initialCredentials,
  isSubmitting,
  errorBanner,
  onSubmit,
  onBack,
}: Props) {
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(wifiCredentialsSchema),
    defaultValues: initialCredentials,
  });
  const submitForm = handleSubmit(onSubmit);
  const hasInput = Object.values(useWatch({ control })).some(Boolean);
  const { goBack, confirmSheet } = useStepBack(
    onBack,
    hasInput ? DISCARD_CONFIRMATION : undefined,
  );

  return (
    <StepScreen
      position={position}
      onBack={goBack}
      footer={
        <>
          {errorBanner}
          <Button
            label="Continue"
            loading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <StepHeading
        illustration="networkButton"
        title="Press the network button"
        message="Hold it until the washer’s network light blinks, then enter your home Wi-Fi."
      />
      <FormTextField
        control={control}
        name="ssid"
        label="Wi-Fi name"
        icon="wifi-outline"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        {...getNextKeyProps(() => setFocus('password'))}
      />
      <FormTextField
        control={control}
        name="password"
        label="Wi-Fi password"
        icon="lock-closed-outline"
        hint="Leave it empty if your network has no password."
        isPassword
        autoComplete="off"
        {...getSubmitKeyProps(submitForm, { isPending: isSubmitting })}
      />
      <Note icon="shield-checkmark-outline">
        Your password goes straight to the washer. It never reaches our servers.
      </Note>
      {confirmSheet}
    </StepScreen>
  );
}
