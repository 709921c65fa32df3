import { randomUUID } from 'node:crypto';
import { addSeconds } from 'date-fns';
import type { ServerContext } from '../../context.ts';
import { ApiError } from '../../errors.ts';
import { hashToken } from '../../utils/tokens.ts';
import type { MemberAppliance } from '../access/service.ts';
import type { CommandResultMessage } from '../device/protocol.ts';
import { createDeviceMessage, createResultMessage } from './messages.ts';
import { buildCommandPayload } from './payload.ts';
import {
  findCommand,
  findCommandByKey,
  insertCommand,
  markOverdueCommands,
  resolveCommand,
  type CommandKey,
} from './repository.ts';
import type { Command, CommandRequest } from './schemas.ts';

const COMMAND_TIMEOUT_SECONDS = 30;

interface CommandSubmission {
  appliance: MemberAppliance;
  userId: string;
  idempotencyKey: string;
  request: CommandRequest;
}

export async function expireOverdueCommands({
  database,
  clock,
  eventBus,
}: ServerContext): Promise<void> {
  for (const command of await markOverdueCommands(database, clock.now())) {
    eventBus.publish(createResultMessage(command));
  }
}

async function issueCommand(
  context: ServerContext,
  { appliance, userId, idempotencyKey, request }: CommandSubmission,
  requestHash: Buffer,
): Promise<Command> {
  const { preparedDatabase, catalog, clock } = context;
  const { id: applianceId, serialNumber } = appliance;
  const now = clock.now();
  const values = {
    id: randomUUID(),
    applianceId,
    userId,
    idempotencyKey,
    requestHash,
    type: request.type,
    payload: buildCommandPayload(catalog, appliance, request, now),
    createdAt: now,
    expiresAt: addSeconds(now, COMMAND_TIMEOUT_SECONDS),
  };
  const message = {
    type: 'commandIssued',
    serialNumber,
    applianceId,
    command: createDeviceMessage(values),
  } as const;
  let command = await insertCommand(preparedDatabase, values, message);
  if (!command) {
    // An overdue command must not block this one until the periodic task runs.
    await expireOverdueCommands(context);
    command = await insertCommand(preparedDatabase, values, message);
  }
  if (!command) {
    throw new ApiError(
      'commandPending',
      `Appliance ${applianceId} already has a pending command`,
    );
  }
  return command;
}

/** A repeated `idempotencyKey` returns the first command, even if the status would now refuse it. */
export async function submitCommand(
  context: ServerContext,
  submission: CommandSubmission,
): Promise<Command> {
  const { appliance, userId, idempotencyKey, request } = submission;
  const requestHash = hashToken(JSON.stringify(request));
  try {
    return await issueCommand(context, submission, requestHash);
  } catch (error) {
    const key = { applianceId: appliance.id, userId, idempotencyKey };
    const earlier =
      error instanceof ApiError &&
      (await findCommandByKey(context.database, key));
    if (!earlier) {
      throw error;
    }
    if (!earlier.requestHash.equals(requestHash)) {
      throw new ApiError(
        'idempotencyKeyReused',
        'Idempotency-Key was already used with a different body',
      );
    }
    return getCommand(context, appliance.id, earlier.id);
  }
}

export async function getCommand(
  context: ServerContext,
  applianceId: string,
  commandId: string,
): Promise<Command> {
  const command = await findCommand(context.database, applianceId, commandId);
  if (!command) {
    throw new ApiError('notFound', `Command ${commandId} not found`);
  }
  if (
    command.status === 'pending' &&
    command.expiresAt <= context.clock.now()
  ) {
    await expireOverdueCommands(context);
    return getCommand(context, applianceId, commandId);
  }
  return command;
}

export async function getCommandByKey(
  context: ServerContext,
  key: CommandKey,
): Promise<Command> {
  const command = await findCommandByKey(context.database, key);
  if (!command) {
    throw new ApiError(
      'notFound',
      `No command has idempotencyKey "${key.idempotencyKey}"`,
    );
  }
  return getCommand(context, key.applianceId, command.id);
}

export async function recordCommandResult(
  { preparedDatabase, clock, eventBus }: ServerContext,
  applianceId: string,
  { commandId, status, reason }: CommandResultMessage,
): Promise<void> {
  const result = { status, reason: status === 'rejected' ? reason : null };
  const command = await resolveCommand(
    preparedDatabase,
    applianceId,
    commandId,
    result,
    clock.now(),
  );
  if (command) {
    eventBus.publish(createResultMessage(command));
  }
}
