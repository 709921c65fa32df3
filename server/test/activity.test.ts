import { beforeEach, describe, expect, it } from 'vitest';
import {
  addSharedUser,
  createHousehold,
  sendCommand,
} from './support/factories.ts';
import { finishRun } from './support/notifications.ts';
import { startTestServer } from './support/testServer.ts';

let server, household;

beforeEach(async () => {
  server = await startTestServer({ time: '2027-04-15T10:00:00.000Z' });
  household = await createHousehold(server);
});

async function getResource(resourcePath, { owner, path } = household) {
  const { body } = await server.request(
    owner,
    'GET',
    `${path}/${resourcePath}`,
  );
  return body;
}

async function finishRemoteRun(user) {
  const { device } = household;
  const { body: command } = await sendCommand(
    server,
    household,
    'start',
    { courseId: 'standard', options: {} },
    { user },
  );
  await device.executeCommand(command.id);
  const { runId } = await device.startRun({ commandId: command.id });
  server.clock.advance({ seconds: 45 });
  await device.endRun({ energyWh: 620, waterLiters: 54 });
  return runId;
}

describe('runs', () => {
  it('returns a run with its starter, times, options and consumption', async () => {
    const member = await addSharedUser(server, household, {
      displayName: 'Sam',
    });

    const runId = await finishRemoteRun(member);

    expect(await getResource(`runs/${runId}`)).toEqual({
      id: runId,
      applianceId: household.applianceId,
      courseId: 'standard',
      options: { rinseCount: 2 },
      isRemote: true,
      startedBy: { userId: member.id, displayName: 'Sam' },
      startedAt: '2027-04-15T10:00:00.000Z',
      endedAt: '2027-04-15T10:00:45.000Z',
      outcome: 'finished',
      energyWh: 620,
      waterLiters: 54,
    });
  });

  it('does not name a starter who is no longer a member', async () => {
    const member = await addSharedUser(server, household);
    const runId = await finishRemoteRun(member);

    await server.request(
      household.owner,
      'DELETE',
      `${household.path}/members/${member.id}`,
    );

    expect(await getResource(`runs/${runId}`)).toMatchObject({
      isRemote: true,
      startedBy: null,
    });
  });

  it('omits the run in progress', async () => {
    await household.device.startRun();

    expect(await getResource('runs')).toEqual({ items: [], nextCursor: null });
  });

  it('pages by cursor, latest first', async () => {
    const endTimes = [
      '2027-04-01T10:00:00.000Z',
      '2027-04-02T10:00:00.000Z',
      '2027-04-03T10:00:00.000Z',
    ];
    for (const endedAt of endTimes) {
      await finishRun(household, { endedAt });
    }

    const firstPage = await getResource('runs?limit=2');
    const secondPage = await getResource(
      `runs?limit=2&cursor=${firstPage.nextCursor}`,
    );

    expect(firstPage.items).toMatchObject([
      { endedAt: endTimes[2] },
      { endedAt: endTimes[1] },
    ]);
    expect(secondPage).toMatchObject({
      items: [{ endedAt: endTimes[0] }],
      nextCursor: null,
    });
  });

  it("answers notFound for another appliance's run", async () => {
    const { runId } = await finishRun(await createHousehold(server));

    expect(await getResource(`runs/${runId}`)).toMatchObject({
      code: 'notFound',
    });
  });
});

describe('monthly usage', () => {
  it('lists six months with zeros, omitting an older run', async () => {
    await finishRun(household, {
      endedAt: '2026-10-31T23:59:59Z',
      energyWh: 500,
    });

    const expectedMonths = [
      '2026-11',
      '2026-12',
      '2027-01',
      '2027-02',
      '2027-03',
      '2027-04',
    ];
    expect(await getResource('usage')).toEqual(
      expectedMonths.map(month => ({
        month,
        loadCount: 0,
        energyWh: 0,
        waterLiters: 0,
      })),
    );
  });

  it('counts finished runs as loads and sums the consumption of every run', async () => {
    await finishRun(household, { energyWh: 500, waterLiters: 50 });
    await finishRun(household, { energyWh: null, waterLiters: null });
    await finishRun(household, {
      outcome: 'stopped',
      energyWh: 100,
      waterLiters: 20,
    });

    expect((await getResource('usage')).at(-1)).toEqual({
      month: '2027-04',
      loadCount: 2,
      energyWh: 600,
      waterLiters: 70,
    });
  });

  it.each([
    ['Asia/Tokyo', '2027-03-31T14:59:59Z', '2027-03-31T15:00:00Z'],
    ['America/Los_Angeles', '2027-04-01T06:59:59Z', '2027-04-01T07:00:00Z'],
    ['Europe/London', '2027-03-31T22:59:59Z', '2027-03-31T23:00:00Z'],
  ])(
    'starts April at midnight in %s',
    async (timeZone, lastInstantOfMarch, firstInstantOfApril) => {
      const zonedHousehold = await createHousehold(server, { timeZone });
      await finishRun(zonedHousehold, {
        endedAt: lastInstantOfMarch,
        waterLiters: 3,
      });
      await finishRun(zonedHousehold, {
        endedAt: firstInstantOfApril,
        waterLiters: 4,
      });

      expect(
        (await getResource('usage', zonedHousehold)).slice(-2),
      ).toMatchObject([
        { month: '2027-03', waterLiters: 3 },
        { month: '2027-04', waterLiters: 4 },
      ]);
    },
  );
});
