import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';

import { InstructionList } from '../../components/InstructionList';
import { Button, Note } from '../../components/ui';
import { StepHeading } from './StepHeading';
import { type StepPosition, StepScreen } from './StepScreen';
import { useStepBack } from './useStepBack';

type Props = {
  position: StepPosition;
  isSubmitting: boolean;
  errorBanner: ReactNode;
  onConnect: () => void;
  onBack: () => void;
};

export function SetupNetworkStep({
  position,
  isSubmitting,
  errorBanner,
  onConnect,
  onBack,
}: Props) {
  const { goBack } = useStepBack(onBack);
  const isAndroid = Platform.OS === 'android';

  return (
    <StepScreen
      position={position}
      onBack={goBack}
      footer={
        <>
          {errorBanner}
          <Button
            label="Connect washer"
            loading={isSubmitting}
            onPress={onConnect}
          />
        </>
      }
    >
      <StepHeading
        illustration="pairing"
        title="Join the washer’s Wi-Fi"
        message="This lets your phone send the washer your home network’s details."
      />
      <InstructionList
        instructions={[
          'Open your phone’s Wi-Fi settings.',
          'Join the network that starts with “Spinwell”. It won’t have internet.',
          'Come back here and tap Connect washer.',
        ]}
      />
      {/* iOS has no public link to its Wi-Fi settings. */}
      {isAndroid && (
        <Button
          label="Open Wi-Fi settings"
          variant="secondary"
          icon="wifi-outline"
          onPress={() => Linking.sendIntent('android.settings.WIFI_SETTINGS')}
        />
      )}
      <Note>
        {isAndroid
          ? 'Turn off mobile data for this step, and choose to stay connected if your phone asks.'
          : 'If your phone asks to find devices on your local network, choose Allow.'}
      </Note>
    </StepScreen>
  );
}
