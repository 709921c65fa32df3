import {
  focusManager,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { useRef } from 'react';

import {
  type CreatedPairing,
  createPairing,
  getPairing,
  listAppliances,
  type Pairing,
  registerAppliance,
  type RegisterApplianceData,
} from '../api/generated';
import type {
  ApplianceProvisioner,
  ProvisioningResult,
  WifiCredentials,
} from '../services/applianceProvisioner';
import { addAppliance } from './appliances';

export const PAIRING_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 1000;
// On iOS the first request fails while the system asks for the local network permission.
const PROVISIONING_RETRY_WINDOW_MS = 10_000;
// A token is valid for 10 minutes and must outlast the attempt that uses it.
const TOKEN_REUSE_MS = 7 * 60_000;

export type PairingFailure =
  Exclude<ProvisioningResult, 'accepted'> | 'timeout' | 'otherHousehold';

type PairingAttempt = {
  provisioner: ApplianceProvisioner;
  credentials: WifiCredentials;
  pairingToken: CreatedPairing;
  signal: AbortSignal;
  onCredentialsAccepted: () => void;
  /** The attempt continues: the appliance may have connected while the phone had no internet. */
  onTimeout: () => void;
};

const sleep = (durationMs: number) =>
  new Promise(resolve => setTimeout(resolve, durationMs));

/** Reuses a token across attempts, because the appliance's set-up network has no internet. */
export function usePairingToken() {
  const cached = useRef<{ pairingToken: CreatedPairing; createdAtMs: number }>(
    null,
  );

  const request = useMutation({
    async mutationFn() {
      if (
        !cached.current ||
        Date.now() - cached.current.createdAtMs > TOKEN_REUSE_MS
      ) {
        cached.current = {
          pairingToken: (await createPairing()).data,
          createdAtMs: Date.now(),
        };
      }
      return cached.current.pairingToken;
    },
  });

  function discardToken() {
    cached.current = null;
  }

  return { request, discardToken };
}

async function sendCredentials({
  provisioner,
  credentials,
  pairingToken,
  signal,
}: PairingAttempt) {
  const deadlineMs = Date.now() + PROVISIONING_RETRY_WINDOW_MS;
  for (;;) {
    const result = await provisioner.provision(
      { ...credentials, pairingToken: pairingToken.token },
      signal,
    );
    if (result !== 'unreachable' || signal.aborted || Date.now() >= deadlineMs)
      return result;
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Null while the appliance has not connected, or the phone cannot reach the server. */
async function fetchPairingOutcome(
  pairingId: string,
): Promise<Pairing | PairingFailure | null> {
  const response = await getPairing({ path: { pairingId } }).catch(() => null);
  if (!response || response.data.status === 'waiting') return null;
  if (response.data.status === 'expired') return 'timeout';
  if (response.data.status === 'otherHousehold') return 'otherHousehold';
  return response.data;
}

async function waitForOutcome({
  pairingToken,
  signal,
  onTimeout,
}: PairingAttempt): Promise<Pairing | PairingFailure> {
  const deadlineMs = Date.now() + PAIRING_TIMEOUT_MS;
  let hasTimedOut = false;
  while (!signal.aborted) {
    // The user may be in the system's Wi-Fi settings; the outcome is checked on return.
    if (focusManager.isFocused()) {
      const outcome = await fetchPairingOutcome(pairingToken.id);
      if (outcome) return outcome;
      if (!hasTimedOut && !signal.aborted && Date.now() >= deadlineMs) {
        hasTimedOut = true;
        onTimeout();
      }
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return 'timeout';
}

/** Sends the Wi-Fi credentials to the appliance, then waits until it connects to the server. */
export async function pairAppliance(
  attempt: PairingAttempt,
): Promise<Pairing | PairingFailure> {
  const result = await sendCredentials(attempt);
  if (result === 'unreachable') {
    // The reply is lost when the appliance closes its set-up network first.
    return (await fetchPairingOutcome(attempt.pairingToken.id)) ?? result;
  }
  if (result !== 'accepted') return result;

  attempt.onCredentialsAccepted();
  return waitForOutcome(attempt);
}

/**
 * A factory reset unregisters an appliance as it pairs, so an unregistered appliance is taken to
 * be the expected one if `expectedApplianceId` has left the appliance list.
 */
export async function isExpectedAppliance(
  pairing: Pairing,
  expectedApplianceId: string,
  signal: AbortSignal,
): Promise<boolean> {
  if (pairing.applianceId) return pairing.applianceId === expectedApplianceId;
  while (!signal.aborted) {
    // The phone may still be changing networks, and the cached list predates the reset.
    const response = await listAppliances().catch(() => null);
    if (response)
      return !response.data.some(({ id }) => id === expectedApplianceId);
    await sleep(POLL_INTERVAL_MS);
  }
  return false;
}

export function useRegisterAppliance() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body: RegisterApplianceData['body']) =>
      (await registerAppliance({ body })).data,
    onSuccess: appliance => addAppliance(queryClient, appliance),
  });
}
