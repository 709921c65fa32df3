import type { Insertable } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { Commands } from '../../db/schema.generated.ts';
import { buildNotifyCall, type BusMessage } from '../events/messages.ts';
import type { Command } from './schemas.ts';

const COMMAND_COLUMNS = [
  'id',
  'applianceId',
  'userId',
  'type',
  'payload',
  'status',
  'reason',
  'createdAt',
  'expiresAt',
] as const;

export interface CommandKey {
  applianceId: string;
  userId: string;
  idempotencyKey: string;
}

type CommandResult = Pick<Command, 'status' | 'reason'>;

function selectCommands(database: Database) {
  return database.selectFrom('commands').select(COMMAND_COLUMNS);
}

/**
 * Publishes `message` with the same commit, so that a stored command is always relayed.
 * Returns undefined if the idempotency key is taken or the appliance has a pending command.
 */
export function insertCommand(
  database: Database,
  values: Insertable<Commands>,
  message: BusMessage,
): Promise<Command | undefined> {
  return database
    .insertInto('commands')
    .values(values)
    .onConflict(conflict => conflict.doNothing())
    .returning(COMMAND_COLUMNS)
    .returning(buildNotifyCall(message).as('notified'))
    .executeTakeFirst();
}

export function findCommand(
  database: Database,
  applianceId: string,
  id: string,
): Promise<Command | undefined> {
  return selectCommands(database)
    .where('id', '=', id)
    .where('applianceId', '=', applianceId)
    .executeTakeFirst();
}

export function findCommandByKey(database: Database, key: CommandKey) {
  return selectCommands(database)
    .select('requestHash')
    .where(builder => builder.and(key))
    .executeTakeFirst();
}

export function listPendingCommands(
  database: Database,
  applianceIds: string[],
): Promise<Command[]> {
  return selectCommands(database)
    .where('status', '=', 'pending')
    .where(builder =>
      builder('applianceId', '=', builder.fn.any(builder.val(applianceIds))),
    )
    .execute();
}

/** Returns undefined unless the command was pending and unexpired: every other status is final. */
export function resolveCommand(
  database: Database,
  applianceId: string,
  id: string,
  result: CommandResult,
  now: Date,
): Promise<Command | undefined> {
  return database
    .updateTable('commands')
    .set(result)
    .where('id', '=', id)
    .where('applianceId', '=', applianceId)
    .where('status', '=', 'pending')
    .where('expiresAt', '>', now)
    .returning(COMMAND_COLUMNS)
    .executeTakeFirst();
}

export function markOverdueCommands(
  database: Database,
  now: Date,
): Promise<Command[]> {
  return database
    .updateTable('commands')
    .set({ status: 'timedOut' })
    .where('status', '=', 'pending')
    .where('expiresAt', '<=', now)
    .returning(COMMAND_COLUMNS)
    .execute();
}

/** Returns undefined if the command is unknown or was marked before. */
export function markCommandExecuted(
  database: Database,
  applianceId: string,
  id: string,
  executedAt: Date,
): Promise<Command | undefined> {
  return database
    .updateTable('commands')
    .set({ executedAt })
    .where('id', '=', id)
    .where('applianceId', '=', applianceId)
    .where('executedAt', 'is', null)
    .returning(COMMAND_COLUMNS)
    .executeTakeFirst();
}

/** Returns the number of deleted commands, at most `limit`. */
export async function deleteCommandsBefore(
  database: Database,
  cutoff: Date,
  limit: number,
): Promise<number> {
  const oldIds = database
    .selectFrom('commands')
    .select('id')
    .where('createdAt', '<', cutoff)
    .orderBy('createdAt')
    .limit(limit)
    .forUpdate()
    .skipLocked();
  const { numDeletedRows } = await database
    .deleteFrom('commands')
    .where('id', 'in', oldIds)
    .executeTakeFirstOrThrow();
  return Number(numDeletedRows);
}
