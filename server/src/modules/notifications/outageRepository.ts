import type { NotNull } from 'kysely';
import type { Database } from '../../db/database.ts';

/** Appliances with a run or a reservation and no contact after `cutoff`, which no other instance holds. */
export function lockUnnotifiedOutages(
  transaction: Database,
  cutoff: Date,
  limit: number,
) {
  return (
    transaction
      .selectFrom('applianceStatuses as status')
      .innerJoin('appliances', 'appliances.id', 'status.applianceId')
      .leftJoin(
        'notifiedOutages as notified',
        'notified.applianceId',
        'status.applianceId',
      )
      .select([
        'status.applianceId',
        'status.lastKnownState',
        'status.lastSeenAt',
        'appliances.nickname',
      ])
      // The predicate of the partial index appliance_statuses_active.
      .where('status.lastKnownState', 'in', ['running', 'paused', 'reserved'])
      .where('status.lastSeenAt', '<=', cutoff)
      .whereRef('notified.lastSeenAt', 'is distinct from', 'status.lastSeenAt')
      .limit(limit)
      .forNoKeyUpdate('appliances')
      .skipLocked()
      .$narrowType<{ lastSeenAt: NotNull }>()
      .execute()
  );
}

export async function markOutageNotified(
  transaction: Database,
  applianceId: string,
  lastSeenAt: Date,
): Promise<void> {
  await transaction
    .insertInto('notifiedOutages')
    .values({ applianceId, lastSeenAt })
    .onConflict(conflict =>
      conflict.column('applianceId').doUpdateSet({ lastSeenAt }),
    )
    .execute();
}
