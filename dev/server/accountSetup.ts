import type { AxiosInstance } from 'axios';

import type {
  Appliance,
  ApplianceStatus,
  SignUpResponse,
} from '../../src/api/generated/index.ts';
import type { ApplianceControl } from '../simulator/applianceControl.ts';
import { createHttpClient } from '../simulator/httpClient.ts';
import { waitUntil } from '../simulator/waitUntil.ts';

export type Login = { email: string; password: string; displayName: string };

export type SignedInUser = Login & {
  id: string;
  token: string;
  account: SignUpResponse['user'];
  /** Sends the user's bearer token with every request. */
  api: AxiosInstance;
};

export async function authenticateUser(
  apiUrl: string,
  action: 'sign-up' | 'sign-in',
  login: Login,
): Promise<SignedInUser> {
  const { email, password } = login;
  const { data } = await createHttpClient(apiUrl).post<SignUpResponse>(
    `/auth/${action}`,
    action === 'sign-up' ? login : { email, password },
  );
  return {
    ...login,
    id: data.user.id,
    token: data.token,
    account: data.user,
    api: createHttpClient(apiUrl, data.token),
  };
}

export async function getApplianceStatus(
  user: SignedInUser,
  applianceId: string,
) {
  const path = `/appliances/${applianceId}/status`;
  return (await user.api.get<ApplianceStatus>(path)).data;
}

/** Pairs and registers as the app does, and waits for the first report. */
export async function registerAppliance(
  owner: SignedInUser,
  control: ApplianceControl,
  details: { nickname: string; timeZone: string },
): Promise<Appliance> {
  const { data: pairing } = await owner.api.post<{ id: string; token: string }>(
    '/pairings',
    {},
  );
  await control.joinWifi(pairing.token);
  await waitUntil(
    async () =>
      (await owner.api.get(`/pairings/${pairing.id}`)).data.status !==
      'waiting',
    { description: `${control.serialNumber} to connect` },
  );

  const { data: appliance } = await owner.api.post<Appliance>('/appliances', {
    pairingId: pairing.id,
    ...details,
  });
  await waitUntil(
    async () => {
      const { online, state } = await getApplianceStatus(owner, appliance.id);
      return online && state !== null;
    },
    { description: `the first report of ${control.serialNumber}` },
  );
  return appliance;
}

export async function shareAppliance(
  owner: SignedInUser,
  applianceId: string,
  member: SignedInUser,
): Promise<void> {
  const { data: invitation } = await owner.api.post<{ code: string }>(
    `/appliances/${applianceId}/invitations`,
    {},
  );
  await member.api.post('/invitations/accept', { code: invitation.code });
}
