import { differenceInMinutes } from 'date-fns';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import type { Queue } from '../../jobs/jobQueue.ts';
import { KIND_RULES } from '../notifications/kinds.ts';
import { formatInstant } from '../notifications/texts.ts';
import { deletePushToken, findPush, listPushSessions } from './repository.ts';

/** The retries span 9 to 18 hours. */
export const PUSH_QUEUE: Queue = {
  name: 'sendPush',
  retryLimit: 14,
  retryDelaySeconds: 2,
};

const LATE_THRESHOLD_MINUTES = 5;

/** Holds only ids, so deleting the membership or the session cancels a queued push. */
export interface PushJob {
  notificationId: string;
  sessionId: string;
}

/** Enqueues one job per phone, so a retry never repeats a push that another phone received. */
export async function enqueuePushes(
  { gateways, jobQueue }: ServerContext,
  transaction: Database,
  { userId, notificationId }: { userId: string; notificationId: string },
): Promise<void> {
  if (!gateways.pushSender.isAvailable) {
    return;
  }
  for (const { sessionId } of await listPushSessions(transaction, userId)) {
    await jobQueue.enqueue(transaction, PUSH_QUEUE, {
      notificationId,
      sessionId,
    } satisfies PushJob);
  }
}

export async function deliverPush(
  { database, clock, gateways }: ServerContext,
  { notificationId, sessionId }: PushJob,
): Promise<void> {
  const push = await findPush(database, notificationId, sessionId);
  if (!push) {
    return;
  }
  const { occurredAt, timeZone, body, ...message } = push;
  const { channelId, isReminder } = KIND_RULES[push.kind];
  const isLate =
    !isReminder &&
    differenceInMinutes(clock.now(), occurredAt) >= LATE_THRESHOLD_MINUTES;
  const result = await gateways.pushSender.send({
    ...message,
    notificationId,
    channelId,
    body: isLate
      ? `${body} This happened on ${formatInstant(occurredAt, timeZone ?? 'UTC')}.`
      : body,
  });
  if (result === 'invalidToken') {
    await deletePushToken(database, push.token);
  }
}
