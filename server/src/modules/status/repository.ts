import type { Pool } from 'pg';
import type { Database } from '../../db/database.ts';
import {
  INITIAL_SNAPSHOT,
  INITIAL_TRACKING,
  type StatusRecord,
  type StoredStatus,
} from './record.ts';

export type Reserver = Pick<StoredStatus, 'reservedByUserId' | 'reservedAt'>;

export async function insertInitialStatus(
  database: Database,
  applianceId: string,
): Promise<void> {
  await database
    .insertInto('applianceStatuses')
    .values({
      applianceId,
      snapshot: INITIAL_SNAPSHOT,
      tracking: INITIAL_TRACKING,
    })
    .execute();
}

/** Locks the appliance before its status, in the order of a cascading delete, to avoid a deadlock. */
export async function lockStatus(transaction: Database, applianceId: string) {
  const appliance = await transaction
    .selectFrom('appliances')
    .select(['id', 'nickname', 'modelCode', 'timeZone', 'ownerUserId'])
    .where('id', '=', applianceId)
    .forKeyShare()
    .executeTakeFirstOrThrow();
  const { reservedByUserId, reservedAt, ...record } = await transaction
    .selectFrom('applianceStatuses')
    .select([
      'sequence',
      'lastKnownState',
      'snapshot',
      'tracking',
      'predictionModel',
      'reservedByUserId',
      'reservedAt',
    ])
    .where('applianceId', '=', applianceId)
    .forUpdate()
    .executeTakeFirstOrThrow();
  return { appliance, record, reserver: { reservedByUserId, reservedAt } };
}

export async function updateLockedStatus(
  transaction: Database,
  applianceId: string,
  values: StatusRecord & Reserver & { lastSeenAt: Date },
): Promise<void> {
  await transaction
    .updateTable('applianceStatuses')
    .set(builder => ({ ...values, version: builder('version', '+', 1) }))
    .where('applianceId', '=', applianceId)
    .execute();
}

/** A compare-and-set on `expectedSequence`. Most reports take this statement alone; see `ServerContext.pool`. */
export async function updateStatusIfUnchanged(
  pool: Pool,
  applianceId: string,
  expectedSequence: number,
  { sequence, snapshot, tracking }: StatusRecord,
  now: Date,
): Promise<boolean> {
  const { rowCount } = await pool.query({
    name: 'updateStatusIfUnchanged',
    text: `
      update appliance_statuses
      set sequence = $3, snapshot = $4, tracking = $5, last_seen_at = $6, version = version + 1
      where appliance_id = $1 and sequence = $2`,
    values: [
      applianceId,
      expectedSequence,
      sequence,
      snapshot,
      tracking,
      now.toISOString(),
    ],
  });
  return rowCount === 1;
}
