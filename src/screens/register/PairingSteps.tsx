import { getErrorCode, getErrorMessage } from '../../api/errors';
import { Banner } from '../../components/ui';
import { FailureStep } from './FailureStep';
import { ProgressStep } from './ProgressStep';
import { SetupNetworkStep } from './SetupNetworkStep';
import type { StepPosition } from './StepScreen';
import { type PairingFlowOptions, usePairingFlow } from './usePairingFlow';
import { WifiStep } from './WifiStep';

type Props = PairingFlowOptions & {
  /** The position of the first of the two steps. */
  position: StepPosition;
  onExit: () => void;
};

function describeTokenError(error: unknown): string {
  return getErrorCode(error) === 'noConnection'
    ? 'No connection. This step needs the internet, so switch to your usual Wi-Fi or mobile data.'
    : getErrorMessage(error);
}

export function PairingSteps({ position, onExit, ...flowOptions }: Props) {
  const {
    stage,
    credentials,
    tokenRequest,
    submitCredentials,
    startPairing,
    returnToStage,
  } = usePairingFlow(flowOptions);
  const returnToCredentials = () => returnToStage('credentials');

  const nextPosition = { ...position, stepNumber: position.stepNumber + 1 };
  const formProps = {
    position,
    isSubmitting: tokenRequest.isPending,
    errorBanner: tokenRequest.error && (
      <Banner tone="danger" message={describeTokenError(tokenRequest.error)} />
    ),
  };

  switch (stage.name) {
    case 'credentials':
      return (
        <WifiStep
          {...formProps}
          initialCredentials={credentials}
          onSubmit={submitCredentials}
          onBack={onExit}
        />
      );
    case 'setupNetwork':
      return (
        <SetupNetworkStep
          {...formProps}
          onConnect={startPairing}
          onBack={returnToCredentials}
        />
      );
    case 'failed':
      return (
        <FailureStep
          position={nextPosition}
          failure={stage.failure}
          ssid={credentials.ssid}
          onRetry={
            stage.failure === 'unreachable'
              ? () => returnToStage('setupNetwork')
              : returnToCredentials
          }
        />
      );
    case 'pairing':
      return (
        <ProgressStep
          position={nextPosition}
          ssid={credentials.ssid}
          acceptedAtMs={stage.acceptedAtMs}
          onCancel={returnToCredentials}
        />
      );
  }
}
