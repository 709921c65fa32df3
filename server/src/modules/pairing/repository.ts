import type { Insertable, Updateable } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { Pairings } from '../../db/schema.generated.ts';

type PairingFilter = { id: string; userId: string } | { tokenHash: Buffer };

function selectPairing(database: Database, filter: PairingFilter) {
  return database
    .selectFrom('pairings')
    .select([
      'id',
      'userId',
      'status',
      'serialNumber',
      'applianceId',
      'expiresAt',
    ])
    .select(builder =>
      builder
        .selectFrom('devices')
        .select('modelCode')
        .whereRef('devices.serialNumber', '=', 'pairings.serialNumber')
        .as('modelCode'),
    )
    .where(builder => builder.and(filter));
}

export function insertPairing(
  database: Database,
  values: Insertable<Pairings>,
) {
  return database
    .insertInto('pairings')
    .values(values)
    .returning(['id', 'expiresAt'])
    .executeTakeFirstOrThrow();
}

export function findPairing(database: Database, filter: PairingFilter) {
  return selectPairing(database, filter).executeTakeFirst();
}

export function lockPairing(transaction: Database, filter: PairingFilter) {
  return selectPairing(transaction, filter).forUpdate().executeTakeFirst();
}

export async function updatePairing(
  database: Database,
  id: string,
  changes: Updateable<Pairings>,
): Promise<void> {
  await database
    .updateTable('pairings')
    .set(changes)
    .where('id', '=', id)
    .execute();
}

export async function expireDevicePairings(
  database: Database,
  serialNumber: string,
  now: Date,
): Promise<void> {
  await database
    .updateTable('pairings')
    .set({ expiresAt: now })
    .where('serialNumber', '=', serialNumber)
    .execute();
}

/** A pairing that registered an appliance stays with it, to recognize a repeated hello. */
export async function deletePairingsExpiredBefore(
  database: Database,
  cutoff: Date,
): Promise<void> {
  await database
    .deleteFrom('pairings')
    .where('expiresAt', '<', cutoff)
    .where('applianceId', 'is', null)
    .execute();
}
