import isEqual from 'fast-deep-equal';
import type { ServerContext } from '../../context.ts';
import type { TaskLimiter } from '../../db/poolLimiter.ts';
import { runTransaction } from '../../db/transaction.ts';
import type { Report } from '../device/reportSchema.ts';
import { detectTransitions } from './detectTransitions.ts';
import { buildNextRecord } from './nextRecord.ts';
import type { Snapshot, StatusRecord } from './record.ts';
import { resolveReportTime, type TimedReport } from './reportTime.ts';
import { storeReportWithEffects } from './reportTransaction.ts';
import { createStatusWriter } from './statusWriter.ts';

function hasSideEffects(
  previous: StatusRecord,
  next: StatusRecord,
  report: TimedReport,
): boolean {
  return (
    next.lastKnownState !== previous.lastKnownState ||
    next.tracking.runId !== previous.tracking.runId ||
    next.tracking.endedRunId !== previous.tracking.endedRunId ||
    next.tracking.lastCommandId !== previous.tracking.lastCommandId ||
    detectTransitions(previous, report).length > 0
  );
}

function hasVisibleChange(previous: Snapshot, next: Snapshot): boolean {
  return !isEqual({ ...previous, updatedAt: next.updatedAt }, next);
}

/**
 * Commits a report and returns the stored record, which the caller passes as `previous` next
 * time. `previous` only saves a read: if it is stale, the report takes the locking path.
 */
export type ReportIngester = (
  previous: StatusRecord,
  report: Report,
) => Promise<StatusRecord>;

/** `limitTask` bounds the connections in use. It admits a whole batch of reports as one task. */
export function createReportIngester(
  context: ServerContext,
  limitTask: TaskLimiter,
): ReportIngester {
  const { database, pool, clock, eventBus } = context;
  const writeStatus = createStatusWriter(pool, limitTask);
  const storeWithEffects = (report: TimedReport) =>
    limitTask(() =>
      runTransaction(database, transaction =>
        storeReportWithEffects(context, transaction, report),
      ),
    );

  return async (previous, untimedReport) => {
    const applianceId = untimedReport.registrationId;
    if (untimedReport.sequence <= previous.sequence) {
      return previous;
    }
    const now = clock.now();
    const report = resolveReportTime(previous.snapshot, untimedReport, now);
    const next = buildNextRecord(previous, report);

    const isStored =
      !hasSideEffects(previous, next, report) &&
      (await writeStatus({
        applianceId,
        expectedSequence: previous.sequence,
        record: next,
        lastSeenAt: now,
      }));
    const stored = isStored ? next : await storeWithEffects(report);

    if (!isStored || hasVisibleChange(previous.snapshot, stored.snapshot)) {
      eventBus.publish({ type: 'statusChanged', applianceId });
    }
    return stored;
  };
}
