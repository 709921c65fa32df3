import { beforeEach, describe, expect, it } from 'vitest';
import {
  addSharedUser,
  createHousehold,
  sendCommand,
} from './support/factories.ts';
import {
  deliverPushes,
  finishRun,
  listNotifications,
  registerPushToken,
} from './support/notifications.ts';
import { startTestServer } from './support/testServer.ts';

let server, household, owner, device;

beforeEach(async () => {
  server = await startTestServer();
  household = await createHousehold(server);
  ({ owner, device } = household);
});

describe('the end of a run', () => {
  it('notifies each member once, naming the appliance and the course', async () => {
    const member = await addSharedUser(server, household);

    const { runId } = await finishRun(household);
    await device.report();

    for (const user of [owner, member]) {
      expect(await listNotifications(server, user)).toMatchObject([
        {
          kind: 'runFinished',
          applianceId: household.applianceId,
          runId,
          title: 'Laundry room has finished',
          body: 'The Standard course is done. Time to unload.',
        },
      ]);
    }
  });

  it('notifies when running is followed by idle with the outcome finished', async () => {
    await device.startRun();
    await device.endRun({ outcome: 'finished' }, { state: 'idle' });

    expect(await listNotifications(server, owner)).toMatchObject([
      { kind: 'runFinished' },
    ]);
  });

  it('does not notify when the outcome is stopped', async () => {
    await device.startRun();
    await device.endRun({ outcome: 'stopped' }, { state: 'idle' });

    expect(await listNotifications(server, owner)).toEqual([]);
  });

  it('notifies once when the finished report is resent after a reconnect', async () => {
    await registerPushToken(server, owner);
    const finishedReport = await finishRun(household);

    await device.disconnect();
    await device.connect();
    await device.sendReport(finishedReport);
    await device.report();

    expect(await listNotifications(server, owner)).toHaveLength(1);
    expect(await deliverPushes(server)).toHaveLength(1);
  });

  it('notifies once when the finished report is resent after a server restart', async () => {
    await registerPushToken(server, owner);
    const finishedReport = await finishRun(household);

    await server.close();
    const restartedServer = await server.startPeer();
    await device.connect({}, restartedServer);
    await device.sendReport(finishedReport);
    await device.report();

    expect(await listNotifications(restartedServer, owner)).toHaveLength(1);
    expect(await deliverPushes(restartedServer)).toHaveLength(1);
  });

  it('uses a generic name for an unknown course and phase', async () => {
    await device.startRun({ courseId: 'steam-plus', phase: 'steam' });
    await device.endRun();

    expect(await listNotifications(server, owner)).toMatchObject([
      {
        kind: 'runFinished',
        body: 'The wash is done. Time to unload.',
      },
    ]);
  });
});

describe('an error', () => {
  it('notifies once while the appliance stays in it, with the next step', async () => {
    await device.report({ state: 'error', errorCode: 'E02' });
    await device.report();

    expect(await listNotifications(server, owner)).toMatchObject([
      {
        kind: 'applianceError',
        title: 'Laundry room needs attention',
        body: expect.stringContaining('Open the faucet'),
      },
    ]);
  });

  it('notifies once when a run ends in an error whose own report was lost', async () => {
    await device.startRun();

    await device.endRun({ outcome: 'error' }, { state: 'idle' });
    await device.report();

    expect(await listNotifications(server, owner)).toMatchObject([
      { kind: 'applianceError', title: 'Laundry room didn’t finish' },
    ]);
  });

  it('notifies once when the error state is reported before the end of its run', async () => {
    await device.startRun();
    await device.report({ state: 'error', errorCode: 'E02' });

    await device.endRun({ outcome: 'error' }, { state: 'idle' });

    expect(await listNotifications(server, owner)).toHaveLength(1);
  });

  it('notifies again when the appliance enters the same error a second time', async () => {
    await device.report({ state: 'error', errorCode: 'E02' });
    await device.report({ state: 'idle', errorCode: null });
    await device.report({ state: 'error', errorCode: 'E02' });

    expect(await listNotifications(server, owner)).toHaveLength(2);
  });

  it.each(['X99', 'constructor', null])(
    'gives general advice for the unknown code %s',
    async errorCode => {
      await device.report({ state: 'error', errorCode });

      expect(await listNotifications(server, owner)).toMatchObject([
        {
          kind: 'applianceError',
          body: 'It’s showing an error. Read the message on its panel.',
        },
      ]);
    },
  );
});

