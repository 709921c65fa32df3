import type { Insertable } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { Appliances } from '../../db/schema.generated.ts';
import type { ApplianceChanges } from './schemas.ts';

export function listApplianceRows(database: Database, userId: string) {
  return database
    .selectFrom('applianceMembers')
    .innerJoin('appliances', 'appliances.id', 'applianceMembers.applianceId')
    .innerJoin('devices', 'devices.serialNumber', 'appliances.serialNumber')
    .innerJoin(
      'applianceStatuses',
      'applianceStatuses.applianceId',
      'appliances.id',
    )
    .select([
      'id',
      'nickname',
      'appliances.modelCode',
      'firmware',
      'timeZone',
      'role',
      'ownerUserId',
      'registeredAt',
      'connectionId',
      'lastSeenAt',
    ])
    .where('userId', '=', userId)
    .orderBy('joinedAt')
    .orderBy('id')
    .execute();
}

export function findApplianceBySerialNumber(
  database: Database,
  serialNumber: string,
) {
  return database
    .selectFrom('appliances')
    .select(['id', 'ownerUserId', 'nickname'])
    .where('serialNumber', '=', serialNumber)
    .executeTakeFirst();
}

/** Returns undefined if the device is already registered. */
export async function insertAppliance(
  transaction: Database,
  values: Insertable<Appliances>,
): Promise<string | undefined> {
  const appliance = await transaction
    .insertInto('appliances')
    .values(values)
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (appliance) {
    await transaction
      .insertInto('applianceMembers')
      .values({
        applianceId: appliance.id,
        userId: values.ownerUserId,
        role: 'owner',
        joinedAt: values.registeredAt,
      })
      .execute();
  }
  return appliance?.id;
}

export async function updateApplianceRow(
  database: Database,
  id: string,
  changes: ApplianceChanges,
): Promise<void> {
  await database
    .updateTable('appliances')
    .set(changes)
    .where('id', '=', id)
    .execute();
}

/** Foreign keys cascade to all of the household's data for the appliance. */
export function deleteApplianceRow(database: Database, id: string) {
  return database
    .deleteFrom('appliances')
    .where('id', '=', id)
    .returning(['id', 'serialNumber', 'nickname', 'ownerUserId'])
    .executeTakeFirst();
}

/** Also waits for a report in progress, which locks the appliance first and its members later. */
export async function lockApplianceForDeletion(
  transaction: Database,
  applianceId: string,
): Promise<void> {
  await transaction
    .selectFrom('appliances')
    .select('id')
    .where('id', '=', applianceId)
    .forUpdate()
    .execute();
}
