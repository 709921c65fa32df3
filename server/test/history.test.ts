import { beforeEach, expect, it } from 'vitest';
import {
  addSharedUser,
  createHousehold,
  sendCommand,
} from './support/factories.ts';
import { startTestServer } from './support/testServer.ts';

let server, household, device;

async function listHistory(user = household.owner) {
  const { body } = await server.request(
    user,
    'GET',
    `${household.path}/history`,
  );
  return body;
}

async function runCourse(courseId, options = {}) {
  const { body } = await sendCommand(server, household, 'start', {
    courseId,
    options,
  });
  await device.startRun({
    courseId,
    commandId: body.id,
    lastCommandId: body.id,
  });
  server.clock.advance({ minutes: 1 });
  await device.endRun({}, { state: 'idle' });
}

beforeEach(async () => {
  server = await startTestServer();
  household = await createHousehold(server);
  device = household.device;
});

it('orders by count, then by the latest use', async () => {
  for (const courseId of ['standard', 'standard', 'quick', 'towels']) {
    await runCourse(courseId);
  }

  expect(await listHistory()).toMatchObject([
    { courseId: 'standard', count: 2 },
    { courseId: 'towels', count: 1 },
    { courseId: 'quick', count: 1 },
  ]);
});

it('keeps the options last used', async () => {
  await runCourse('standard', { spinMinutes: 3 });
  await runCourse('standard', { spinMinutes: 12 });

  expect(await listHistory()).toMatchObject([
    { lastOptions: { spinMinutes: 12 } },
  ]);
});

it('is separate for each user', async () => {
  await runCourse('standard');

  expect(await listHistory(await addSharedUser(server, household))).toEqual([]);
});

it('counts a reservation once, although it later starts', async () => {
  const finishAt = '2027-01-11T18:00:00.000Z';
  const { body } = await sendCommand(server, household, 'reserve', {
    courseId: 'standard',
    finishAt,
  });
  await device.executeCommand(body.id, {
    state: 'reserved',
    commandId: body.id,
  });

  await device.startRun({ commandId: body.id });

  expect(await listHistory()).toMatchObject([
    { count: 1, lastFinishAt: finishAt },
  ]);
});

it('counts a start that timed out but ran', async () => {
  const { body } = await sendCommand(server, household, 'start', {
    courseId: 'standard',
  });
  server.clock.advance({ seconds: 31 });
  await server.runPeriodicTasks();

  await device.startRun({ commandId: body.id });

  expect(await listHistory()).toMatchObject([{ count: 1 }]);
});

it('does not count a rejected start', async () => {
  const { body } = await sendCommand(server, household, 'start', {
    courseId: 'standard',
  });

  device.sendResult(body.id, { status: 'rejected', reason: 'remoteNotReady' });
  await device.report();

  expect(await listHistory()).toEqual([]);
});

it('stores the report of a start whose sender has left the household', async () => {
  const user = await addSharedUser(server, household);
  const { body } = await sendCommand(
    server,
    household,
    'start',
    { courseId: 'standard' },
    { user },
  );
  await server.request(user, 'DELETE', `${household.path}/members/${user.id}`);

  await device.startRun({ commandId: body.id });

  expect(
    await server.database.selectFrom('courseHistory').selectAll().execute(),
  ).toEqual([]);
});

it('returns at most 20 courses', async () => {
  const entry = {
    applianceId: household.applianceId,
    userId: household.owner.id,
    count: 1,
    lastOptions: {},
    lastUsedAt: new Date(),
  };
  const entries = Array.from({ length: 21 }, (_, index) => ({
    ...entry,
    courseId: `course-${index}`,
  }));
  await server.database.insertInto('courseHistory').values(entries).execute();

  expect(await listHistory()).toHaveLength(20);
});
