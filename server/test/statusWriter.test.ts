import pLimit from 'p-limit';
import { expect, it, vi } from 'vitest';
import { lockStatus } from '../src/modules/status/repository.ts';
import { createStatusWriter } from '../src/modules/status/statusWriter.ts';
import { createHousehold } from './support/factories.ts';
import { holdLocks } from './support/locks.ts';
import { startTestServer } from './support/testServer.ts';

async function setUpWriter() {
  const server = await startTestServer();
  const firstId = (await createHousehold(server)).applianceId;
  const secondId = (await createHousehold(server)).applianceId;
  const readRecord = async applianceId =>
    (await lockStatus(server.database, applianceId)).record;
  const writeStatus = createStatusWriter(server.context.pool, pLimit(1));

  async function buildUpdate(applianceId, remainingMin, overrides = {}) {
    const record = await readRecord(applianceId);
    return {
      applianceId,
      expectedSequence: record.sequence,
      record: {
        ...record,
        sequence: record.sequence + 1,
        snapshot: { ...record.snapshot, remainingMin },
      },
      lastSeenAt: server.context.clock.now(),
      ...overrides,
    };
  }

  return {
    server,
    firstId,
    secondId,
    buildUpdate,
    writeBatch: updates => Promise.all(updates.map(writeStatus)),
    readRemainingMin: async applianceId =>
      (await readRecord(applianceId)).snapshot.remainingMin,
  };
}

it('stores the updates of several appliances in one statement', async () => {
  const { server, firstId, secondId, ...writer } = await setUpWriter();
  const updates = [
    await writer.buildUpdate(firstId, 10),
    await writer.buildUpdate(secondId, 20),
  ];
  const query = vi.spyOn(server.context.pool, 'query');

  expect(await writer.writeBatch(updates)).toEqual([true, true]);

  expect(await writer.readRemainingMin(firstId)).toBe(10);
  expect(await writer.readRemainingMin(secondId)).toBe(20);
  expect(
    query.mock.calls.filter(([{ name }]) => name === 'updateStatuses'),
  ).toHaveLength(1);
});

it('refuses only the update whose expectedSequence is stale', async () => {
  const { firstId, secondId, ...writer } = await setUpWriter();
  const updates = [
    await writer.buildUpdate(firstId, 10, { expectedSequence: -5 }),
    await writer.buildUpdate(secondId, 20),
  ];

  expect(await writer.writeBatch(updates)).toEqual([false, true]);
  expect(await writer.readRemainingMin(firstId)).toBeNull();
});

it('refuses the update of a locked row without waiting for it', async () => {
  const { server, firstId, secondId, ...writer } = await setUpWriter();
  const updates = [
    await writer.buildUpdate(firstId, 10),
    await writer.buildUpdate(secondId, 20),
  ];
  await holdLocks(
    server,
    `select from appliance_statuses where appliance_id = '${firstId}' for update`,
  );

  expect(await writer.writeBatch(updates)).toEqual([false, true]);
});

it('confirms only the stored one of two updates for the same appliance', async () => {
  const { firstId, ...writer } = await setUpWriter();
  const minutes = [10, 20];
  const updates = [
    await writer.buildUpdate(firstId, minutes[0]),
    await writer.buildUpdate(firstId, minutes[1]),
  ];

  const results = await writer.writeBatch(updates);

  expect(minutes.filter((_value, index) => results[index])).toEqual([
    await writer.readRemainingMin(firstId),
  ]);
});

it('keeps a later lastSeenAt', async () => {
  const { server, firstId, ...writer } = await setUpWriter();
  const selectLastSeenAt = server.database
    .selectFrom('applianceStatuses')
    .select('lastSeenAt')
    .where('applianceId', '=', firstId);
  const expectedRows = await selectLastSeenAt.execute();

  await writer.writeBatch([
    await writer.buildUpdate(firstId, 10, { lastSeenAt: new Date(0) }),
  ]);

  expect(await selectLastSeenAt.execute()).toEqual(expectedRows);
});
