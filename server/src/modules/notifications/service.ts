import type { ServerContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { publishUserEvent } from '../events/messages.ts';
import { enqueuePushes } from '../push/delivery.ts';
import { KIND_RULES } from './kinds.ts';
import { lockMembersWithPrefs } from './preferenceRepository.ts';
import { insertNotifications } from './repository.ts';
import type { NotificationKind } from './schemas.ts';
import type { NotificationText } from './texts.ts';

interface NotificationRequest extends NotificationText {
  /** Null for a notification that outlives its appliance; `recipientIds` is then required. */
  applianceId: string | null;
  formerApplianceId?: string;
  /** Defaults to all members. A listed user who is not a member is skipped. */
  recipientIds?: string[];
  kind: NotificationKind;
  runId?: string;
  /** Identifies the event among those of the same appliance and kind. */
  deduplicationKey: string;
  occurredAt: Date;
}

async function listRecipients(
  transaction: Database,
  { applianceId, recipientIds, kind }: NotificationRequest,
) {
  if (applianceId === null) {
    if (!recipientIds) {
      throw new Error(
        `recipientIds is required when applianceId is null (kind ${kind})`,
      );
    }
    return recipientIds.map(userId => ({ userId, muted: false }));
  }
  const { preference } = KIND_RULES[kind];
  const members = await lockMembersWithPrefs(transaction, applianceId);
  return members
    .filter(({ userId }) => recipientIds?.includes(userId) ?? true)
    .map(member => ({
      userId: member.userId,
      muted: preference !== null && member[preference] === false,
    }));
}

/**
 * Stores one notification per recipient and enqueues its pushes, atomically with `transaction`.
 * Repeating a request has no effect.
 */
export async function createNotifications(
  context: ServerContext,
  transaction: Database,
  request: NotificationRequest,
): Promise<void> {
  const recipients = await listRecipients(transaction, request);
  if (recipients.length === 0) {
    return;
  }
  const { applianceId, kind, runId, title, body, bodyTime, occurredAt } =
    request;
  const sharedValues = {
    applianceId,
    formerApplianceId: request.formerApplianceId,
    kind,
    runId,
    title,
    body,
    bodyTime,
    occurredAt,
    deduplicationKey: [applianceId, kind, request.deduplicationKey].join(':'),
    createdAt: context.clock.now(),
  };
  const insertedRows = await insertNotifications(
    transaction,
    recipients.map(recipient => ({ ...sharedValues, ...recipient })),
  );
  for (const { userId, ...notification } of insertedRows) {
    await publishUserEvent(transaction, userId, {
      type: 'notification',
      notification,
    });
    if (!notification.muted) {
      await enqueuePushes(context, transaction, {
        userId,
        notificationId: notification.id,
      });
    }
  }
}
