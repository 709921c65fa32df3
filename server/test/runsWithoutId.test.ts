import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { createHousehold, getStatus } from './support/factories.ts';
import { finishRun, listNotifications } from './support/notifications.ts';
import { startTestServer } from './support/testServer.ts';

let server, household, device;

async function listFinishNotifications() {
  const notifications = await listNotifications(server, household.owner);
  return notifications.filter(({ kind }) => kind === 'runFinished');
}

beforeEach(async () => {
  server = await startTestServer();
  household = await createHousehold(server);
  device = household.device;
});

it.each([null, 'run-7', '00000000-0000-0000-0000-000000000000'])(
  'notifies once for each run with runId %j',
  async runId => {
    for (let index = 0; index < 2; index += 1) {
      await device.startRun({ runId });
      server.clock.advance({ minutes: 45 });
      await device.endRun();
      await device.report();
      await device.report({ state: 'idle' });
    }

    expect(await listFinishNotifications()).toHaveLength(2);
  },
);

it('links the notification and the status to a stored run', async () => {
  await device.startRun({ runId: null });
  await device.endRun({ energyWh: 310 });
  await device.report();

  const [{ runId }] = await listFinishNotifications();
  const { body: run } = await server.request(
    household.owner,
    'GET',
    `${household.path}/runs/${runId}`,
  );

  expect(run).toMatchObject({ courseId: 'standard', energyWh: 310 });
  expect((await getStatus(server, household)).lastRun.runId).toBe(runId);
});

it('notifies on the finished state alone, after a run with an id', async () => {
  await finishRun(household);
  await device.startRun({ runId: null });

  await device.report({ state: 'finished' });
  await device.report();

  expect(await listFinishNotifications()).toHaveLength(2);
});

it('notifies once when the finished report is resent to another instance', async () => {
  await device.startRun({ runId: null });
  const finishedReport = await device.endRun();

  await device.connect({}, await server.startPeer());
  await device.sendReport(finishedReport);
  await device.report();

  expect(await listFinishNotifications()).toHaveLength(1);
});

it.each([
  ['finished', 1],
  ['stopped', 0],
])(
  'on idle with the outcome %s, sends %i notifications',
  async (outcome, expectedCount) => {
    await device.startRun({ runId: null });

    await device.endRun({ outcome }, { state: 'idle' });
    await device.report();

    expect(await listFinishNotifications()).toHaveLength(expectedCount);
  },
);

it("does not take an earlier run's lastRun for the end of an interrupted run", async () => {
  await device.startRun({ runId: null });
  await device.endRun();
  server.clock.advance({ hours: 1 });
  await device.startRun({ runId: null });

  await device.report({ state: 'off' });

  expect(await listFinishNotifications()).toHaveLength(1);
});

it('does not notify again when the finished state returns after a power cut', async () => {
  await device.startRun({ runId: null });
  await device.endRun();

  await device.report({ state: 'off' });
  await device.report({ state: 'finished' });

  expect(await listFinishNotifications()).toHaveLength(1);
});

it('uses the id that only lastRun carries', async () => {
  const runId = randomUUID();
  await finishRun(household);
  await device.startRun({ runId: null });

  await device.endRun({ runId });
  await device.report({ state: 'idle' });

  const notifications = await listFinishNotifications();
  expect(notifications).toHaveLength(2);
  expect(notifications).toContainEqual(expect.objectContaining({ runId }));
});

it('keeps the id of a run when later reports omit it', async () => {
  const { runId } = await device.startRun();
  await device.report({ runId: null });

  await device.report({ state: 'finished' });

  expect(await listFinishNotifications()).toMatchObject([{ runId }]);
});
