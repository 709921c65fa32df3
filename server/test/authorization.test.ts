import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { describe, expect, it } from 'vitest';
import { hashPassword } from '../src/modules/auth/passwords.ts';
import { buildRequest, listOperations } from '../tools/samples/operations.ts';
import { SAMPLE_REQUESTS } from '../tools/samples/sampleRequests.ts';
import { SEED_PASSWORD, seedHouseholds } from '../tools/samples/seed.ts';
import { addSharedUser, createUser } from './support/factories.ts';
import { startTestServer } from './support/testServer.ts';

const ROLES = ['anonymous', 'nonMember', 'shared', 'owner'];

/** The error code that each role gets. A role that is not listed succeeds. */
const REFUSALS = {
  public: {},
  user: { anonymous: 'unauthenticated' },
  member: { anonymous: 'unauthenticated', nonMember: 'notFound' },
  owner: {
    anonymous: 'unauthenticated',
    nonMember: 'notFound',
    shared: 'ownerOnly',
  },
  /** Reaches a record of the user who created it, here the owner. */
  creator: {
    anonymous: 'unauthenticated',
    nonMember: 'notFound',
    shared: 'notFound',
  },
};

const ACCESS_BY_OPERATION = {
  getLiveness: 'public',
  getReadiness: 'public',
  signUp: 'public',
  signIn: 'public',
  requestPasswordReset: 'public',
  confirmPasswordReset: 'public',

  signOut: 'user',
  getAccount: 'user',
  updateAccount: 'user',
  changeEmail: 'user',
  changePassword: 'user',
  deleteAccount: 'user',
  streamEvents: 'user',
  listModels: 'user',
  listCourses: 'user',
  createPairing: 'user',
  listAppliances: 'user',
  acceptInvitation: 'user',
  listNotifications: 'user',
  getUnreadCount: 'user',
  markAllNotificationsRead: 'user',
  markNotificationRead: 'user',
  registerPushToken: 'user',
  listBrands: 'user',
  listPurchaseSites: 'user',
  getWeather: 'user',
  searchLocations: 'user',

  getPairing: 'creator',
  registerAppliance: 'creator',

  listMembers: 'member',
  getApplianceStatus: 'member',
  createCommand: 'member',
  getCommand: 'member',
  getCommandByKey: 'member',
  estimateRun: 'member',
  listCourseHistory: 'member',
  getNotificationPrefs: 'member',
  updateNotificationPrefs: 'member',
  listRuns: 'member',
  getRun: 'member',
  listMonthlyUsage: 'member',
  listDoseSettings: 'member',
  updateDoseSettings: 'member',
  listOrders: 'member',
  listCareReminders: 'member',
  updateCareReminder: 'member',

  updateAppliance: 'owner',
  unregisterAppliance: 'owner',
  removeMember: 'owner',
  listInvitations: 'owner',
  createInvitation: 'owner',
  revokeInvitation: 'owner',
  listPurchaseSettings: 'owner',
  updatePurchaseSetting: 'owner',
  deletePurchaseSetting: 'owner',
  createOrder: 'owner',
};

const OPERATIONS = listOperations();
const passwordHash = await hashPassword(SEED_PASSWORD);

const TOKEN_FACTORIES = {
  anonymous: async () => '',
  nonMember: async server => (await createUser(server, { passwordHash })).token,
  shared: async (server, household) =>
    (await addSharedUser(server, household, { passwordHash })).token,
  owner: async (_server, household) => household.token,
};

/** Sends the owner's valid request with the token of `role`. Returns "success" or the error code. */
async function requestOutcome(server, operation, household, role) {
  const token = await TOKEN_FACTORIES[role](server, household);
  const parts = await SAMPLE_REQUESTS[operation.operationId]?.(
    household,
    server.context.pool,
  );
  const { method, path, headers, body } = buildRequest(
    operation,
    { ...household, token },
    parts,
  );
  const options = {
    method,
    agent: false,
    headers: {
      ...headers,
      ...(body && { 'content-type': 'application/json' }),
    },
  };
  const [response] = await once(
    request(server.url + path, options).end(JSON.stringify(body)),
    'response',
  );
  if (response.statusCode >= 300) {
    return (await json(response)).code;
  }
  // The event stream's body never ends.
  response.destroy();
  return 'success';
}

describe('route authorization', () => {
  it('has an entry for exactly the operations of the OpenAPI file', () => {
    const operationIds = OPERATIONS.map(({ operationId }) => operationId);

    expect(Object.keys(ACCESS_BY_OPERATION).sort()).toEqual(
      operationIds.sort(),
    );
  });

  it.each(OPERATIONS)(
    '$operationId admits and refuses the expected roles',
    async operation => {
      const server = await startTestServer({ time: new Date().toISOString() });
      const households = await seedHouseholds(server.context.pool, {
        householdCount: ROLES.length,
        historyLength: 1,
      });
      const refusals = REFUSALS[ACCESS_BY_OPERATION[operation.operationId]];

      for (const [index, role] of ROLES.entries()) {
        expect(
          await requestOutcome(server, operation, households[index], role),
          role,
        ).toBe(refusals[role] ?? 'success');
      }
    },
  );
});
