import { beforeEach, describe, expect, it } from 'vitest';
import {
  addSharedUser,
  createHousehold,
  getStatus,
  sendCommand,
} from './support/factories.ts';
import { startTestServer } from './support/testServer.ts';

let server, household;

/** The `towels` course takes 60 minutes. */
const reserve = (finishAt, options = {}) =>
  sendCommand(
    server,
    household,
    'reserve',
    { courseId: 'towels', finishAt },
    options,
  );

async function estimateRun(body, { owner, path } = household) {
  const response = await server.request(
    owner,
    'POST',
    `${path}/run-estimate`,
    body,
  );
  return response.body;
}

async function holdReservation(options = {}) {
  const { body } = await reserve('2027-01-11T18:00:00Z', options);
  const { courseId, startAt, finishAt } = body.payload;
  await household.device.executeCommand(body.id, {
    state: 'reserved',
    commandId: body.id,
    courseId,
    options: body.payload.options,
    reservedStartAt: startAt,
    reservedFinishAt: finishAt,
  });
}

beforeEach(async () => {
  server = await startTestServer({ time: '2027-01-11T10:00:00Z' });
  household = await createHousehold(server);
});

describe('run estimate', () => {
  it("returns the window on the server's clock", async () => {
    server.clock.advance({ minutes: 1 });

    expect(await estimateRun({ courseId: 'towels' })).toMatchObject({
      durationMinutes: 60,
      serverTime: '2027-01-11T10:01:00.000Z',
      reservationWindow: {
        earliestFinishAt: '2027-01-11T11:15:00.000Z',
        latestFinishAt: '2027-01-12T10:00:00.000Z',
      },
    });
  });

  it('follows the chosen options', async () => {
    const shortRun = await estimateRun({
      courseId: 'standard',
      options: { spinMinutes: 3 },
    });
    const longRun = await estimateRun({
      courseId: 'standard',
      options: { spinMinutes: 12 },
    });

    expect(longRun.durationMinutes - shortRun.durationMinutes).toBe(9);
  });

  it("uses the model's maxReserveHours", async () => {
    const estimate = await estimateRun(
      { courseId: 'towels' },
      await createHousehold(server, { modelCode: 'SW-D500' }),
    );

    expect(estimate.reservationWindow.latestFinishAt).toBe(
      '2027-01-11T22:00:00.000Z',
    );
  });

  it('has no window for a course that is not reservable', async () => {
    expect(await estimateRun({ courseId: 'tub-clean' })).toMatchObject({
      reservationWindow: null,
    });
  });
});

describe('reserve', () => {
  it('starts one duration before the finish', async () => {
    const { body } = await reserve('2027-01-11T18:00:00Z');

    expect(body.payload).toMatchObject({
      startAt: '2027-01-11T17:00:00.000Z',
      finishAt: '2027-01-11T18:00:00.000Z',
    });
  });

  it('rounds the finish before validating it', async () => {
    const { body } = await reserve('2027-01-11T10:53:00Z');

    expect(body.payload.finishAt).toBe('2027-01-11T11:00:00.000Z');
  });

  it.each([
    ['2027-01-11T10:30:00Z', 'finishTooEarly'],
    ['2027-01-12T10:15:00Z', 'finishTooLate'],
  ])('refuses finishAt %s with %s', async (finishAt, expectedCode) => {
    expect((await reserve(finishAt)).body.code).toBe(expectedCode);
  });

  it('refuses a course that is not reservable', async () => {
    const { body } = await sendCommand(server, household, 'reserve', {
      courseId: 'tub-clean',
      finishAt: '2027-01-11T18:00:00Z',
    });

    expect(body.code).toBe('courseNotReservable');
  });

  it('keeps the instant across a daylight saving transition', async () => {
    server.clock.set('2027-03-27T22:00:00Z');
    await household.device.report();

    const { body } = await reserve('2027-03-28T07:00:00+01:00');

    expect(body.payload).toMatchObject({
      startAt: '2027-03-28T05:00:00.000Z',
      finishAt: '2027-03-28T06:00:00.000Z',
    });
  });

  it('shows who reserved', async () => {
    const user = await addSharedUser(server, household, {
      displayName: 'Flatmate',
    });

    await holdReservation({ user });

    expect(await getStatus(server, household)).toMatchObject({
      reservedFinishAt: '2027-01-11T18:00:00.000Z',
      reservedBy: {
        userId: user.id,
        displayName: 'Flatmate',
        reservedAt: '2027-01-11T10:00:00.000Z',
      },
    });
  });

  it('does not attribute a later panel reservation to the earlier user', async () => {
    await holdReservation();
    await household.device.report({ state: 'idle', commandId: null });

    await household.device.report({ state: 'reserved' });

    expect(await getStatus(server, household)).toMatchObject({
      reservedBy: null,
    });
  });
});

describe('changeReserve', () => {
  beforeEach(() => holdReservation());

  it("moves the start by the reserved course's duration", async () => {
    const { body } = await sendCommand(server, household, 'changeReserve', {
      finishAt: '2027-01-11T19:00:00Z',
    });

    expect(body.payload).toEqual({
      startAt: '2027-01-11T18:00:00.000Z',
      finishAt: '2027-01-11T19:00:00.000Z',
    });
  });

  it('refuses a finish before the window', async () => {
    const { body } = await sendCommand(server, household, 'changeReserve', {
      finishAt: '2027-01-11T10:30:00Z',
    });

    expect(body.code).toBe('finishTooEarly');
  });
});
