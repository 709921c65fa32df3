import { beforeEach, describe, expect, it } from 'vitest';
import { createHousehold } from './support/factories.ts';
import { finishRun, listNotifications } from './support/notifications.ts';
import { startTestServer } from './support/testServer.ts';

let server, household, device;

beforeEach(async () => {
  server = await startTestServer();
  household = await createHousehold(server);
  ({ device } = household);
});

/** Advances the clock, runs the periodic tasks and returns the owner's notifications of `kind`. */
async function listAfter(duration, kind, instance = server) {
  server.clock.advance(duration);
  await instance.runPeriodicTasks();
  const notifications = await listNotifications(instance, household.owner);
  return notifications.filter(notification => notification.kind === kind);
}

describe('the unload reminder', () => {
  it('is created once, 30 minutes after the finish', async () => {
    await finishRun(household);

    expect(
      await listAfter({ minutes: 29, seconds: 59 }, 'unloadReminder'),
    ).toHaveLength(0);
    expect(await listAfter({ seconds: 1 }, 'unloadReminder')).toHaveLength(1);
    expect(await listAfter({ hours: 5 }, 'unloadReminder')).toHaveLength(1);
  });

  it('is not created after the door was opened', async () => {
    await finishRun(household);
    await device.report({ state: 'idle', doorClosed: false });

    expect(await listAfter({ minutes: 30 }, 'unloadReminder')).toHaveLength(0);
  });

  it('is not created after a tub cleaning, which has no laundry', async () => {
    await device.startRun({ courseId: 'tub-clean' });
    await device.endRun();

    expect(await listAfter({ minutes: 30 }, 'unloadReminder')).toHaveLength(0);
  });

  it('is dropped when a tub cleaning finishes before it is due', async () => {
    await finishRun(household);
    await device.startRun({ courseId: 'tub-clean' });
    await device.endRun();

    expect(await listAfter({ minutes: 30 }, 'unloadReminder')).toHaveLength(0);
  });

  it('counts from the latest finish when a second run finishes within 30 minutes', async () => {
    await finishRun(household);
    server.clock.advance({ minutes: 20 });
    await finishRun(household);

    expect(await listAfter({ minutes: 10 }, 'unloadReminder')).toHaveLength(0);
    expect(await listAfter({ minutes: 20 }, 'unloadReminder')).toHaveLength(1);
  });

  it('waits for the reports that follow a late finish report', async () => {
    await device.startRun();
    server.clock.advance({ hours: 3 });
    await device.endRun({ endedAt: '2027-01-11T10:45:00Z' });

    expect(await listAfter({ seconds: 1 }, 'unloadReminder')).toHaveLength(0);
    expect(await listAfter({ minutes: 2 }, 'unloadReminder')).toHaveLength(1);
  });

  it('is created once when two instances check at the same time', async () => {
    const peer = await server.startPeer();
    await finishRun(household);
    server.clock.advance({ minutes: 30 });

    await Promise.all([server.runPeriodicTasks(), peer.runPeriodicTasks()]);

    expect(await listAfter({}, 'unloadReminder')).toHaveLength(1);
  });
});

describe('the outage notification', () => {
  it.each(['running', 'paused', 'reserved'])(
    'is created once after 10 minutes offline while %s',
    async state => {
      await device.startRun({ state });
      await device.disconnect();

      expect(await listAfter({ minutes: 9 }, 'offlineDuringRun')).toHaveLength(
        0,
      );
      expect(await listAfter({ minutes: 1 }, 'offlineDuringRun')).toMatchObject(
        [{ occurredAt: '2027-01-11T10:00:00.000Z' }],
      );
      expect(await listAfter({ hours: 5 }, 'offlineDuringRun')).toHaveLength(1);
    },
  );

  it('is not created for an idle appliance', async () => {
    await device.disconnect();

    expect(await listAfter({ hours: 1 }, 'offlineDuringRun')).toHaveLength(0);
  });

  it('is created again for a second outage', async () => {
    await device.startRun();
    await listAfter({ minutes: 10 }, 'offlineDuringRun');
    await device.report();

    expect(await listAfter({ minutes: 10 }, 'offlineDuringRun')).toHaveLength(
      2,
    );
  });

  it('is not repeated after retention has deleted it', async () => {
    await device.startRun();
    await listAfter({ minutes: 10 }, 'offlineDuringRun');
    await listAfter({ days: 50 }, 'offlineDuringRun');
    await listAfter({ days: 50 }, 'offlineDuringRun');

    expect(await listAfter({ minutes: 1 }, 'offlineDuringRun')).toHaveLength(0);
  });

  it('waits 2 minutes after a database outage for the appliance to reconnect', async () => {
    await device.startRun();
    server.clock.advance({ hours: 1 });

    server.context.eventBus.emit('reconnected');

    expect(await listAfter({ minutes: 1 }, 'offlineDuringRun')).toHaveLength(0);
    expect(await listAfter({ minutes: 1 }, 'offlineDuringRun')).toHaveLength(1);
  });

  it('waits 2 minutes after a server start for the appliance to reconnect', async () => {
    await device.startRun();
    await server.close();
    server.clock.advance({ hours: 1 });
    const restartedServer = await server.startPeer();

    expect(
      await listAfter({ minutes: 1 }, 'offlineDuringRun', restartedServer),
    ).toHaveLength(0);
    expect(
      await listAfter({ minutes: 1 }, 'offlineDuringRun', restartedServer),
    ).toHaveLength(1);
  });
});

describe('retention', () => {
  it('deletes a notification after 90 days', async () => {
    await finishRun(household);

    expect(await listAfter({ days: 89 }, 'runFinished')).toHaveLength(1);
    expect(await listAfter({ days: 2 }, 'runFinished')).toHaveLength(0);
  });
});
