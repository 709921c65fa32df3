import type { PhaseDuration } from '../../../server/src/modules/catalog/phaseDurations.ts';
import type {
  Model,
  RunOptions,
} from '../../../server/src/modules/catalog/schemas.ts';
import { FULL_TANK_ML, type Doses, type Tank } from './tanks.ts';

export const MINUTE_MS = 60_000;

export const MACHINE_STATES = [
  'off',
  'idle',
  'reserved',
  'running',
  'paused',
  'finished',
  'error',
] as const;

export type MachineState = (typeof MACHINE_STATES)[number];
export type RunOutcome = 'finished' | 'stopped' | 'error';
export type ReservationLossReason =
  'doorOpened' | 'powerCut' | 'cancelledAtPanel';

export type Program = {
  /** Null for a program that was chosen at the panel. */
  commandId: string | null;
  courseId: string;
  options: RunOptions;
  durationMinutes: number;
  phases: PhaseDuration[];
  isLoadDependent: boolean;
};

export type Run = Program & {
  runId: string;
  startedAt: number;
  /** Position in the program, which differs from wall time by the run's rate. */
  elapsedMs: number;
  /** True when the run began under an earlier registration. */
  isAnonymous: boolean;
};

export type Reservation = {
  program: Program;
  startAt: number;
  finishAt: number;
};

export type LastRun = Pick<
  Run,
  'runId' | 'commandId' | 'courseId' | 'options' | 'startedAt'
> & {
  endedAt: number;
  outcome: RunOutcome;
  energyWh: number | null;
  waterLiters: number | null;
};

export type Download = {
  courseId: string;
  state: 'transferring' | 'failed';
  progressPercent: number;
};

export type Conditions = {
  /** Multiplies the rate of runs and downloads. */
  speed: number;
  /** Real duration over estimated duration, for load-dependent courses. */
  loadFactor: number;
  downloadMode: 'succeed' | 'fail' | 'stall';
};

/** Plain JSON. Every time is in milliseconds since the Unix epoch. */
export type Machine = {
  model: Model;
  /** The time up to which the machine has been advanced. */
  time: number;
  hasPower: boolean;
  state: MachineState;
  run: Run | null;
  reservation: Reservation | null;
  errorCode: string | null;
  doorClosed: boolean;
  remoteEnabled: boolean;
  tankVolumesMl: Record<Tank, number>;
  doses: Doses;
  downloadedCourseId: string | null;
  download: Download | null;
  lastRun: LastRun | null;
  lostReservation: {
    commandId: string | null;
    reason: ReservationLossReason;
    lostAt: number;
  } | null;
  lastCommandId: string | null;
  conditions: Conditions;
};

/** An input that the machine cannot take in its present state. */
export class MachineError extends Error {}

export function createMachine(model: Model, time: number): Machine {
  return {
    model,
    time,
    hasPower: true,
    state: 'idle',
    run: null,
    reservation: null,
    errorCode: null,
    doorClosed: true,
    remoteEnabled: true,
    tankVolumesMl: { detergent: FULL_TANK_ML, softener: FULL_TANK_ML },
    doses: { detergent: null, softener: null },
    downloadedCourseId: null,
    download: null,
    lastRun: null,
    lostReservation: null,
    lastCommandId: null,
    conditions: { speed: 1, loadFactor: 1, downloadMode: 'succeed' },
  };
}

export function getActiveRun(machine: Machine): Run | null {
  const isActive = machine.state === 'running' || machine.state === 'paused';
  return isActive ? machine.run : null;
}

/** Drops everything that a new household must not receive. */
export function clearHouseholdData(machine: Machine): Machine {
  const activeRun = getActiveRun(machine);
  return {
    ...machine,
    state: machine.state === 'reserved' ? 'idle' : machine.state,
    run: activeRun && { ...activeRun, isAnonymous: true },
    reservation: null,
    lastRun: null,
    lostReservation: null,
    lastCommandId: null,
  };
}
