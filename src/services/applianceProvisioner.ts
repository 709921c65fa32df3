import axios, { isAxiosError } from 'axios';
import { z } from 'zod';

export type WifiCredentials = { ssid: string; password: string };

export type ProvisioningResult =
  'accepted' | 'wrongPassword' | 'networkNotFound' | 'unreachable';

export interface ApplianceProvisioner {
  /** Sends the credentials to the appliance's set-up network, once. */
  provision(
    request: WifiCredentials & { pairingToken: string },
    signal: AbortSignal,
  ): Promise<ProvisioningResult>;
}

// The appliance tries the credentials before it replies.
const REQUEST_TIMEOUT_MS = 30_000;

const refusalSchema = z.object({
  code: z.enum(['wrongPassword', 'networkNotFound']),
});

export function createApplianceProvisioner(
  setupUrl: string,
): ApplianceProvisioner {
  return {
    async provision(request, signal) {
      try {
        const { status } = await axios.post(`${setupUrl}/setup`, request, {
          timeout: REQUEST_TIMEOUT_MS,
          signal,
        });
        return status === 204 ? 'accepted' : 'unreachable';
      } catch (error) {
        // The axios error holds the Wi-Fi password, so it must not propagate.
        const body: unknown = isAxiosError(error)
          ? error.response?.data
          : undefined;
        return refusalSchema.safeParse(body).data?.code ?? 'unreachable';
      }
    },
  };
}
