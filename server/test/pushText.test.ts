import { beforeEach, describe, expect, it } from 'vitest';
import { describeMovedReservation } from '../src/modules/notifications/texts.ts';
import { createHousehold } from './support/factories.ts';
import {
  createTestNotification,
  deliverPushes,
  registerPushToken,
} from './support/notifications.ts';
import { startTestServer } from './support/testServer.ts';

const APPLIANCE = { nickname: 'Laundry room', timeZone: 'America/New_York' };
const INSTANT = new Date('2027-01-11T04:30:00Z');

let server, household;

beforeEach(async () => {
  server = await startTestServer();
  household = await createHousehold(server, APPLIANCE);
});

async function getPushBody(phoneClock, notification) {
  await registerPushToken(server, household.owner, phoneClock);
  await createTestNotification(server, household, notification);
  const [push] = await deliverPushes(server);
  return push.body;
}

describe('a late push', () => {
  it.each([
    [
      "the appliance's zone and a 24-hour clock",
      { timeZone: 'America/New_York', uses24HourClock: true },
      'Jan 10 at 23:30',
    ],
    [
      'another zone and a 12-hour clock',
      { timeZone: 'Asia/Tokyo', uses24HourClock: false },
      'Jan 11 at 1:30 PM (Tokyo time)',
    ],
    [
      'a zone that the server does not know',
      { timeZone: 'GMT+09:00', uses24HourClock: true },
      'Jan 10 at 23:30 (New York time)',
    ],
    ['no registered clock', {}, 'Jan 10 at 11:30 PM (New York time)'],
  ])(
    'states the time of its event for a phone with %s',
    async (_description, phoneClock, expectedTime) => {
      expect(await getPushBody(phoneClock, { occurredAt: INSTANT })).toBe(
        `Body. This happened on ${expectedTime}.`,
      );
    },
  );

  it('names no zone for a notification without an appliance', async () => {
    const body = await getPushBody(
      { timeZone: 'Asia/Tokyo' },
      {
        applianceId: null,
        recipientIds: [household.owner.id],
        occurredAt: INSTANT,
      },
    );

    expect(body).toBe('Body. This happened on Jan 11 at 1:30 PM.');
  });

  it('states no time for a reminder', async () => {
    expect(
      await getPushBody({}, { kind: 'unloadReminder', occurredAt: INSTANT }),
    ).toBe('Body.');
  });
});

it('uses the clock of the latest registration of a token', async () => {
  await registerPushToken(server, household.owner, {
    token: 'token',
    timeZone: 'Asia/Tokyo',
  });

  const body = await getPushBody(
    { token: 'token', timeZone: 'America/New_York' },
    { occurredAt: INSTANT },
  );

  expect(body).toBe('Body. This happened on Jan 10 at 11:30 PM.');
});

it("states a moved finish in the phone's zone and clock format", async () => {
  const body = await getPushBody(
    { timeZone: 'Europe/London', uses24HourClock: true },
    describeMovedReservation(APPLIANCE, 'Sam', INSTANT),
  );

  expect(body).toContain(
    'Sam moved the finish to Jan 11 at 04:30 (London time).',
  );
});
