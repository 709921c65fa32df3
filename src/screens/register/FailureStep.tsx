import { useNavigation } from '@react-navigation/native';
import { Linking, Platform } from 'react-native';

import type { IllustrationName } from '../../components/illustrations';
import { InstructionList } from '../../components/InstructionList';
import { Button, useAnnouncement } from '../../components/ui';
import { StepHeading } from './StepHeading';
import { type StepPosition, StepScreen } from './StepScreen';
import type { FlowFailure } from './usePairingFlow';
import { useStepBack } from './useStepBack';
import { getSsidAdvice } from './wifiCredentials';

type FailureText = {
  illustration: IllustrationName;
  title: string;
  message: string;
  instructions: string[];
};

function describeFailure(failure: FlowFailure, ssid: string): FailureText {
  switch (failure) {
    case 'wrongPassword':
      return {
        illustration: 'error',
        title: 'Wrong Wi-Fi password',
        message: `“${ssid}” didn’t accept that password.`,
        instructions: [
          'Check the password, often printed on the router. Capitals and spaces count.',
          'Keep your phone on the washer’s Wi-Fi and try again.',
        ],
      };
    case 'networkNotFound':
      return {
        illustration: 'offline',
        title: 'Network not found',
        message: `The washer can’t see “${ssid}”.`,
        instructions: [
          getSsidAdvice(ssid),
          'Make sure your Wi-Fi reaches the washer.',
        ],
      };
    case 'unreachable':
      return {
        illustration: 'offline',
        title: 'Can’t reach the washer',
        message: 'Your phone got no answer from the washer.',
        instructions: [
          Platform.OS === 'android'
            ? 'Turn off mobile data and any VPN until the washer is connected.'
            : 'In your phone’s settings, allow Spinwell to use the local network.',
          'Check that the network light blinks. If not, hold the network button again.',
          'Check that your phone is on the Wi-Fi that starts with “Spinwell”.',
        ],
      };
    case 'timeout':
      return {
        illustration: 'offline',
        title: 'The washer didn’t connect',
        message: 'We didn’t hear from it in 2 minutes.',
        instructions: [
          'Switch your phone back to your usual network. If the washer has connected, we’ll continue.',
          `Otherwise, check that “${ssid}” has internet and try again.`,
        ],
      };
    case 'otherHousehold':
      return {
        illustration: 'household',
        title: 'Registered to another household',
        message: 'A washer belongs to one household at a time.',
        instructions: [
          'If someone at home set it up, ask them for an invitation code.',
          'If you bought it second-hand, do a factory reset on the washer’s panel, then try again.',
        ],
      };
    case 'differentAppliance':
      return {
        illustration: 'error',
        title: 'That was a different washer',
        message: 'Another washer nearby joined the network.',
        instructions: [
          'Hold the network button on the washer you want to change.',
          'Join that washer’s Wi-Fi and try again.',
        ],
      };
  }
}

type Props = {
  position: StepPosition;
  failure: FlowFailure;
  ssid: string;
  onRetry: () => void;
};

export function FailureStep({ position, failure, ssid, onRetry }: Props) {
  const navigation = useNavigation();
  const { goBack } = useStepBack(onRetry);
  const { instructions, ...heading } = describeFailure(failure, ssid);
  useAnnouncement(heading.title, { onMount: true });

  return (
    <StepScreen
      position={position}
      onBack={goBack}
      footer={<Button label="Try again" icon="refresh" onPress={onRetry} />}
    >
      <StepHeading {...heading} />
      <InstructionList instructions={instructions} />
      {failure === 'otherHousehold' && (
        <Button
          label="Enter an invitation code"
          variant="secondary"
          onPress={() => navigation.navigate('JoinHousehold')}
        />
      )}
      {failure === 'unreachable' && Platform.OS === 'ios' && (
        <Button
          label="Open phone settings"
          variant="secondary"
          onPress={Linking.openSettings}
        />
      )}
    </StepScreen>
  );
}
