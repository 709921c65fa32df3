import { add } from 'date-fns';
import { beforeEach, describe, expect, it } from 'vitest';
import { createHousehold, getStatus } from './support/factories.ts';
import { listNotifications } from './support/notifications.ts';
import { createTestDevice } from './support/testDevice.ts';
import { startTestServer } from './support/testServer.ts';

let server, household, device;

const listRuns = () => server.database.selectFrom('runs').selectAll().execute();

/** The time on a clock that is `skew`, a date-fns duration, ahead of the server's. */
const getSkewedTime = skew => add(server.clock.now(), skew).toISOString();

function startRun(skew) {
  const time = getSkewedTime(skew);
  return device.startRun({ takenAt: time, startedAt: time, remainingMin: 45 });
}

function endRun(skew) {
  const time = getSkewedTime(skew);
  return device.endRun({ endedAt: time }, { takenAt: time });
}

beforeEach(async () => {
  server = await startTestServer();
  household = await createHousehold(server);
  device = household.device;
});

describe.each([
  ['an hour fast', { hours: 1 }],
  ['an hour slow', { hours: -1 }],
  ['years slow', { years: -7 }],
])('a clock that is %s', (_description, skew) => {
  it('has its countdown counted from the arrival, and no start time', async () => {
    await startRun(skew);

    expect(await getStatus(server, household)).toMatchObject({
      updatedAt: '2027-01-11T10:00:00.000Z',
      estimatedFinishAt: '2027-01-11T10:45:00.000Z',
      startedAt: null,
    });
  });

  it('has its run stored and notified with the time of arrival', async () => {
    await startRun(skew);
    server.clock.advance({ minutes: 45 });

    await endRun(skew);

    expect(await listRuns()).toMatchObject([
      { startedAt: null, endedAt: new Date('2027-01-11T10:45:00Z') },
    ]);
    expect(await listNotifications(server, household.owner)).toMatchObject([
      { kind: 'runFinished', occurredAt: '2027-01-11T10:45:00.000Z' },
    ]);
  });

  it('has a lost reservation notified once, with the time of arrival', async () => {
    const time = getSkewedTime(skew);

    await device.report({ takenAt: time, lostReservation: { lostAt: time } });
    server.clock.advance({ seconds: 20 });
    await device.report({ takenAt: getSkewedTime(skew) });

    expect(await listNotifications(server, household.owner)).toMatchObject([
      { kind: 'reservationLost', occurredAt: '2027-01-11T10:00:00.000Z' },
    ]);
  });

  it('is not trusted in the first report of a registration', async () => {
    const newHousehold = await createHousehold(server, {
      device: await createTestDevice(server, 'SW-DD900', {
        takenAt: getSkewedTime(skew),
      }),
    });

    expect(await getStatus(server, newHousehold)).toMatchObject({
      updatedAt: '2027-01-11T10:00:00.000Z',
    });
  });
});

it('keeps the start of a run whose clock is reset before the end', async () => {
  await device.startRun();
  server.clock.advance({ minutes: 45 });

  await endRun({ years: -7 });

  expect(await listRuns()).toMatchObject([
    {
      startedAt: new Date('2027-01-11T10:00:00Z'),
      endedAt: new Date('2027-01-11T10:45:00Z'),
    },
  ]);
});

it('keeps the start time from a clock that has drifted by seconds', async () => {
  await startRun({ seconds: 5 });

  expect(await getStatus(server, household)).toMatchObject({
    updatedAt: '2027-01-11T10:00:00.000Z',
    startedAt: '2027-01-11T10:00:05.000Z',
  });
});

it('keeps the times of reports that were queued while offline', async () => {
  server.clock.advance({ hours: 5 });

  await startRun({ hours: -4 });
  await endRun({ hours: -3 });

  expect(await listRuns()).toMatchObject([
    {
      startedAt: new Date('2027-01-11T11:00:00Z'),
      endedAt: new Date('2027-01-11T12:00:00Z'),
    },
  ]);
});
