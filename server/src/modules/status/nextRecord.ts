import type { EndedRun, Report } from '../device/reportSchema.ts';
import {
  predictRemainingMinutes,
  trackRunProgress,
  type RunProgress,
} from '../prediction/predictor.ts';
import { stabilizeFinishTime } from './finishTime.ts';
import type { Snapshot, StatusRecord, Tracking } from './record.ts';
import type { ApplianceState } from './schemas.ts';

/** A report whose time is known and not in the future. */
export type TimedReport = Omit<Report, 'takenAt'> & { takenAt: Date };

function isRunActive(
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

/** The `finished` state proves that the current run ended, also when `lastRun` does not say so. */
export function findEndedRun(
  tracking: Tracking,
  report: TimedReport,
): EndedRun | null {
  const endedAt = report.takenAt.toISOString();
  const runId = report.runId ?? tracking.runId;
  if (
    report.state === 'finished' &&
    runId !== null &&
    report.lastRun?.runId !== runId
  ) {
    const { commandId, courseId, options, startedAt } = report;
    return {
      runId,
      commandId,
      courseId,
      options,
      startedAt,
      endedAt,
      outcome: 'finished',
      energyWh: null,
      waterLiters: null,
    };
  }
  return (
    report.lastRun && {
      ...report.lastRun,
      // A time from a fast clock would pin the run to the top of Activity and delay its reminder.
      endedAt:
        report.lastRun.endedAt !== null && report.lastRun.endedAt < endedAt
          ? report.lastRun.endedAt
          : endedAt,
    }
  );
}

function trackProgress(
  tracking: Tracking,
  report: TimedReport,
): RunProgress | null {
  const { state, remainingMin, takenAt } = report;
  const progress = hasNewRun(tracking, report) ? null : tracking.runProgress;
  if (!isRunActive(state) || remainingMin === null) {
    return progress;
  }
  return trackRunProgress(progress, { state, remainingMin, takenAt });
}

function buildTracking(
  previous: Tracking,
  report: TimedReport,
  endedRun: EndedRun | null,
): Tracking {
  const hasLeftError = report.state !== null && report.state !== 'error';
  return {
    runId: hasNewRun(previous, report) ? report.runId : previous.runId,
    endedRunId: endedRun?.runId ?? previous.endedRunId,
    errorCode: hasLeftError ? null : (report.errorCode ?? previous.errorCode),
    lastCommandId: report.lastCommandId ?? previous.lastCommandId,
    reservationLostAt:
      report.lostReservation?.lostAt ?? previous.reservationLostAt,
    tankLevels: {
      detergent: report.tankLevels.detergent ?? previous.tankLevels.detergent,
      softener: report.tankLevels.softener ?? previous.tankLevels.softener,
    },
    runProgress: trackProgress(previous, report),
  };
}

function buildFinishTimes(
  previous: StatusRecord,
  report: TimedReport,
  { runId, endedRunId, runProgress }: Tracking,
) {
  if (report.state !== 'running') {
    return { estimatedFinishAt: null, predictedFinishAt: null };
  }
  const { snapshot, predictionModel } = previous;
  // A run without a runId must not inherit the progress and the model of the previous run.
  const isTracked = runId !== endedRunId;
  const predictedMinutes =
    isTracked && predictionModel && runProgress && report.remainingMin !== null
      ? predictRemainingMinutes(predictionModel, runProgress)
      : null;
  return {
    estimatedFinishAt: stabilizeFinishTime(
      snapshot.estimatedFinishAt,
      report.takenAt,
      report.remainingMin,
    ),
    predictedFinishAt: stabilizeFinishTime(
      snapshot.predictedFinishAt,
      report.takenAt,
      predictedMinutes,
    ),
  };
}

function summarizeLastRun(
  previous: Snapshot,
  endedRun: EndedRun | null,
): Snapshot['lastRun'] {
  if (endedRun === null || endedRun.runId === previous.lastRun?.runId) {
    return previous.lastRun;
  }
  const { runId, courseId, outcome, endedAt } = endedRun;
  return { runId, courseId, outcome, endedAt };
}

/** Applies a report to the stored record. Fields that the reported state rules out are cleared. */
export function buildNextRecord(
  previous: StatusRecord,
  report: TimedReport,
): StatusRecord {
  const { state } = report;
  const endedRun = findEndedRun(previous.tracking, report);
  const tracking = buildTracking(previous.tracking, report, endedRun);
  const isActive = isRunActive(state);
  const snapshot: Snapshot = {
    updatedAt: report.takenAt.toISOString(),
    state,
    runId: report.runId,
    courseId: report.courseId,
    options: report.options,
    phase: isActive ? report.phase : null,
    remainingMin: isActive ? report.remainingMin : null,
    totalMin: isActive ? report.totalMin : null,
    startedAt: report.startedAt,
    ...buildFinishTimes(previous, report, tracking),
    reservedStartAt: state === 'reserved' ? report.reservedStartAt : null,
    reservedFinishAt: state === 'reserved' ? report.reservedFinishAt : null,
    errorCode: state === 'error' ? report.errorCode : null,
    doorClosed: report.doorClosed,
    remoteEnabled: report.remoteEnabled,
    tankLevels: report.tankLevels,
    doses: report.doses,
    downloadedCourseId: report.downloadedCourseId,
    download: report.download,
    lastRun: summarizeLastRun(previous.snapshot, endedRun),
  };
  return {
    sequence: report.sequence,
    lastKnownState: state ?? previous.lastKnownState,
    snapshot,
    tracking,
    predictionModel: previous.predictionModel,
  };
}
