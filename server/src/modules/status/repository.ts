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
