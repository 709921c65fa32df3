import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { describe, expect, it } from 'vitest';
import {
  addSharedUser,
  createHousehold,
  createUser,
  sendCommand,
} from './support/factories.ts';
import { startTestServer } from './support/testServer.ts';

const ROLES = ['anonymous', 'nonMember', 'shared', 'owner'];

/** The error code that each role gets. A role that is not listed is admitted. */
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

/** For routes that authorize in their handler, after validation. Others need no valid body. */
const BODY_BUILDERS = {
  registerAppliance: ({ pairingId }) => ({
    pairingId,
    nickname: 'Washer',
    timeZone: 'UTC',
  }),
  createOrder: ({ id }) => ({ applianceId: id, tank: 'detergent' }),
};

const ACCESS_ERROR_CODES = ['unauthenticated', 'notFound', 'ownerOnly'];

const { paths } = JSON.parse(
  readFileSync(new URL('../openapi.json', import.meta.url), 'utf8'),
);
const operations = Object.entries(paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, { operationId }]) => ({
    operationId,
    method,
    path,
  })),
);

/** Creates a record for every path parameter, so that a 404 can only mean a refusal. */
async function createFixture(server) {
  const household = await createHousehold(server);
  const { owner, path, device, applianceId } = household;
  const runId = randomUUID();
  const command = await sendCommand(server, household, 'start', {
    courseId: 'standard',
    options: {},
  });
  await device.report({
    state: 'running',
    runId,
    courseId: 'standard',
    startedAt: server.clock.now(),
  });
  const lastRun = {
    runId,
    courseId: 'standard',
    startedAt: server.clock.now(),
    endedAt: server.clock.now(),
    outcome: 'finished',
  };
  await device.report({ state: 'finished', runId, lastRun });
  return {
    users: {
      anonymous: null,
      nonMember: await createUser(server),
      shared: await addSharedUser(server, household),
      owner,
    },
    parameters: {
      id: applianceId,
      userId: (await addSharedUser(server, household)).id,
      invitationId: (await server.request(owner, 'POST', `${path}/invitations`))
        .body.id,
      pairingId: (await server.request(owner, 'POST', '/pairings')).body.id,
      notificationId: randomUUID(),
      commandId: command.body.id,
      runId,
      tank: 'detergent',
      part: 'tub',
    },
  };
}

/** Returns the code of an access error or a server error, and otherwise "admitted". */
async function requestOutcome(
  server,
  user,
  { operationId, method, path },
  parameters,
) {
  const url =
    server.url + path.replace(/{(\w+)}/g, (_match, name) => parameters[name]);
  const body = BODY_BUILDERS[operationId]?.(parameters);
  const headers = {
    ...(user && { authorization: `Bearer ${user.token}` }),
    ...(body && { 'content-type': 'application/json' }),
  };
  const [response] = await once(
    request(url, { method, headers, agent: false }).end(JSON.stringify(body)),
    'response',
  );
  if (response.statusCode < 400) {
    // The event stream's body never ends.
    response.destroy();
    return 'admitted';
  }
  const { code } = await json(response);
  return ACCESS_ERROR_CODES.includes(code) || code === 'internalError'
    ? code
    : 'admitted';
}

describe('route authorization', () => {
  it('has an entry for exactly the operations of the OpenAPI file', () => {
    expect(Object.keys(ACCESS_BY_OPERATION).sort()).toEqual(
      operations.map(({ operationId }) => operationId).sort(),
    );
  });

  it.each(operations)(
    '$operationId admits and refuses the expected roles',
    async operation => {
      const server = await startTestServer();
      const { users, parameters } = await createFixture(server);
      const refusals = REFUSALS[ACCESS_BY_OPERATION[operation.operationId]];

      // The owner is last, because their request may delete the record.
      for (const role of ROLES) {
        expect(
          await requestOutcome(server, users[role], operation, parameters),
          role,
        ).toBe(refusals[role] ?? 'admitted');
      }
    },
  );
});
