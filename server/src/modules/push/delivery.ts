import { differenceInMinutes } from 'date-fns';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import type { Queue } from '../../jobs/jobQueue.ts';
import { formatInstant } from '../notifications/formatInstant.ts';
import { KIND_RULES } from '../notifications/kinds.ts';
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

type Push = NonNullable<Awaited<ReturnType<typeof findPush>>>;

/** The stored body with its time in the phone's format, followed by the time of a late event. */
function formatBody(push: Push, now: Date): string {
  const { bodyTime, occurredAt, timeZone, uses24HourClock } = push;
  const formatForPhone = (instant: Date) =>
    formatInstant(instant, push.applianceTimeZone ?? timeZone ?? 'UTC', {
      timeZone,
      uses24HourClock,
    });
  const body = bodyTime
    ? push.body.replace(
        bodyTime.text,
        formatForPhone(new Date(bodyTime.instant)),
      )
    : push.body;
  const isLate =
    !KIND_RULES[push.kind].isReminder &&
    differenceInMinutes(now, occurredAt) >= LATE_THRESHOLD_MINUTES;
  return isLate
    ? `${body} This happened on ${formatForPhone(occurredAt)}.`
    : body;
}

export async function deliverPush(
  { database, clock, gateways }: ServerContext,
  { notificationId, sessionId }: PushJob,
): Promise<void> {
  const push = await findPush(database, notificationId, sessionId);
  if (!push) {
    return;
  }
  const { platform, token, applianceId, kind, title } = push;
  const result = await gateways.pushSender.send({
    platform,
    token,
    notificationId,
    applianceId,
    kind,
    title,
    body: formatBody(push, clock.now()),
    channelId: KIND_RULES[kind].channelId,
  });
  if (result === 'invalidToken') {
    await deletePushToken(database, token);
  }
}
