import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { CommandMessage } from '../device/protocol.ts';
import type { ChangedResource, ServerEvent } from './schemas.ts';

export const BUS_CHANNEL = 'spinwell';

/** What server instances tell each other. PostgreSQL limits one message to 8,000 bytes. */
export type BusMessage =
  | { type: 'statusChanged'; applianceId: string }
  | { type: 'applianceEvent'; applianceId: string; event: ServerEvent }
  | { type: 'userEvent'; userId: string; event: ServerEvent }
  | {
      type: 'commandIssued';
      serialNumber: string;
      applianceId: string;
      command: CommandMessage;
    }
  | { type: 'deviceConnected'; serialNumber: string; openedAtMs: number }
  | { type: 'registrationChanged'; serialNumber: string };

export function buildNotifyCall(message: BusMessage) {
  return sql`pg_notify(${BUS_CHANNEL}, ${JSON.stringify(message)})`;
}

/**
 * Delivered if and when `database`'s transaction commits. Such commits take a global
 * lock, so frequent messages go through `EventBus.publish` instead.
 */
export async function publishOnCommit(
  database: Database,
  message: BusMessage,
): Promise<void> {
  await sql`select ${buildNotifyCall(message)}`.execute(database);
}

/** Tells all members of an appliance to refetch one of its resources. */
export function publishApplianceChange(
  database: Database,
  applianceId: string,
  resource: ChangedResource,
): Promise<void> {
  const event = { type: 'changed', resource, applianceId } as const;
  return publishOnCommit(database, {
    type: 'applianceEvent',
    applianceId,
    event,
  });
}

/** Sends an event to a user's streams. A stream whose session was deleted ends instead. */
export function publishUserEvent(
  database: Database,
  userId: string,
  event: ServerEvent,
): Promise<void> {
  return publishOnCommit(database, { type: 'userEvent', userId, event });
}

/** Publish `appliances` to a user whose memberships changed: their streams resubscribe on it. */
export function publishUserChange(
  database: Database,
  userId: string,
  resource: ChangedResource,
  applianceId: string | null = null,
): Promise<void> {
  return publishUserEvent(database, userId, {
    type: 'changed',
    resource,
    applianceId,
  });
}
