import type { QueuedReport } from '../../../dev/simulator/reportQueue.ts';
import type { Counters } from '../counters.ts';
import { drawItem, type Random } from '../random.ts';

const DUPLICATE_PROBABILITY = 0.1;
const REORDER_PROBABILITY = 0.1;
const REPLAY_PROBABILITY = 0.1;
const REPLAY_HISTORY_LENGTH = 50;

/** Duplicates one appliance's reports, swaps adjacent ones, and replays old ones. */
export class ReportFaults {
  isEnabled = false;

  private heldReport: QueuedReport | null = null;
  private history: QueuedReport[] = [];

  constructor(
    private readonly random: Random,
    private readonly counters: Counters,
  ) {}

  /** True while a report waits for the next one to overtake it. */
  get isHoldingReport(): boolean {
    return this.heldReport !== null;
  }

  /** Returns the reports to send instead of `report`. */
  transformReport(report: QueuedReport): QueuedReport[] {
    const { heldReport } = this;
    this.heldReport = null;
    if (heldReport && heldReport.sequence < report.sequence) {
      this.counters.increment('reorderedReports');
      return [report, heldReport];
    }
    // A held report that is not older belongs to a closed connection, and will be resent.
    if (!this.isEnabled) return [report];

    const olderReports = this.history.filter(
      ({ sequence }) => sequence < report.sequence,
    );
    this.history = [...this.history, report].slice(-REPLAY_HISTORY_LENGTH);
    if (this.random.drawBoolean(REORDER_PROBABILITY)) {
      this.heldReport = report;
      return [];
    }
    if (this.random.drawBoolean(DUPLICATE_PROBABILITY)) {
      this.counters.increment('duplicatedReports');
      return [report, report];
    }
    if (
      olderReports.length > 0 &&
      this.random.drawBoolean(REPLAY_PROBABILITY)
    ) {
      this.counters.increment('replayedReports');
      return [report, drawItem(this.random, olderReports)];
    }
    return [report];
  }
}
