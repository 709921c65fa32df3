import type { ServerContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import type { LostReservation } from '../device/reportSchema.ts';
import type { RunOutcome, Tank, TankLevel } from './schemas.ts';

/** Each is emitted once per appliance and occurrence, however often a report is resent. */
export type Transition = { occurredAt: Date } & (
  | {
      type: 'runEnded';
      runId: string;
      courseId: string | null;
      outcome: RunOutcome;
    }
  | { type: 'errorEntered'; errorCode: string | null }
  /** A run ended in an error, and no stored report showed the `error` state. */
  | { type: 'errorMissed' }
  | { type: 'reservationLost'; reason: LostReservation['reason'] }
  | {
      type: 'reservationChanged';
      commandId: string;
      reservedByUserId: string | null;
      actorUserId: string | null;
      /** The new finish time, or null for a cancellation. */
      finishAt: Date | null;
    }
  | { type: 'tankLevelChanged'; tank: Tank; level: TankLevel }
);

export interface ReportingAppliance {
  id: string;
  nickname: string;
  modelCode: string;
  timeZone: string;
  ownerUserId: string;
}

interface TransitionEvent {
  appliance: ReportingAppliance;
  /** The sequence number of the report that caused the transition. */
  sequence: number;
  transition: Transition;
}

/** Runs inside the report's transaction, which holds the lock on the appliance's status row. */
export type TransitionHandler = (
  context: ServerContext,
  transaction: Database,
  event: TransitionEvent,
) => Promise<void>;
