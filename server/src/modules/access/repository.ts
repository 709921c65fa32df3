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

/**
 * Reads the session, the membership and the status in one round trip. This runs for every
 * request and every event, so it is a prepared statement, which Kysely cannot send.
 */
export async function findAccess(
  pool: Pool,
  tokenHash: Buffer,
  applianceId: string | null,
): Promise<AccessRow | undefined> {
  const { rows } = await pool.query<AccessRow>({
    name: 'findAccess',
    text: `
      select sessions.id as "sessionId", sessions.user_id as "userId",
        sessions.last_used_at as "lastUsedAt", members.role, appliances.id as "applianceId",
        appliances.serial_number as "serialNumber", appliances.model_code as "modelCode",
        appliances.time_zone as "timeZone", statuses.version, statuses.snapshot,
        statuses.connection_id as "connectionId", statuses.last_seen_at as "lastSeenAt",
        statuses.reserved_by_user_id as "reservedByUserId", statuses.reserved_at as "reservedAt",
        users.display_name as "reservedByName"
      from sessions
      left join appliance_members members
        on members.appliance_id = $2 and members.user_id = sessions.user_id
      left join appliances on appliances.id = members.appliance_id
      left join appliance_statuses statuses on statuses.appliance_id = members.appliance_id
      left join users on users.id = statuses.reserved_by_user_id
      where sessions.token_hash = $1`,
    values: [tokenHash, applianceId],
  });
  return rows[0];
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
