import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';

export interface Presence {
  applianceId: string;
  connectionId: string;
  lastSeenAt: Date;
}

const nextVersion = sql<number>`version + 1`;

/** Makes `connectionId` the device's only connection. Returns undefined for an unregistered device. */
export function markConnected(
  database: Database,
  serialNumber: string,
  connectionId: string,
  now: Date,
) {
  return database
    .updateTable('applianceStatuses')
    .set({ connectionId, lastSeenAt: now, version: nextVersion })
    .where(
      'applianceId',
      '=',
      database
        .selectFrom('appliances')
        .select('id')
        .where('serialNumber', '=', serialNumber),
    )
    .returning([
      'applianceId',
      'sequence',
      'lastKnownState',
      'snapshot',
      'tracking',
      'predictionModel',
    ])
    .executeTakeFirst();
}

function updatePresences(database: Database, presences: Presence[]) {
  const rows =
    sql<Presence>`jsonb_to_recordset(${JSON.stringify(presences)})`.as<'presence'>(
      sql`presence("applianceId" uuid, "connectionId" uuid, "lastSeenAt" timestamptz)`,
    );
  return database
    .updateTable('applianceStatuses')
    .from(rows)
    .set({ lastSeenAt: sql`greatest(last_seen_at, "lastSeenAt")` })
    .where(
      sql<boolean>`appliance_id = "applianceId" and connection_id = "connectionId"`,
    )
    .returning('applianceStatuses.applianceId');
}

/** Returns the ids of the appliances whose connection is still the current one. */
export async function refreshPresences(
  database: Database,
  presences: Presence[],
): Promise<string[]> {
  const rows = await updatePresences(database, presences).execute();
  return rows.map(row => row.applianceId);
}

/** Returns the ids of the appliances that went offline, which excludes those that have reconnected. */
export async function markDisconnected(
  database: Database,
  presences: Presence[],
): Promise<string[]> {
  const rows = await updatePresences(database, presences)
    .set({ connectionId: null, version: nextVersion })
    .execute();
  return rows.map(row => row.applianceId);
}

/** Clears the connections of an instance that died, and returns their appliances' ids. */
export async function markSilentDisconnected(
  database: Database,
  cutoff: Date,
): Promise<string[]> {
  // Waiting for a locked row could deadlock with another instance's batch.
  const silentIds = database
    .selectFrom('applianceStatuses')
    .select('applianceId')
    .where('connectionId', 'is not', null)
    .where('lastSeenAt', '<=', cutoff)
    .forNoKeyUpdate()
    .skipLocked();
  const rows = await database
    .updateTable('applianceStatuses')
    .set({ connectionId: null, version: nextVersion })
    .where('applianceId', 'in', silentIds)
    .returning('applianceId')
    .execute();
  return rows.map(row => row.applianceId);
}
