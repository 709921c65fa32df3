import type { Report } from '../device/reportSchema.ts';
import type { Snapshot } from './record.ts';

/** Covers drift between two corrections of the appliance's clock. */
const CLOCK_TOLERANCE_MS = 60_000;

/** A report whose time is known and not in the future. */
export type TimedReport = Omit<Report, 'takenAt'> & {
  takenAt: Date;
  /** The report's other times came from the same clock, and must not be trusted. */
  hasWrongClock: boolean;
};

/**
 * Reports arrive in order, so each was taken between the previous one and `now`. Any other
 * `takenAt` counts as `now`. Within that range, a slow clock looks like a late report.
 */
export function resolveReportTime(
  previous: Snapshot,
  report: Report,
  now: Date,
): TimedReport {
  const nowMs = now.getTime();
  const reportedMs = report.takenAt ? Date.parse(report.takenAt) : nowMs;
  const earliestMs = previous.updatedAt
    ? Date.parse(previous.updatedAt)
    : nowMs;
  const isPossible = earliestMs <= reportedMs && reportedMs <= nowMs;
  if (isPossible || Math.abs(reportedMs - nowMs) <= CLOCK_TOLERANCE_MS) {
    const takenAt = isPossible ? new Date(reportedMs) : now;
    return { ...report, takenAt, hasWrongClock: false };
  }
  return {
    ...report,
    takenAt: now,
    hasWrongClock: true,
    startedAt: null,
    lastRun: report.lastRun && {
      ...report.lastRun,
      startedAt: null,
      endedAt: null,
    },
  };
}
