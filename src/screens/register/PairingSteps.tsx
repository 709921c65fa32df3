import { useState } from 'react';

import { getErrorCode, getErrorMessage } from '../../api/errors';
import { Banner, ConfirmSheet } from '../../components/ui';
import { FailureStep } from './FailureStep';
import { ProgressStep } from './ProgressStep';
import { SetupNetworkStep } from './SetupNetworkStep';
import type { StepPosition } from './StepScreen';
import { type PairingFlowOptions, usePairingFlow } from './usePairingFlow';
import { useStepBack } from './useStepBack';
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
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);

  function goBack() {
    if (stage.name === 'credentials') onExit();
    else if (stage.name === 'pairing') setIsConfirmingStop(true);
    else if (stage.name === 'failed' && stage.failure === 'unreachable')
      returnToStage('setupNetwork');
    else returnToStage('credentials');
  }
  useStepBack(goBack);

  const nextPosition = { ...position, stepNumber: position.stepNumber + 1 };
  const formProps = {
    position,
    isSubmitting: tokenRequest.isPending,
    errorBanner: tokenRequest.error && (
      <Banner tone="danger" message={describeTokenError(tokenRequest.error)} />
    ),
    onBack: goBack,
  };

  switch (stage.name) {
    case 'credentials':
      return (
        <WifiStep
          {...formProps}
          initialCredentials={credentials}
          onSubmit={submitCredentials}
        />
      );
    case 'setupNetwork':
      return (
        <SetupNetworkStep
          {...formProps}
          onConnect={() => {
            setIsConfirmingStop(false);
            startPairing();
          }}
        />
      );
    case 'failed':
      return (
        <FailureStep
          position={nextPosition}
          failure={stage.failure}
          ssid={credentials.ssid}
          onRetry={goBack}
        />
      );
    case 'pairing':
      return (
        <>
          <ProgressStep
            position={nextPosition}
            ssid={credentials.ssid}
            acceptedAtMs={stage.acceptedAtMs}
            onCancel={goBack}
          />
          <ConfirmSheet
            visible={isConfirmingStop}
            title="Stop connecting?"
            message="You’ll need to press the washer’s network button again."
            confirmLabel="Stop"
            cancelLabel="Keep waiting"
            destructive
            onConfirm={() => returnToStage('credentials')}
            onCancel={() => setIsConfirmingStop(false)}
          />
        </>
      );
  }
}
