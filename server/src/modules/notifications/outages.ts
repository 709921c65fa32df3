import { subMinutes } from 'date-fns';
import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../db/transaction.ts';
import {
  lockUnnotifiedOutages,
  markOutageNotified,
} from './outageRepository.ts';
import { createNotifications } from './service.ts';
import { describeOutage } from './texts.ts';

const OUTAGE_THRESHOLD_MINUTES = 10;
const BATCH_SIZE = 50;

/** Notifies once per outage. Returns whether more outages may be waiting. */
export function notifyOutages(context: ServerContext): Promise<boolean> {
  const cutoff = subMinutes(context.clock.now(), OUTAGE_THRESHOLD_MINUTES);
  return runTransaction(context.database, async transaction => {
    const outages = await lockUnnotifiedOutages(
      transaction,
      cutoff,
      BATCH_SIZE,
    );
    for (const outage of outages) {
      const { applianceId, lastKnownState, lastSeenAt, nickname } = outage;
      await markOutageNotified(transaction, applianceId, lastSeenAt);
      await createNotifications(context, transaction, {
        ...describeOutage(nickname, lastKnownState === 'reserved'),
        applianceId,
        kind: 'offlineDuringRun',
        deduplicationKey: lastSeenAt.toISOString(),
        occurredAt: lastSeenAt,
      });
    }
    return outages.length === BATCH_SIZE;
  });
}
