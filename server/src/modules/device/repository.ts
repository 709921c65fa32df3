import type { Database } from '../../db/database.ts';
import { hashToken } from '../../utils/tokens.ts';

export interface DeviceCredentials {
  serialNumber: string;
  factorySecret: string;
}

export interface Device {
  serialNumber: string;
  firmware: string | null;
}

export async function createDevice(
  database: Database,
  {
    serialNumber,
    factorySecret,
    modelCode,
  }: DeviceCredentials & { modelCode: string },
  now: Date,
): Promise<void> {
  await database
    .insertInto('devices')
    .values({
      serialNumber,
      modelCode,
      secretHash: hashToken(factorySecret),
      createdAt: now,
    })
    .execute();
}

export function findDevice(
  database: Database,
  { serialNumber, factorySecret }: DeviceCredentials,
): Promise<Device | undefined> {
  return database
    .selectFrom('devices')
    .select(['serialNumber', 'firmware'])
    .where('serialNumber', '=', serialNumber)
    .where('secretHash', '=', hashToken(factorySecret))
    .executeTakeFirst();
}

export async function updateFirmware(
  database: Database,
  serialNumber: string,
  firmware: string,
): Promise<void> {
  await database
    .updateTable('devices')
    .set({ firmware })
    .where('serialNumber', '=', serialNumber)
    .execute();
}