describe('an event time in the future', () => {
  const FUTURE_TIME = '2037-01-11T10:00:00Z';

  it.each([
    ['the end of a run', () => finishRun(household, { endedAt: FUTURE_TIME })],
    [
      'a lost reservation',
      () => device.report({ lostReservation: { lostAt: FUTURE_TIME } }),
    ],
  ])("counts as the report's time for %s", async (_name, sendReport) => {
    await sendReport();

    expect(await listNotifications(server, owner)).toMatchObject([
      { occurredAt: '2027-01-11T10:00:00.000Z' },
    ]);
  });
});

describe('a reservation', () => {
  async function executeCommand(user, type, payload, changes) {
    const { body: command } = await sendCommand(
      server,
      household,
      type,
      payload,
      { user },
    );
    await device.executeCommand(
      command.id,
      type === 'reserve' ? { commandId: command.id, ...changes } : changes,
    );
  }

  beforeEach(() =>
    executeCommand(
      owner,
      'reserve',
      { courseId: 'standard', options: {}, finishAt: '2027-01-11T18:00:00Z' },
      {
        state: 'reserved',
        courseId: 'standard',
        reservedFinishAt: '2027-01-11T18:00:00Z',
      },
    ),
  );

  it('notifies once, with the cause, when it is lost', async () => {
    const lostReservation = {
      commandId: null,
      reason: 'doorOpened',
      lostAt: '2027-01-11T10:00:00Z',
    };

    await device.report({ state: 'idle', lostReservation });
    await device.report();

    expect(await listNotifications(server, owner)).toMatchObject([
      {
        kind: 'reservationLost',
        body: expect.stringContaining('The door was opened'),
      },
    ]);
  });

  it('notifies only the reserver when another member changes it', async () => {
    const member = await addSharedUser(server, household, {
      displayName: 'Sam',
    });
    const finishAt = '2027-01-11T19:00:00Z';

    await executeCommand(
      member,
      'changeReserve',
      { finishAt },
      { reservedFinishAt: finishAt },
    );

    expect(await listNotifications(server, owner)).toMatchObject([
      {
        kind: 'reservationChanged',
        body: expect.stringContaining(
          'Sam moved the finish to Jan 11 at 7:00 PM (UTC time).',
        ),
        bodyTime: {
          text: 'Jan 11 at 7:00 PM (UTC time)',
          instant: '2027-01-11T19:00:00.000Z',
          timeZone: 'UTC',
        },
      },
    ]);
    expect(await listNotifications(server, member)).toEqual([]);
  });

  it('notifies the reserver when another member cancels it', async () => {
    const member = await addSharedUser(server, household, {
      displayName: 'Sam',
    });

    await executeCommand(member, 'cancelReserve', {}, { state: 'idle' });

    expect(await listNotifications(server, owner)).toMatchObject([
      {
        kind: 'reservationChanged',
        body: expect.stringContaining('Sam canceled your reservation'),
      },
    ]);
  });

  it('notifies nobody when the reserver cancels it', async () => {
    await executeCommand(owner, 'cancelReserve', {}, { state: 'idle' });

    expect(await listNotifications(server, owner)).toEqual([]);
  });
});

describe('a factory reset', () => {
  it('leaves the former owner one notification and none of the earlier ones', async () => {
    await registerPushToken(server, owner);
    await finishRun(household);

    await device.connect({ factoryReset: true });

    expect(await listNotifications(server, owner)).toMatchObject([
      {
        kind: 'factoryReset',
        applianceId: null,
        formerApplianceId: household.applianceId,
        title: 'Laundry room was reset',
      },
    ]);
    expect(await deliverPushes(server)).toMatchObject([
      { kind: 'factoryReset' },
    ]);
  });
});
