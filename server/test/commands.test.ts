import { beforeEach, describe, expect, it, vi } from 'vitest';
import { openEventStream } from './support/eventStream.ts';
import {
  addSharedUser,
  createHousehold,
  getStatus,
  sendCommand,
} from './support/factories.ts';
import { startTestServer } from './support/testServer.ts';

let server, household, device;

const sendStart = (options = {}) =>
  sendCommand(server, household, 'start', { courseId: 'standard' }, options);

async function getCommand(commandId) {
  const { body } = await server.request(
    household.owner,
    'GET',
    `${household.path}/commands/${commandId}`,
  );
  return body;
}

beforeEach(async () => {
  server = await startTestServer();
  household = await createHousehold(server);
  device = household.device;
});

describe('delivery', () => {
  it('creates a pending command that expires in 30 s', async () => {
    const response = await sendStart();

    expect(response.status).toBe(202);
    expect(response.body).toMatchObject({
      status: 'pending',
      expiresAt: '2027-01-11T10:00:30.000Z',
    });
  });

  it('sends the requested course with complete options, whatever the panel shows', async () => {
    await device.report({ courseId: 'standard', options: { spinMinutes: 12 } });

    const { body } = await sendCommand(server, household, 'start', {
      courseId: 'delicates',
      options: { spinMinutes: 1 },
    });

    const { payload } = await device.waitForCommand(body.id);
    expect(payload).toMatchObject({
      courseId: 'delicates',
      options: { spinMinutes: 1, rinseCount: expect.any(Number) },
    });
  });

  it('relays a command and its result between two instances', async () => {
    await device.connect({}, await server.startPeer());
    const stream = await openEventStream(server, household.owner);

    const { body } = await sendStart();
    await device.waitForCommand(body.id);
    device.sendResult(body.id);

    await stream.waitForEvent({
      type: 'command',
      command: { id: body.id, status: 'accepted' },
    });
  });

  it('redelivers a pending command after a reconnect', async () => {
    const { body } = await sendStart();

    await device.connect();

    expect(await device.waitForCommand(body.id)).toMatchObject({
      commandType: 'start',
    });
  });

  it('relays a stored command although its instance publishes nothing after the commit', async () => {
    vi.spyOn(server.context.eventBus, 'publish').mockImplementation(() => {});

    const { body } = await sendStart();

    expect(await device.waitForCommand(body.id)).toMatchObject({
      commandType: 'start',
    });
  });

  it('stores the reason of a rejection', async () => {
    const { body } = await sendStart();

    device.sendResult(body.id, {
      status: 'rejected',
      reason: 'remoteNotReady',
    });

    await expect
      .poll(() => getCommand(body.id))
      .toMatchObject({ status: 'rejected', reason: 'remoteNotReady' });
  });

  it('stores an unrecognized rejection reason as unknown', async () => {
    const { body } = await sendStart();

    device.sendResult(body.id, { status: 'rejected', reason: 'childLock' });

    await expect
      .poll(() => getCommand(body.id))
      .toMatchObject({ status: 'rejected', reason: 'unknown' });
  });

  it('accepts a command whose result was lost when a report names it', async () => {
    const { body } = await sendStart();

    await device.startRun({ commandId: body.id, lastCommandId: body.id });

    expect(await getCommand(body.id)).toMatchObject({ status: 'accepted' });
  });

  it("ignores a result from another appliance's device", async () => {
    const other = await createHousehold(server);
    const { body } = await sendStart();

    other.device.sendResult(body.id);
    await other.device.report({ lastCommandId: body.id });

    expect(await getCommand(body.id)).toMatchObject({ status: 'pending' });
  });
});

describe('concurrency', () => {
  it('keeps one of 20 simultaneous commands and answers the rest with 409', async () => {
    const responses = await Promise.all(
      Array.from({ length: 20 }, () => sendStart()),
    );

    const outcomes = responses
      .map(({ status, body }) => `${status} ${body.code ?? body.status}`)
      .sort();
    expect(outcomes).toEqual([
      '202 pending',
      ...Array(19).fill('409 commandPending'),
    ]);
  });

  it('returns one command for simultaneous requests with the same Idempotency-Key', async () => {
    const responses = await Promise.all(
      Array.from({ length: 5 }, () => sendStart({ idempotencyKey: 'key' })),
    );

    expect(responses.map(({ body }) => body.id)).toEqual(
      Array(5).fill(responses[0].body.id),
    );
  });

  it('returns the first command for a repeated Idempotency-Key after the run started', async () => {
    const { body } = await sendStart({ idempotencyKey: 'key' });
    await device.executeCommand(body.id, { state: 'running' });

    const repeat = await sendStart({ idempotencyKey: 'key' });

    expect(repeat.body).toMatchObject({ id: body.id, status: 'accepted' });
  });

  it('refuses an Idempotency-Key that was used with another body', async () => {
    await sendStart({ idempotencyKey: 'key' });

    const response = await sendCommand(
      server,
      household,
      'start',
      { courseId: 'quick' },
      { idempotencyKey: 'key' },
    );

    expect(response.body.code).toBe('idempotencyKeyReused');
  });

  it("does not return another member's command for the same Idempotency-Key", async () => {
    await sendStart({ idempotencyKey: 'key' });

    const response = await sendStart({
      idempotencyKey: 'key',
      user: await addSharedUser(server, household),
    });

    expect(response.body.code).toBe('commandPending');
  });
});

describe('timeout', () => {
  it('reads as timedOut after 30 s without any periodic task', async () => {
    const { body } = await sendStart();

    server.clock.advance({ seconds: 30 });

    expect(await getCommand(body.id)).toMatchObject({ status: 'timedOut' });
  });

  it('publishes the timeout', async () => {
    const stream = await openEventStream(server, household.owner);
    const { body } = await sendStart();

    server.clock.advance({ seconds: 30 });
    await server.runPeriodicTasks();

    await stream.waitForEvent({
      type: 'command',
      command: { id: body.id, status: 'timedOut' },
    });
  });

  it('lets a new command replace an overdue one', async () => {
    await sendStart();
    server.clock.advance({ seconds: 30 });

    expect((await sendStart()).status).toBe(202);
  });

  it('does not deliver an expired command to a device that reconnects after 45 s', async () => {
    await sendStart();
    server.clock.advance({ seconds: 45 });

    await device.connect();
    await device.report();

    expect(device.listCommands()).toEqual([]);
  });

  it('stays timedOut when the device accepts late, while the status shows the run', async () => {
    const { body } = await sendStart();
    await device.waitForCommand(body.id);
    server.clock.advance({ seconds: 31 });

    await device.executeCommand(body.id, { state: 'running' });

    expect(await getCommand(body.id)).toMatchObject({ status: 'timedOut' });
    expect(await getStatus(server, household)).toMatchObject({
      state: 'running',
    });
  });

  it('deletes a backlog of old commands that is larger than one batch', async () => {
    await server.context.pool.query(
      `insert into commands
       select gen_random_uuid(), $1, null, n, '', 'pause', '{}', 'accepted', null, '2026-01-01', '2026-01-02'
       from generate_series(1, 5001) n`,
      [household.applianceId],
    );

    await server.runPeriodicTasks();

    expect(
      await server.database.selectFrom('commands').select('id').execute(),
    ).toEqual([]);
  });

  it('deletes commands after 30 days', async () => {
    const { body } = await sendStart();

    server.clock.advance({ days: 31 });
    await server.runPeriodicTasks();

    expect(await getCommand(body.id)).toMatchObject({ code: 'notFound' });
  });
});
