import type { ServerContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { handleCareTransition } from '../care/transitionHandler.ts';
import { recordExecutedCommands } from '../commands/execution.ts';
import { createTransitionNotifications } from '../notifications/transitionHandler.ts';
import { recordRunEnd, recordRunStart } from '../runs/service.ts';
import { handleTankTransition } from '../supplies/transitionHandler.ts';
import { detectTransitions } from './detectTransitions.ts';
import { buildNextRecord } from './nextRecord.ts';
import type { StatusRecord } from './record.ts';
import type { TimedReport } from './reportTime.ts';
import { lockStatus, updateLockedStatus } from './repository.ts';
import { assignMissingRunId, findEndedRun, hasNewRun } from './runChanges.ts';
import type {
  ReportingAppliance,
  Transition,
  TransitionHandler,
} from './transitions.ts';

const TRANSITION_HANDLERS: TransitionHandler[] = [
  createTransitionNotifications,
  handleTankTransition,
  handleCareTransition,
];

async function recordEndedRun(
  transaction: Database,
  appliance: ReportingAppliance,
  { tracking, lastKnownState }: StatusRecord,
  report: TimedReport,
): Promise<Transition[]> {
  const run = findEndedRun(tracking, report);
  if (!run || run.runId === tracking.endedRunId) {
    return [];
  }
  const progress = run.runId === tracking.runId ? tracking.runProgress : null;
  const runEnded = await recordRunEnd(transaction, appliance, run, progress);
  if (!runEnded) {
    return [];
  }
  const isErrorMissed =
    run.outcome === 'error' &&
    report.state !== 'error' &&
    lastKnownState !== 'error';
  return isErrorMissed
    ? [runEnded, { type: 'errorMissed', occurredAt: runEnded.occurredAt }]
    : [runEnded];
}

/** Stores a report together with all its side effects, and returns the stored record. */
export async function storeReportWithEffects(
  context: ServerContext,
  transaction: Database,
  receivedReport: TimedReport,
): Promise<StatusRecord> {
  const { appliance, record, reserver } = await lockStatus(
    transaction,
    receivedReport.registrationId,
  );
  if (receivedReport.sequence <= record.sequence) {
    return record;
  }
  const now = context.clock.now();
  const report = assignMissingRunId(record, receivedReport);

  const execution = await recordExecutedCommands(
    transaction,
    report,
    reserver,
    now,
  );
  const transitions = [
    ...execution.transitions,
    ...(await recordEndedRun(transaction, appliance, record, report)),
    ...detectTransitions(record, report),
  ];
  const predictionModel = hasNewRun(record.tracking, report)
    ? await recordRunStart(context.catalog, transaction, appliance, report)
    : record.predictionModel;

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
