import { sql } from 'kysely';
import { beforeEach, describe, expect, it } from 'vitest';
import { MAX_APPLIANCES_PER_USER } from '../src/modules/appliances/service.ts';
import {
  addSharedUser,
  createHousehold,
  createUser,
  pairDevice,
  sendCommand,
} from './support/factories.ts';
import { createTestDevice } from './support/testDevice.ts';
import { startTestServer } from './support/testServer.ts';

let server, household;

const updateAppliance = changes =>
  server.request(household.owner, 'PATCH', household.path, changes);

beforeEach(async () => {
  server = await startTestServer();
  household = await createHousehold(server);
});

describe('listing', () => {
  it("includes a shared appliance with the user's role", async () => {
    const { body } = await server.request(
      await addSharedUser(server, household),
      'GET',
      '/appliances',
    );

    expect(body).toMatchObject([
      { id: household.applianceId, role: 'shared', online: true },
    ]);
  });

  it("excludes other households' appliances", async () => {
    const { body } = await server.request(
      await createUser(server),
      'GET',
      '/appliances',
    );

    expect(body).toEqual([]);
  });

  it('shows the firmware of the latest hello', async () => {
    await household.device.connect({ firmware: '2.1.0' });

    const { body } = await server.request(
      household.owner,
      'GET',
      '/appliances',
    );

    expect(body[0].firmware).toBe('2.1.0');
  });
});

describe('updating', () => {
  it.each([
    ['  Laundry \r\n room\u3000', 'Laundry room'],
    ['Cafe\u0301', 'Café'],
    ['👨‍👩‍👧‍👦'.repeat(20), '👨‍👩‍👧‍👦'.repeat(20)],
    [`'; drop table users`, `'; drop table users`],
  ])('stores the nickname %j as %j', async (nickname, expectedNickname) => {
    expect((await updateAppliance({ nickname })).body.nickname).toBe(
      expectedNickname,
    );
  });

  it.each(['', '   ', '\u200b', 'x'.repeat(21), 'a\u0000b', '\ud800'])(
    'refuses the nickname %j',
    async nickname => {
      expect((await updateAppliance({ nickname })).body.code).toBe(
        'invalidRequest',
      );
    },
  );

  it('changes the time zone', async () => {
    expect(
      (await updateAppliance({ timeZone: 'Asia/Kathmandu' })).body.timeZone,
    ).toBe('Asia/Kathmandu');
  });

  it.each(['Mars/Olympus', '+09:00', ''])(
    'refuses the time zone %j',
    async timeZone => {
      expect((await updateAppliance({ timeZone })).body.code).toBe(
        'invalidRequest',
      );
    },
  );
});

describe('unregistering', () => {
  async function listTablesWithApplianceRows() {
    const { rows: tables } = await sql`
      select table_name from information_schema.columns
      where table_schema = 'public' and column_name = 'appliance_id'`.execute(
      server.database,
    );
    const tableNames = [];
    for (const { tableName } of tables) {
      const rows = await server.database
        .selectFrom(tableName)
        .select('applianceId')
        .where('applianceId', '=', household.applianceId)
        .execute();
      tableNames.push(...rows.map(() => tableName));
    }
    return tableNames;
  }

  it("deletes all of the household's rows", async () => {
    await addSharedUser(server, household);
    const { body: command } = await sendCommand(server, household, 'start', {
      courseId: 'standard',
    });
    await household.device.startRun({ commandId: command.id });
    await household.device.endRun();

    await server.request(household.owner, 'DELETE', household.path);

    expect(await listTablesWithApplianceRows()).toEqual([]);
  });

  it('makes the device reconnect without a registration', async () => {
    await server.request(household.owner, 'DELETE', household.path);
    await household.device.connection.closeCode;

    expect(await household.device.connect()).toMatchObject({
      registrationId: null,
    });
  });

  it('lets another user register the device', async () => {
    await server.request(household.owner, 'DELETE', household.path);

    const next = await createHousehold(server, { device: household.device });

    expect(next.applianceId).not.toBe(household.applianceId);
  });
});

it(`refuses more than ${MAX_APPLIANCES_PER_USER} appliances per user`, async () => {
  const { owner } = household;
  for (let count = 1; count < MAX_APPLIANCES_PER_USER; count += 1) {
    await createHousehold(server, { owner });
  }
  const pairing = await pairDevice(
    server,
    owner,
    await createTestDevice(server),
  );

  const response = await server.request(owner, 'POST', '/appliances', {
    pairingId: pairing.id,
    nickname: 'Washer',
    timeZone: 'UTC',
  });

  expect(response.body.code).toBe('applianceLimitReached');
});

it('authorizes each of many simultaneous requests by its own token', async () => {
  const users = [
    { token: 'unknown' },
    household.owner,
    await createUser(server),
    await addSharedUser(server, household),
  ];

  const responses = await Promise.all(
    users.map(user =>
      server.request(user, 'GET', `${household.path}/invitations`),
    ),
  );

  expect(responses.map(({ status }) => status)).toEqual([401, 200, 404, 403]);
});
