import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { Tank, TankLevel } from '../status/schemas.ts';

export interface TankKey {
  applianceId: string;
  tank: Tank;
}

/** Locks the tank until the commit. Returns how often it has returned to `ok`. */
export async function saveTankLevel(
  transaction: Database,
  key: TankKey,
  level: TankLevel,
): Promise<number> {
  const { refillCount } = await transaction
    .insertInto('tanks')
    .values({ ...key, level })
    .onConflict(conflict =>
      conflict.columns(['applianceId', 'tank']).doUpdateSet({
        level,
        refillCount: sql`tanks.refill_count + ${level === 'ok' ? 1 : 0}`,
      }),
    )
    .returning('refillCount')
    .executeTakeFirstOrThrow();
  return refillCount;
}

/** Locks the tank until the commit. Returns undefined if no level was ever reported. */
export async function lockTankLevel(
  transaction: Database,
  { applianceId, tank }: TankKey,
): Promise<TankLevel | undefined> {
  const row = await transaction
    .selectFrom('tanks')
    .select('level')
    .where('applianceId', '=', applianceId)
    .where('tank', '=', tank)
    .forUpdate()
    .executeTakeFirst();
  return row?.level;
}
