import { randomUUID } from 'node:crypto';
import type { EndedRun } from '../device/reportSchema.ts';
import type { StatusRecord, Tracking } from './record.ts';
import type { TimedReport } from './reportTime.ts';
import type { ApplianceState } from './schemas.ts';

export function isRunActive(
  state: ApplianceState | null,
): state is 'running' | 'paused' {
  return state === 'running' || state === 'paused';
}

export function hasNewRun(
  tracking: Tracking,
  report: TimedReport,
): report is TimedReport & { runId: string } {
  return (
    isRunActive(report.state) &&
    report.runId !== null &&
    report.runId !== tracking.runId
  );
}

/** The id of the latest run that was active, or null if that run has shown none. */
export function trackRunId(
  { tracking, lastKnownState }: StatusRecord,
  report: TimedReport,
): string | null {
  if (!isRunActive(report.state)) {
    return tracking.runId;
  }
  return report.runId ?? (isRunActive(lastKnownState) ? tracking.runId : null);
}

/** Null when the latest run has ended or has no id. */
export function getOpenRunId({ runId, endedRunId }: Tracking): string | null {
  return runId === endedRunId ? null : runId;
}

/** The `finished` state proves that the current run ended, also when `lastRun` does not say so. */
export function findEndedRun(
  tracking: Tracking,
  report: TimedReport,
): EndedRun | null {
  const { lastRun } = report;
  const takenAt = report.takenAt.toISOString();
  const runId = report.runId ?? getOpenRunId(tracking);
  if (
    report.state === 'finished' &&
    runId !== null &&
    lastRun?.runId !== runId
  ) {
    const { commandId, courseId, options, startedAt } = report;
    return {
      runId,
      commandId,
      courseId,
      options,
      startedAt,
      endedAt: takenAt,
      outcome: 'finished',
      energyWh: null,
      waterLiters: null,
    };
  }
  if (!lastRun?.runId) {
    return null;
  }
  return {
    ...lastRun,
    runId: lastRun.runId,
    // A time from a fast clock would pin the run to the top of Activity and delay its reminder.
    endedAt:
      lastRun.endedAt !== null && lastRun.endedAt < takenAt
        ? lastRun.endedAt
        : takenAt,
  };
}

function endsRunWithoutId(
  previous: StatusRecord,
  report: TimedReport,
): boolean {
  const { lastKnownState, tracking } = previous;
  const endedRun = findEndedRun(tracking, report);
  return (
    isRunActive(lastKnownState) &&
    tracking.runId === null &&
    report.state !== null &&
    !isRunActive(report.state) &&
    (endedRun === null || endedRun.runId === tracking.endedRunId)
  );
}

/**
 * Gives an id to a run that never showed one, in the report that ends it. Only one report
 * leaves the active states, so the run is stored and notified once.
 */
export function assignMissingRunId(
  previous: StatusRecord,
  report: TimedReport,
): TimedReport {
  if (!endsRunWithoutId(previous, report)) {
    return report;
  }
  const { lastRun } = report;
  const { updatedAt } = previous.snapshot;
  // Without an id, only its time tells this run's `lastRun` from that of an earlier run.
  if (
    lastRun?.runId === null &&
    lastRun.endedAt &&
    updatedAt &&
    lastRun.endedAt >= updatedAt
  ) {
    return { ...report, lastRun: { ...lastRun, runId: randomUUID() } };
  }
  return report.state === 'finished'
    ? { ...report, runId: randomUUID() }
    : report;
}
