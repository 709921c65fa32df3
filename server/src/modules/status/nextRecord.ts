import type { EndedRun } from '../device/reportSchema.ts';
import {
  predictRemainingMinutes,
  trackRunProgress,
  type RunProgress,
} from '../prediction/predictor.ts';
import { stabilizeFinishTime } from './finishTime.ts';
import type { Snapshot, StatusRecord, Tracking } from './record.ts';
import type { TimedReport } from './reportTime.ts';
import {
  findEndedRun,
  getOpenRunId,
  hasNewRun,
  isRunActive,
  trackRunId,
} from './runChanges.ts';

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
  record: StatusRecord,
  report: TimedReport,
  endedRun: EndedRun | null,
): Tracking {
  const previous = record.tracking;
  const hasLeftError = report.state !== null && report.state !== 'error';
  return {
    runId: trackRunId(record, report),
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
  tracking: Tracking,
) {
  if (report.state !== 'running') {
    return { estimatedFinishAt: null, predictedFinishAt: null };
  }
  const { snapshot, predictionModel } = previous;
  const { runProgress } = tracking;
  // A run without a runId must not inherit the progress and the model of the previous run.
  const isTracked = getOpenRunId(tracking) !== null;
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
  const tracking = buildTracking(previous, report, endedRun);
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
