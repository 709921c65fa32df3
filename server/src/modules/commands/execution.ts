import type { Database } from '../../db/database.ts';
import { publishOnCommit, publishUserChange } from '../events/messages.ts';
import { countCourseUse } from '../history/repository.ts';
import type { TimedReport } from '../status/reportTime.ts';
import type { Reserver } from '../status/repository.ts';
import type { Transition } from '../status/transitions.ts';
import { createResultMessage } from './messages.ts';
import { markCommandExecuted, resolveCommand } from './repository.ts';
import type { Command } from './schemas.ts';

const NO_RESERVER: Reserver = { reservedByUserId: null, reservedAt: null };

/** Covers a `commandResult` that was lost with its connection. */
async function acceptIfPending(
  transaction: Database,
  { applianceId, id, status }: Command,
  now: Date,
): Promise<void> {
  const result = { status: 'accepted', reason: null } as const;
  const command =
    status === 'pending' &&
    (await resolveCommand(transaction, applianceId, id, result, now));
  if (command) {
    await publishOnCommit(transaction, createResultMessage(command));
  }
}

async function countInHistory(
  transaction: Database,
  { applianceId, userId, payload, createdAt }: Command,
): Promise<void> {
  const { courseId, options, finishAt } = payload;
  if (userId && courseId && options) {
    const use = {
      applianceId,
      userId,
      courseId,
      lastUsedAt: createdAt,
      lastOptions: options,
      lastFinishAt: finishAt,
    };
    await countCourseUse(transaction, use);
    await publishUserChange(transaction, userId, 'history', applianceId);
  }
}

/**
 * Applies, once per command, the effects of the commands that a report names as executed.
 * The report decides, so a start that timed out but ran still counts in the history.
 */
export async function recordExecutedCommands(
  transaction: Database,
  report: TimedReport,
  previousReserver: Reserver,
  now: Date,
): Promise<{ reserver: Reserver; transitions: Transition[] }> {
  const { registrationId: applianceId, takenAt: occurredAt } = report;
  const commandIds = new Set([
    report.lastRun?.commandId,
    report.commandId,
    report.lastCommandId,
  ]);
  const transitions: Transition[] = [];
  let reserver = previousReserver;

  for (const commandId of commandIds) {
    const command =
      commandId &&
      (await markCommandExecuted(
        transaction,
        applianceId,
        commandId,
        occurredAt,
      ));
    if (!command) {
      continue;
    }
    await acceptIfPending(transaction, command, now);
    if (command.type === 'start' || command.type === 'reserve') {
      await countInHistory(transaction, command);
    }
    if (command.type === 'reserve') {
      reserver = {
        reservedByUserId: command.userId,
        reservedAt: command.createdAt,
      };
    }
    if (command.type === 'changeReserve' || command.type === 'cancelReserve') {
      const { finishAt } = command.payload;
      transitions.push({
        type: 'reservationChanged',
        commandId,
        reservedByUserId: reserver.reservedByUserId,
        actorUserId: command.userId,
        finishAt: finishAt ? new Date(finishAt) : null,
        occurredAt,
      });
    }
  }
  const hasReservationEnded =
    report.state !== null && report.state !== 'reserved';
  return {
    reserver: hasReservationEnded ? NO_RESERVER : reserver,
    transitions,
  };
}
