import { subMinutes } from 'date-fns';
import type { NotNull } from 'kysely';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { createNotifications } from './service.ts';
import { describeOutage } from './texts.ts';

const OUTAGE_THRESHOLD_MINUTES = 10;

function listUnnotifiedOutages(database: Database, cutoff: Date) {
  return (
    database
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
      .$narrowType<{ lastSeenAt: NotNull }>()
      .execute()
  );
}

/** Notifies once per outage of an appliance that has a run or a reservation. */
export async function notifyOutages(context: ServerContext): Promise<void> {
  const { database, clock } = context;
  const outages = await listUnnotifiedOutages(
    database,
    subMinutes(clock.now(), OUTAGE_THRESHOLD_MINUTES),
  );
  for (const { applianceId, lastKnownState, lastSeenAt, nickname } of outages) {
    await database.transaction().execute(async transaction => {
      await transaction
        .insertInto('notifiedOutages')
        .values({ applianceId, lastSeenAt })
        .onConflict(conflict =>
          conflict.column('applianceId').doUpdateSet({ lastSeenAt }),
        )
        .execute();
      await createNotifications(context, transaction, {
        ...describeOutage(nickname, lastKnownState === 'reserved'),
        applianceId,
        kind: 'offlineDuringRun',
        deduplicationKey: lastSeenAt.toISOString(),
        occurredAt: lastSeenAt,
      });
    });
  }
}
