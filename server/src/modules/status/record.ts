import type { PredictionModel, RunProgress } from '../prediction/predictor.ts';
import type { ApplianceState, ApplianceStatus } from './schemas.ts';

/** The part of the status that the latest report determines. */
export type Snapshot = Omit<
  ApplianceStatus,
  | 'applianceId'
  | 'version'
  | 'online'
  | 'lastSeenAt'
  | 'reservedBy'
  | 'commandAvailability'
>;

/** The last known values that transitions compare with. An unknown field leaves its value unchanged. */
export interface Tracking {
  /** Null while the latest run has shown no id. */
  runId: string | null;
  endedRunId: string | null;
  errorCode: string | null;
  lastCommandId: string | null;
  reservationLostAt: string | null;
  tankLevels: Snapshot['tankLevels'];
  runProgress: RunProgress | null;
}

/** The columns of `appliance_statuses` that reports write. */
export interface StatusRecord {
  sequence: number;
  lastKnownState: ApplianceState | null;
  snapshot: Snapshot;
  tracking: Tracking;
  predictionModel: PredictionModel | null;
}

/** The columns that a status response is built from. */
export interface StoredStatus {
  version: number;
  snapshot: Snapshot;
  connectionId: string | null;
  lastSeenAt: Date | null;
  reservedByUserId: string | null;
  reservedByName: string | null;
  reservedAt: Date | null;
}

export const INITIAL_SNAPSHOT: Snapshot = {
  updatedAt: null,
  state: null,
  runId: null,
  courseId: null,
  options: null,
  phase: null,
  remainingMin: null,
  totalMin: null,
  startedAt: null,
  estimatedFinishAt: null,
  predictedFinishAt: null,
  reservedStartAt: null,
  reservedFinishAt: null,
  errorCode: null,
  doorClosed: null,
  remoteEnabled: null,
  tankLevels: { detergent: null, softener: null },
  doses: { detergent: null, softener: null },
  downloadedCourseId: null,
  download: null,
  lastRun: null,
};

export const INITIAL_TRACKING: Tracking = {
  runId: null,
  endedRunId: null,
  errorCode: null,
  lastCommandId: null,
  reservationLostAt: null,
  tankLevels: { detergent: null, softener: null },
  runProgress: null,
};
