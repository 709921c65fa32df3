import { useEffect, useRef, useState } from 'react';

import type { CreatedPairing, Pairing } from '../../api/generated';
import { useServices } from '../../context/ServicesContext';
import {
  isExpectedAppliance,
  pairAppliance,
  type PairingFailure,
  usePairingToken,
} from '../../queries/pairing';
import type { WifiCredentials } from '../../services/applianceProvisioner';

export type FlowFailure = PairingFailure | 'differentAppliance';

type Stage =
  | { name: 'credentials' | 'setupNetwork' }
  | { name: 'pairing'; acceptedAtMs: number | null }
  | { name: 'failed'; failure: FlowFailure };

export type PairingFlowOptions = {
  /** When set, pairing with any other appliance is a failure. */
  expectedApplianceId?: string;
  onPaired: (result: Pairing) => void;
};

/** The stages that Register Appliance and Change Wi-Fi share. The credentials stay in memory. */
export function usePairingFlow({
  expectedApplianceId,
  onPaired,
}: PairingFlowOptions) {
  const { applianceProvisioner } = useServices();
  const { request: tokenRequest, discardToken } = usePairingToken();
  const [stage, setStage] = useState<Stage>({ name: 'credentials' });
  const [credentials, setCredentials] = useState<WifiCredentials>({
    ssid: '',
    password: '',
  });
  const abortController = useRef<AbortController>(null);

  useEffect(() => () => abortController.current?.abort(), []);

  function handleFailure(failure: FlowFailure) {
    // The server has consumed the token in both cases.
    if (failure === 'otherHousehold' || failure === 'differentAppliance')
      discardToken();
    setStage({ name: 'failed', failure });
  }

  async function runAttempt(pairingToken: CreatedPairing) {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    setStage({ name: 'pairing', acceptedAtMs: null });

    const outcome = await pairAppliance({
      provisioner: applianceProvisioner,
      credentials,
      pairingToken,
      signal,
      onCredentialsAccepted: () =>
        setStage({ name: 'pairing', acceptedAtMs: Date.now() }),
      onTimeout: () => handleFailure('timeout'),
    });

    const isDifferentAppliance =
      typeof outcome !== 'string' &&
      expectedApplianceId !== undefined &&
      !(await isExpectedAppliance(outcome, expectedApplianceId, signal));

    if (signal.aborted) return;
    if (typeof outcome === 'string') handleFailure(outcome);
    else if (isDifferentAppliance) handleFailure('differentAppliance');
    else onPaired(outcome);
  }

  return {
    stage,
    credentials,
    tokenRequest,
    submitCredentials(nextCredentials: WifiCredentials) {
      setCredentials(nextCredentials);
      // The token needs the internet, which the phone loses at the next stage.
      tokenRequest.mutate(undefined, {
        onSuccess: () => setStage({ name: 'setupNetwork' }),
      });
    },
    startPairing: () =>
      tokenRequest.mutate(undefined, { onSuccess: runAttempt }),
    returnToStage(name: 'credentials' | 'setupNetwork') {
      abortController.current?.abort();
      tokenRequest.reset();
      setStage({ name });
    },
  };
}
