import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { seedPurchaseSites } from '../../../dev/fakes/purchaseSites.ts';
import { hashPassword } from '../../src/modules/auth/passwords.ts';
import { CREDENTIALS } from './accounts.ts';
import {
  addSharedUser,
  createHousehold,
  createUser,
  pairDevice,
  sendCommand,
} from './factories.ts';
import { RETAILER_SETTING } from './ordering.ts';
import { createTestDevice } from './testDevice.ts';

const { paths } = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
);

export const OPERATIONS = Object.entries(paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, { operationId }]) => ({
    operationId,
    method: method.toUpperCase(),
    path,
  })),
);

const { password } = CREDENTIALS;
const passwordHash = await hashPassword(password);
const RUN = { courseId: 'standard', options: { rinseCount: 2 } };

/** A household and one user in each role towards it. */
export async function createSampleHousehold(server) {
  const owner = await createUser(server, { passwordHash });
  const household = await createHousehold(server, { owner });
  const shared = await addSharedUser(server, household, { passwordHash });
  const nonMember = await createUser(server, { passwordHash });
  return { ...household, users: { anonymous: null, nonMember, shared, owner } };
}

async function createInvitation(server, { owner, path }) {
  return (await server.request(owner, 'POST', `${path}/invitations`)).body;
}

async function createPairingId(server, { owner }) {
  return (await pairDevice(server, owner, await createTestDevice(server))).id;
}

async function savePurchaseSetting(server, { owner, path }) {
  await seedPurchaseSites(server.database);
  await server.request(
    owner,
    'PUT',
    `${path}/purchase-settings/detergent`,
    RETAILER_SETTING,
  );
}

/** For operations that need more than the appliance's id. Each creates the records that it names. */
const REQUEST_BUILDERS = {
  signUp: () => ({
    body: {
      email: `${randomUUID()}@example.com`,
      password,
      displayName: 'Name',
    },
  }),
  signIn: (_server, { owner }) => ({ body: { email: owner.email, password } }),
  requestPasswordReset: (_server, { owner }) => ({
    body: { email: owner.email },
  }),
  async confirmPasswordReset(server, { owner: { email } }) {
    await server.request(null, 'POST', '/auth/password-reset', { email });
    await server.runPeriodicTasks();
    const [code] = server.gateways.mailer.sentMessages
      .at(-1)
      .text.match(/\d{8}/);
    return { body: { email, code, password } };
  },
  updateAccount: () => ({ body: { displayName: 'Name' } }),
  changePassword: () => ({
    body: { currentPassword: password, newPassword: password },
  }),
  deleteAccount: () => ({ body: { password } }),

  listCourses: () => ({ query: { modelCode: 'SW-DD900' } }),
  getPairing: async (server, household) => ({
    params: { pairingId: await createPairingId(server, household) },
  }),
  registerAppliance: async (server, household) => ({
    body: {
      pairingId: await createPairingId(server, household),
      nickname: 'Washer',
      timeZone: 'UTC',
    },
  }),
  updateAppliance: () => ({
    body: { nickname: 'Washer', timeZone: 'Asia/Tokyo' },
  }),

  removeMember: async (server, household) => ({
    params: { userId: (await addSharedUser(server, household)).id },
  }),
  revokeInvitation: async (server, household) => ({
    params: { invitationId: (await createInvitation(server, household)).id },
  }),
  acceptInvitation: async server => ({
    body: {
      code: (await createInvitation(server, await createHousehold(server)))
        .code,
    },
  }),

  createCommand: () => ({
    headers: { 'idempotency-key': randomUUID() },
    body: { type: 'start', payload: RUN },
  }),
  getCommand: async (server, household) => ({
    params: {
      commandId: (await sendCommand(server, household, 'start', RUN)).body.id,
    },
  }),
  estimateRun: () => ({ body: RUN }),
  listRuns: () => ({ query: { limit: 10 } }),
  async getRun(_server, { device }) {
    const { runId } = await device.startRun();
    await device.endRun();
    return { params: { runId } };
  },

  listNotifications: () => ({ query: { limit: 10 } }),
  markNotificationRead: () => ({ params: { notificationId: randomUUID() } }),
  updateNotificationPrefs: () => ({ body: { finished: false } }),
  registerPushToken: () => ({ body: { platform: 'ios', token: randomUUID() } }),

  updateDoseSettings: () => ({
    headers: { 'idempotency-key': randomUUID() },
    body: { detergent: { brandId: null, mlPerLoad: 20 } },
  }),
  async updatePurchaseSetting(server) {
    await seedPurchaseSites(server.database);
    return {
      params: { tank: 'detergent' },
      body: { ...RETAILER_SETTING, autoReorder: true },
    };
  },
  async deletePurchaseSetting(server, household) {
    await savePurchaseSetting(server, household);
    return { params: { tank: 'detergent' } };
  },
  async createOrder(server, household) {
    await savePurchaseSetting(server, household);
    await household.device.report({
      tankLevels: { detergent: 'low', softener: 'ok' },
    });
    return { body: { applianceId: household.applianceId, tank: 'detergent' } };
  },
  updateCareReminder(server) {
    const editedAt = server.clock.now().toISOString();
    return {
      params: { part: 'tub' },
      body: {
        intervalDays: 10,
        lastCleanedAt: editedAt.slice(0, 10),
        editedAt,
      },
    };
  },

  getWeather: () => ({ query: { lat: 34.7, lon: 135.5 } }),
  searchLocations: () => ({ query: { q: 'Paris, France' } }),
};

/** Resolves with the `{ params, query, headers, body }` of a request that succeeds for the owner. */
export async function createSampleRequest(
  server,
  household,
  { operationId, path },
) {
  const request = await REQUEST_BUILDERS[operationId]?.(server, household);
  const applianceParams = path.includes('{id}') && {
    id: household.applianceId,
  };
  return { ...request, params: { ...applianceParams, ...request?.params } };
}

export function formatRequestUrl({ path }, { params, query }) {
  const pathname = path.replace(/{(\w+)}/g, (_match, name) =>
    encodeURIComponent(params[name]),
  );
  return query ? `${pathname}?${new URLSearchParams(query)}` : pathname;
}
