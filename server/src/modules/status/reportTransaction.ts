import type { ServerContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { handleCareTransition } from '../care/transitionHandler.ts';
import { recordExecutedCommands } from '../commands/execution.ts';
import { createTransitionNotifications } from '../notifications/transitionHandler.ts';
import { recordRunEnd, recordRunStart } from '../runs/service.ts';
import { handleTankTransition } from '../supplies/transitionHandler.ts';
import { detectTransitions } from './detectTransitions.ts';
import {
  buildNextRecord,
  findEndedRun,
  hasNewRun,
  type TimedReport,
} from './nextRecord.ts';
import type { StatusRecord } from './record.ts';
import { lockStatus, updateLockedStatus } from './repository.ts';
import type { TransitionHandler } from './transitions.ts';

const TRANSITION_HANDLERS: TransitionHandler[] = [
  createTransitionNotifications,
  handleTankTransition,
  handleCareTransition,
];

/** Stores a report together with all its side effects, and returns the stored record. */
export async function storeReportWithEffects(
  context: ServerContext,
  transaction: Database,
  report: TimedReport,
): Promise<StatusRecord> {
  const { appliance, record, reserver } = await lockStatus(
    transaction,
    report.registrationId,
  );
  if (report.sequence <= record.sequence) {
    return record;
  }
  const { tracking } = record;
  const now = context.clock.now();

  const execution = await recordExecutedCommands(
    transaction,
    report,
    reserver,
    now,
  );
  const transitions = execution.transitions;

  const endedRun = findEndedRun(tracking, report);
  if (endedRun && endedRun.runId !== tracking.endedRunId) {
    const progress =
      endedRun.runId === tracking.runId ? tracking.runProgress : null;
    transitions.push(
      ...(await recordRunEnd(transaction, appliance, endedRun, progress)),
    );
  }
  const predictionModel = hasNewRun(tracking, report)
    ? await recordRunStart(context.catalog, transaction, appliance, report)
    : record.predictionModel;
  transitions.push(...detectTransitions(record, report));

  const nextRecord = buildNextRecord({ ...record, predictionModel }, report);
  await updateLockedStatus(transaction, appliance.id, {
    ...nextRecord,
    ...execution.reserver,
    lastSeenAt: now,
  });

  for (const transition of transitions) {
    for (const handleTransition of TRANSITION_HANDLERS) {
      await handleTransition(context, transaction, {
        appliance,
        sequence: report.sequence,
        transition,
      });
    }
  }
  return nextRecord;
}
