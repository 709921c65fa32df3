import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { createNotifications } from './service.ts';
import {
  describeFactoryReset,
  describeLostAccess,
  type AccessLossCause,
} from './texts.ts';

interface FormerAppliance {
  id: string;
  nickname: string;
}

/** The transaction that deletes a membership makes the event unique, so the key is random. */
function createRemovalFields(
  { clock }: ServerContext,
  { id }: FormerAppliance,
) {
  return {
    applianceId: null,
    formerApplianceId: id,
    deduplicationKey: randomUUID(),
    occurredAt: clock.now(),
  };
}

export function notifyFactoryReset(
  context: ServerContext,
  transaction: Database,
  appliance: FormerAppliance & { ownerUserId: string },
): Promise<void> {
  return createNotifications(context, transaction, {
    ...createRemovalFields(context, appliance),
    ...describeFactoryReset(appliance.nickname),
    recipientIds: [appliance.ownerUserId],
    kind: 'factoryReset',
  });
}

export function notifyAccessLost(
  context: ServerContext,
  transaction: Database,
  appliance: FormerAppliance,
  { recipientIds, cause }: { recipientIds: string[]; cause: AccessLossCause },
): Promise<void> {
  return createNotifications(context, transaction, {
    ...createRemovalFields(context, appliance),
    ...describeLostAccess(appliance.nickname, cause),
    recipientIds,
    kind: 'accessLost',
  });
}
