import DataLoader from 'dataloader';
import type { Pool } from 'pg';
import type { TaskLimiter } from '../../db/poolLimiter.ts';
import type { StatusRecord } from './record.ts';

interface StatusUpdate {
  applianceId: string;
  expectedSequence: number;
  record: StatusRecord;
  lastSeenAt: Date;
}

const MAX_BATCH_SIZE = 50;

async function updateStatuses(pool: Pool, updates: readonly StatusUpdate[]) {
  const records = updates.map((update, index) => ({
    index,
    appliance_id: update.applianceId,
    expected_sequence: update.expectedSequence,
    sequence: update.record.sequence,
    snapshot: update.record.snapshot,
    tracking: update.record.tracking,
    last_seen_at: update.lastSeenAt,
  }));
  const { rows } = await pool.query<{ index: number }>({
    name: 'updateStatuses',
    // Waiting for a locked row would delay the other appliances, and could deadlock.
    text: `
      update appliance_statuses statuses
      set sequence = updates.sequence, snapshot = updates.snapshot, tracking = updates.tracking,
        last_seen_at = greatest(statuses.last_seen_at, updates.last_seen_at), version = version + 1
      from jsonb_to_recordset($1) updates(index integer, appliance_id uuid, expected_sequence bigint,
        sequence bigint, snapshot jsonb, tracking jsonb, last_seen_at timestamptz)
      where statuses.appliance_id = updates.appliance_id
        and statuses.sequence = updates.expected_sequence
        and statuses.appliance_id = any(array(
          select appliance_id from appliance_statuses
          where appliance_id = any($2) for no key update skip locked))
      returning updates.index`,
    values: [
      JSON.stringify(records),
      updates.map(update => update.applianceId),
    ],
  });
  return updates.map((_update, index) => rows.some(row => row.index === index));
}

/**
 * A compare-and-set for reports without side effects. Those of one event loop turn share a commit.
 * A write resolves to false if the row's sequence is not `expectedSequence`, or the row is locked.
 */
export function createStatusWriter(pool: Pool, limitTask: TaskLimiter) {
  const loader = new DataLoader<StatusUpdate, boolean>(
    updates => limitTask(() => updateStatuses(pool, updates)),
    {
      cache: false,
      maxBatchSize: MAX_BATCH_SIZE,
      batchScheduleFn: setImmediate,
    },
  );
  return (update: StatusUpdate) => loader.load(update);
}
