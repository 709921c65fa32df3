import { beforeEach, describe, expect, it } from 'vitest';
import { CREDENTIALS, signUpUser } from './support/accounts.ts';
import { addSharedUser, createHousehold } from './support/factories.ts';
import { holdLocks, waitForBlockedQuery } from './support/locks.ts';
import {
  deliverPushes,
  finishRun,
  listNotifications,
  registerPushToken,
} from './support/notifications.ts';
import { startTestServer } from './support/testServer.ts';

let server, household, owner, sharedUser;

beforeEach(async () => {
  server = await startTestServer();
  owner = await signUpUser(server);
  household = await createHousehold(server, { owner });
  sharedUser = await addSharedUser(server, household);
});

const removeSharedUser = (requester = owner) =>
  server.request(
    requester,
    'DELETE',
    `${household.path}/members/${sharedUser.id}`,
  );
const unregisterAppliance = () =>
  server.request(owner, 'DELETE', household.path);
const deleteOwnerAccount = () =>
  server.request(owner, 'POST', '/account/deletion', {
    password: CREDENTIALS.password,
  });
const resetDevice = () => household.device.connect({ factoryReset: true });

describe.each([
  ['removal by the owner', removeSharedUser, 'The owner removed you'],
  ['unregistration', unregisterAppliance, 'The owner unregistered it'],
  [
    "the owner's account deletion",
    deleteOwnerAccount,
    'The owner unregistered it',
  ],
  ['a factory reset', resetDevice, 'Someone did a factory reset'],
])('%s', (_description, endAccess, expectedCause) => {
  it('leaves the shared user one notification that states the cause', async () => {
    await finishRun(household);

    await endAccess();

    expect(await listNotifications(server, sharedUser)).toMatchObject([
      {
        kind: 'accessLost',
        applianceId: null,
        formerApplianceId: household.applianceId,
        title: 'Laundry room is no longer shared with you',
        body: expect.stringContaining(expectedCause),
      },
    ]);
  });

  it('sends the shared user one push', async () => {
    const token = await registerPushToken(server, sharedUser);

    await endAccess();

    expect(await deliverPushes(server)).toMatchObject([
      { token, kind: 'accessLost', applianceId: null },
    ]);
  });
});

it('notifies nobody when a shared user leaves', async () => {
  expect((await removeSharedUser(sharedUser)).status).toBe(204);

  expect(await listNotifications(server, sharedUser)).toEqual([]);
  expect(await listNotifications(server, owner)).toEqual([]);
});

it('does not notify the remaining members of a removal', async () => {
  const otherUser = await addSharedUser(server, household);

  expect((await removeSharedUser()).status).toBe(204);

  expect(await listNotifications(server, otherUser)).toEqual([]);
  expect(await listNotifications(server, owner)).toEqual([]);
});

it('does not notify the owner who unregisters the appliance', async () => {
  expect((await unregisterAppliance()).status).toBe(204);

  expect(await listNotifications(server, owner)).toEqual([]);
});

it('unregisters the appliance while a shared user deletes their account', async () => {
  const deletion = await holdLocks(
    server,
    `delete from users where id = '${sharedUser.id}'`,
  );
  const unregistration = unregisterAppliance();
  await waitForBlockedQuery(server);

  await deletion.commit();

  expect((await unregistration).status).toBe(204);
});

it('leaves the members unlocked while unregistration waits for a report', async () => {
  const report = await holdLocks(
    server,
    'select from appliances for key share',
  );
  const unregistration = unregisterAppliance();
  await waitForBlockedQuery(server);

  await report.execute('select from appliance_members for key share nowait');
  await report.commit();

  expect((await unregistration).status).toBe(204);
});

it('marks the notification as read when the user joins again', async () => {
  await removeSharedUser();
  const { body } = await server.request(
    owner,
    'POST',
    `${household.path}/invitations`,
  );

  await server.request(sharedUser, 'POST', '/invitations/accept', {
    code: body.code,
  });

  expect(await listNotifications(server, sharedUser)).toMatchObject([
    { kind: 'accessLost', readAt: expect.any(String) },
  ]);
});
