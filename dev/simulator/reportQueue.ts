const MAX_QUEUE_LENGTH = 200;
const MAX_UNACKNOWLEDGED_COUNT = 20;
const MAX_REPORTS_PER_SECOND = 10;

export type QueuedReport = { sequence: number } & Record<string, unknown>;

export type ReportQueueState = {
  lastSequence: number;
  reports: QueuedReport[];
};

/** Numbers reports, holds them until acknowledged, and paces their sending. */
export class ReportQueue {
  private readonly sentSequences = new Set<number>();
  private recentSendTimes: number[] = [];

  constructor(readonly state: ReportQueueState) {}

  get isEmpty(): boolean {
    return this.state.reports.length === 0;
  }

  /** A full queue drops its oldest report. */
  add(fields: Record<string, unknown>): void {
    this.state.lastSequence += 1;
    const report = { ...fields, sequence: this.state.lastSequence };
    this.state.reports = [...this.state.reports, report].slice(
      -MAX_QUEUE_LENGTH,
    );
  }

  acknowledge(sequence: number): void {
    this.state.reports = this.state.reports.filter(
      report => report.sequence !== sequence,
    );
    this.sentSequences.delete(sequence);
  }

  clear(): void {
    this.state.reports = [];
    this.sentSequences.clear();
  }

  markAllUnsent(): void {
    this.sentSequences.clear();
  }

  /** Returns the reports that the protocol's limits allow to be sent now. */
  takeSendable(monotonicTimeMs: number): QueuedReport[] {
    this.recentSendTimes = this.recentSendTimes.filter(
      sendTime => monotonicTimeMs - sendTime < 1000,
    );
    const allowedCount = Math.min(
      MAX_UNACKNOWLEDGED_COUNT - this.sentSequences.size,
      MAX_REPORTS_PER_SECOND - this.recentSendTimes.length,
    );
    const reports = this.state.reports
      .filter(report => !this.sentSequences.has(report.sequence))
      .slice(0, allowedCount);
    for (const report of reports) {
      this.sentSequences.add(report.sequence);
      this.recentSendTimes.push(monotonicTimeMs);
    }
    return reports;
  }
}
