import { useNetInfo } from '@react-native-community/netinfo';
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';

import { InstructionList } from '../../components/InstructionList';
import { Banner, Button } from '../../components/ui';
import { StepHeading } from './StepHeading';
import { type StepPosition, StepScreen } from './StepScreen';
import { useStepBack } from './useStepBack';

// Android sends requests over mobile data while the Wi-Fi network has no internet.
const ANDROID_INSTRUCTIONS = [
  'Turn off mobile data until the washer is connected.',
  'Join the Wi-Fi that starts with “Spinwell”. It has no internet, so choose to stay connected if asked.',
  'Come back here and tap Connect washer.',
];

const IOS_INSTRUCTIONS = [
  'In your phone’s settings, join the Wi-Fi that starts with “Spinwell”. It has no internet.',
  'Come back here and tap Connect washer.',
  'If your phone asks to find devices on your local network, choose Allow.',
];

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
  const isOnMobileData = useNetInfo().type === 'cellular';

  return (
    <StepScreen
      position={position}
      onBack={goBack}
      footer={
        <>
          {errorBanner}
          {isAndroid && isOnMobileData && (
            <Banner
              tone="warning"
              icon="cellular-outline"
              message="Your phone is using mobile data. Turn it off to reach the washer."
            />
          )}
          <Button
            label="Connect washer"
            loading={isSubmitting}
            onPress={onConnect}
          />
        </>
      }
    >
      <StepHeading illustration="pairing" title="Join the washer’s Wi-Fi" />
      <InstructionList
        instructions={isAndroid ? ANDROID_INSTRUCTIONS : IOS_INSTRUCTIONS}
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
    </StepScreen>
  );
}
