import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { applianceStatusSchema } from '../src/modules/status/schemas.ts';
import { createHousehold, getStatus } from './support/factories.ts';
import { IDLE_REPORT } from './support/testDevice.ts';
import { startTestServer } from './support/testServer.ts';

let server, household, device;

const readStatus = () => getStatus(server, household);

beforeEach(async () => {
  server = await startTestServer();
  household = await createHousehold(server);
  device = household.device;
});

it('shows a run that was started at the panel', async () => {
  await device.startRun({
    courseId: 'towels',
    options: { rinseCount: 3 },
    remainingMin: 60,
  });

  expect(await readStatus()).toMatchObject({
    online: true,
    state: 'running',
    courseId: 'towels',
    options: { rinseCount: 3 },
    phase: 'wash',
    remainingMin: 60,
  });
});

it('raises the version with each report', async () => {
  const { version } = await readStatus();

  await device.report({ doorClosed: false });

  expect((await readStatus()).version).toBeGreaterThan(version);
});

describe('ordering', () => {
  it('drops a report with an older sequence number', async () => {
    await device.sendReport({ sequence: 11, state: 'finished' });

    await device.sendReport({ sequence: 10, state: 'running' });

    expect(await readStatus()).toMatchObject({ state: 'finished' });
  });

  it('drops an older report that arrives at another instance', async () => {
    await device.sendReport({ sequence: 11, state: 'finished' });
    await device.connect({}, await server.startPeer());

    await device.sendReport({ sequence: 10, state: 'running' });

    expect(await readStatus()).toMatchObject({ state: 'finished' });
  });

  it('drops an older report when the stored sequence moved under the connection', async () => {
    await server.database
      .updateTable('applianceStatuses')
      .set({ sequence: 11 })
      .execute();

    await device.sendReport({
      ...IDLE_REPORT,
      sequence: 10,
      doorClosed: false,
    });

    expect(await readStatus()).toMatchObject({ doorClosed: true });
  });

  it('drops a report that was taken under another registration', async () => {
    await device.sendReport({
      sequence: 50,
      registrationId: randomUUID(),
      state: 'finished',
    });

    expect(await readStatus()).toMatchObject({ state: 'idle' });
  });
});

describe('unknown values', () => {
  it('keeps the rest of a report whose phase is unknown', async () => {
    await device.startRun({ phase: 'steam', courseId: 'steam-refresh' });

    expect(await readStatus()).toMatchObject({
      state: 'running',
      phase: null,
      courseId: 'steam-refresh',
      remainingMin: 45,
    });
  });

  it('keeps the known options next to an unknown one', async () => {
    await device.startRun({
      options: { rinseCount: 2, waterLevel: 'extra', steam: true },
    });

    expect((await readStatus()).options).toEqual({ rinseCount: 2 });
  });

  it.each([-1, 65_535, 1.5, '12'])(
    'treats remainingMin %j as unknown',
    async remainingMin => {
      await device.startRun({ remainingMin });

      expect(await readStatus()).toMatchObject({
        state: 'running',
        remainingMin: null,
        estimatedFinishAt: null,
      });
    },
  );

  it('reads a missing field as unknown and not as its previous value', async () => {
    await device.sendReport({ sequence: 10, state: 'idle' });

    expect(await readStatus()).toMatchObject({
      doorClosed: null,
      tankLevels: { detergent: null },
    });
  });

  it.each(['1970-01-01T00:00:00Z', '2028-01-01T00:00:00Z', 'noon'])(
    'uses the time of receipt for takenAt %s',
    async takenAt => {
      await device.report({ takenAt });

      expect(await readStatus()).toMatchObject({
        updatedAt: '2027-01-11T10:00:00.000Z',
      });
    },
  );
});

describe('finish time', () => {
  it('has no countdown in state off', async () => {
    await device.report({ state: 'off', remainingMin: 3 });

    expect(await readStatus()).toMatchObject({
      remainingMin: null,
      estimatedFinishAt: null,
    });
  });

  it("counts from the report's time and not from its arrival", async () => {
    server.clock.advance({ minutes: 20 });

    await device.startRun({
      takenAt: '2027-01-11T10:10:00Z',
      remainingMin: 45,
    });

    expect(await readStatus()).toMatchObject({
      estimatedFinishAt: '2027-01-11T10:55:00.000Z',
    });
  });

  it('stays constant while whole minutes are reported every 20 s', async () => {
    await device.startRun({ remainingMin: 45 });
    const finishTimes = new Set();

    for (let elapsedSeconds = 20; elapsedSeconds <= 300; elapsedSeconds += 20) {
      server.clock.advance({ seconds: 20 });
      await device.report({
        remainingMin: Math.ceil(45 - elapsedSeconds / 60),
      });
      finishTimes.add((await readStatus()).estimatedFinishAt);
    }

    expect([...finishTimes]).toEqual(['2027-01-11T10:45:00.000Z']);
  });

  it('moves when it shifts by more than 90 s', async () => {
    await device.startRun({ remainingMin: 45 });

    await device.report({ remainingMin: 47 });

    expect(await readStatus()).toMatchObject({
      estimatedFinishAt: '2027-01-11T10:47:00.000Z',
    });
  });

  it('keeps the countdown but no finish time while paused', async () => {
    await device.startRun({ state: 'paused' });

    expect(await readStatus()).toMatchObject({
      remainingMin: 45,
      estimatedFinishAt: null,
    });
  });

  it('stays running when the countdown reaches zero', async () => {
    await device.startRun({ remainingMin: 0 });

    expect(await readStatus()).toMatchObject({
      state: 'running',
      lastRun: null,
    });
  });
});

it('matches the response schema, which the route does not enforce', async () => {
  await device.startRun();

  const status = await readStatus();

  expect(applianceStatusSchema.parse(status)).toEqual(status);
});
