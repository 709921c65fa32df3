import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import { describe, expect, it } from 'vitest';
import {
  createSampleHousehold,
  createSampleRequest,
  formatRequestUrl,
  OPERATIONS,
} from './support/sampleRequests.ts';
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

/** Resolves with "success" or the error code. Uses a socket, because the event stream never ends. */
async function requestOutcome(server, operation, role) {
  const household = await createSampleHousehold(server);
  const sample = await createSampleRequest(server, household, operation);
  const user = household.users[role];
  const request = createRequest(
    server.url + formatRequestUrl(operation, sample),
    {
      method: operation.method,
      agent: false,
      headers: {
        ...sample.headers,
        ...(user && { authorization: `Bearer ${user.token}` }),
        ...(sample.body && { 'content-type': 'application/json' }),
      },
    },
  );
  const [response] = await once(
    request.end(JSON.stringify(sample.body)),
    'response',
  );
  if (response.statusCode >= 300) {
    return (await json(response)).code;
  }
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
      const server = await startTestServer();
      const refusals = REFUSALS[ACCESS_BY_OPERATION[operation.operationId]];

      for (const role of ROLES) {
        expect(await requestOutcome(server, operation, role), role).toBe(
          refusals[role] ?? 'success',
        );
      }
    },
  );
});
