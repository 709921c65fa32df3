import { expect, it } from 'vitest';
import { createHousehold } from './support/factories.ts';
import { listNotifications } from './support/notifications.ts';
import { startTestServer } from './support/testServer.ts';

async function startCareHousehold({
  time = '2027-01-11T10:00:00Z',
  timeZone = 'UTC',
} = {}) {
  const server = await startTestServer({ time });
  const household = await createHousehold(server, { timeZone });
  const { owner, path } = household;
  return {
    ...household,
    server,
    editFilter: edit =>
      server.request(owner, 'PUT', `${path}/care-reminders/drainFilter`, edit),
    async getReminder(part = 'drainFilter') {
      const { body } = await server.request(
        owner,
        'GET',
        `${path}/care-reminders`,
      );
      return body.find(reminder => reminder.part === part);
    },
    async listNotificationsAt(instant) {
      server.clock.set(instant);
      await server.runPeriodicTasks();
      return listNotifications(server, owner);
    },
  };
}

it('the default intervals are 30 days for the tub and 7 for the drain filter', async () => {
  const { getReminder } = await startCareHousehold();

  expect(await getReminder('tub')).toMatchObject({
    intervalDays: 30,
    nextDueAt: '2027-02-10',
  });
  expect(await getReminder()).toMatchObject({
    intervalDays: 7,
    nextDueAt: '2027-01-18',
  });
});

it.each([
  ['Pacific/Auckland', '2027-01-11T10:59:59Z', '2027-01-11'],
  ['Pacific/Auckland', '2027-01-11T11:00:00Z', '2027-01-12'],
  ['America/Los_Angeles', '2027-01-12T07:59:59Z', '2027-01-11'],
  ['America/Los_Angeles', '2027-01-12T08:00:00Z', '2027-01-12'],
])(
  'a registration in %s at %s starts the interval on %s',
  async (timeZone, time, expectedDate) => {
    const { getReminder } = await startCareHousehold({ time, timeZone });

    expect((await getReminder()).lastCleanedAt).toBe(expectedDate);
  },
);

it.each([
  ['Asia/Tokyo', '2027-01-11T10:00:00Z', '2027-01-18T00:00:00Z'],
  ['America/Los_Angeles', '2027-01-11T10:00:00Z', '2027-01-18T17:00:00Z'],
  ['Europe/London', '2027-03-21T23:30:00Z', '2027-03-28T08:00:00Z'],
  ['America/New_York', '2027-10-31T04:30:00Z', '2027-11-07T14:00:00Z'],
])(
  'in %s, a filter cleaned at %s notifies at %s, which is 09:00 there',
  async (timeZone, time, expectedTime) => {
    const { listNotificationsAt } = await startCareHousehold({
      time,
      timeZone,
    });

    expect(await listNotificationsAt(Date.parse(expectedTime) - 1)).toEqual([]);
    expect(await listNotificationsAt(expectedTime)).toMatchObject([
      { kind: 'careDue' },
    ]);
  },
);

it.each([
  [{ intervalDays: 14 }, true],
  [{ lastCleanedAt: '2027-01-11' }, false],
  [{ lastCleanedAt: '2027-01-11', isCleaningAssumed: true }, true],
])(
  'after a registration and the edit %j, isCleaningAssumed is %s',
  async (edit, expectedValue) => {
    const { editFilter, getReminder } = await startCareHousehold();

    await editFilter(edit);

    expect((await getReminder()).isCleaningAssumed).toBe(expectedValue);
  },
);

it('after downtime, two instances send one late notification that names the due date', async () => {
  const { server, listNotificationsAt } = await startCareHousehold();
  const peer = await server.startPeer();
  server.clock.set('2027-01-21T10:00:00Z');

  await Promise.all([server.runPeriodicTasks(), peer.runPeriodicTasks()]);

  expect(await listNotificationsAt('2027-01-22T10:00:00Z')).toMatchObject([
    { body: expect.stringContaining('It was due on Jan 18.') },
  ]);
});

