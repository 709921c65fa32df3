import DataLoader from 'dataloader';
import type { Pool } from 'pg';
import type { Database } from '../../db/database.ts';
import type { MemberRole } from '../../db/schema.generated.ts';
import type { StoredStatus } from '../status/record.ts';

interface MembershipRow extends StoredStatus {
  applianceId: string;
  role: MemberRole;
  serialNumber: string;
  modelCode: string;
  timeZone: string;
}

type AccessRow = {
  sessionId: string;
  userId: string;
  lastUsedAt: Date;
} & (MembershipRow | { applianceId: null });

interface AccessKey {
  tokenHash: Buffer;
  applianceId: string | null;
}

export type AccessLoader = DataLoader<AccessKey, AccessRow | undefined>;

const MAX_BATCH_SIZE = 50;

/** Reads the session, the membership and the status for each key, in the order of `keys`. */
async function findAccessRows(pool: Pool, keys: readonly AccessKey[]) {
  const records = keys.map(({ tokenHash, applianceId }, index) => ({
    index,
    token_hash: tokenHash.toString('hex'),
    appliance_id: applianceId,
  }));
  const { rows } = await pool.query<AccessRow & { index: number }>({
    name: 'findAccessRows',
    // `limit 1` makes the planner look each key up by index instead of hashing whole tables.
    text: `
      select keys.index, access.*
      from json_to_recordset($1) keys(index integer, token_hash text, appliance_id uuid),
      lateral (
        select sessions.id as "sessionId", sessions.user_id as "userId",
          sessions.last_used_at as "lastUsedAt", members.role, appliances.id as "applianceId",
          appliances.serial_number as "serialNumber", appliances.model_code as "modelCode",
          appliances.time_zone as "timeZone", statuses.version, statuses.snapshot,
          statuses.connection_id as "connectionId", statuses.last_seen_at as "lastSeenAt",
          statuses.reserved_by_user_id as "reservedByUserId", statuses.reserved_at as "reservedAt",
          users.display_name as "reservedByName"
        from sessions
        left join appliance_members members
          on members.appliance_id = keys.appliance_id and members.user_id = sessions.user_id
        left join appliances on appliances.id = members.appliance_id
        left join appliance_statuses statuses on statuses.appliance_id = members.appliance_id
        left join users on users.id = statuses.reserved_by_user_id
        where sessions.token_hash = decode(keys.token_hash, 'hex')
        limit 1
      ) access`,
    values: [JSON.stringify(records)],
  });
  return keys.map((_key, index) => rows.find(row => row.index === index));
}

/** Every request and event needs a lookup, so those of one event loop turn share a query. */
export function createAccessLoader(pool: Pool): AccessLoader {
  return new DataLoader(keys => findAccessRows(pool, keys), {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: setImmediate,
  });
}

export async function touchSession(
  database: Database,
  sessionId: string,
  now: Date,
): Promise<void> {
  await database
    .updateTable('sessions')
    .set({ lastUsedAt: now })
    .where('id', '=', sessionId)
    .execute();
}