it('a cleaning schedules the notification of the next due date', async () => {
  const { editFilter, listNotificationsAt } = await startCareHousehold();
  await listNotificationsAt('2027-01-18T10:00:00Z');

  await editFilter({ lastCleanedAt: '2027-01-18' });

  expect(await listNotificationsAt('2027-01-24T10:00:00Z')).toHaveLength(1);
  expect(await listNotificationsAt('2027-01-25T10:00:00Z')).toHaveLength(2);
});

it('undoing a cleaning does not repeat the notification', async () => {
  const { editFilter, listNotificationsAt } = await startCareHousehold();
  await listNotificationsAt('2027-01-18T10:00:00Z');

  await editFilter({ lastCleanedAt: '2027-01-18' });
  await editFilter({ lastCleanedAt: '2027-01-11' });

  expect(await listNotificationsAt('2027-01-18T11:00:00Z')).toHaveLength(1);
});

it('a notification is muted when the care preference is off', async () => {
  const { server, owner, path, listNotificationsAt } =
    await startCareHousehold();

  await server.request(owner, 'PUT', `${path}/notification-prefs`, {
    care: false,
  });

  expect(await listNotificationsAt('2027-01-18T10:00:00Z')).toMatchObject([
    { muted: true },
  ]);
});

it('a change of time zone moves the notification', async () => {
  const { server, owner, path, listNotificationsAt } =
    await startCareHousehold();

  await server.request(owner, 'PATCH', path, { timeZone: 'America/New_York' });

  expect(await listNotificationsAt('2027-01-18T13:59:00Z')).toEqual([]);
  expect(await listNotificationsAt('2027-01-18T14:00:00Z')).toHaveLength(1);
});

it('an earlier edit that arrives last changes only fields without a later edit', async () => {
  const { editFilter, getReminder } = await startCareHousehold();
  await editFilter({ intervalDays: 21, editedAt: '2027-01-11T09:00:00Z' });

  await editFilter({
    intervalDays: 14,
    lastCleanedAt: '2027-01-10',
    editedAt: '2027-01-11T08:00:00Z',
  });

  expect(await getReminder()).toMatchObject({
    intervalDays: 21,
    lastCleanedAt: '2027-01-10',
  });
});

it('an editedAt in the future does not override later edits', async () => {
  const { server, editFilter, getReminder } = await startCareHousehold();
  await editFilter({ intervalDays: 21, editedAt: '2030-01-01T00:00:00Z' });
  server.clock.advance({ minutes: 1 });

  await editFilter({ intervalDays: 14 });

  expect((await getReminder()).intervalDays).toBe(14);
});

it.each([
  [{ intervalDays: 0 }, 'invalidRequest'],
  [{ intervalDays: 91 }, 'invalidRequest'],
  [{ lastCleanedAt: '2026-02-30' }, 'invalidRequest'],
  [{ lastCleanedAt: '2027-01-12' }, 'invalidCareDate'],
  [{ lastCleanedAt: '0000-01-01' }, 'invalidCareDate'],
  [{}, 'invalidRequest'],
])('the edit %j is refused with %s', async (edit, expectedCode) => {
  const { editFilter } = await startCareHousehold();

  expect((await editFilter(edit)).body.code).toBe(expectedCode);
});

it.each([
  ['tub-clean', 'finished', '2027-01-21'],
  ['tub-clean', 'stopped', '2027-01-11'],
  ['standard', 'finished', '2027-01-11'],
])(
  'after a %s run with outcome %s, the tub was last cleaned on %s',
  async (courseId, outcome, expectedDate) => {
    const { server, device, getReminder } = await startCareHousehold({
      timeZone: 'Asia/Tokyo',
    });
    server.clock.set('2027-01-20T14:00:00Z');
    await device.startRun({ courseId });
    server.clock.set('2027-01-22T10:00:00Z');

    await device.endRun({ outcome, endedAt: '2027-01-20T15:00:00.000Z' });

    expect((await getReminder('tub')).lastCleanedAt).toBe(expectedDate);
  },
);
