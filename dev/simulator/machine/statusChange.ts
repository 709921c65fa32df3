import { z } from 'zod';

import type { Catalog } from '../../../server/src/modules/catalog/catalog.ts';
import {
  phaseSchema,
  runOptionsSchema,
} from '../../../server/src/modules/catalog/schemas.ts';
import { openDoor } from './panel.ts';
import { createProgram, endRun, resetToIdle, startRun } from './runs.ts';
import {
  getActiveRun,
  MACHINE_STATES,
  MachineError,
  MINUTE_MS,
  type Machine,
  type Program,
} from './state.ts';
import { TANK_LEVELS, VOLUME_ML_BY_LEVEL, type Tank } from './tanks.ts';

const DEFAULT_COURSE_ID = 'standard';
const DEFAULT_ERROR_CODE = 'E01';
const DEFAULT_START_DELAY_MS = 120 * MINUTE_MS;

const tankLevelSchema = z.enum(TANK_LEVELS).optional();

export const statusChangeSchema = z
  .strictObject({
    state: z.enum(MACHINE_STATES),
    /** How an active run ends when `state` is `idle` or `off`. */
    outcome: z.enum(['finished', 'stopped']),
    courseId: z.string(),
    options: runOptionsSchema,
    phase: phaseSchema,
    remainingMin: z.int().positive(),
    reservedFinishAt: z.iso.datetime({ offset: true }),
    errorCode: z.string(),
    doorClosed: z.boolean(),
    remoteEnabled: z.boolean(),
    tankLevels: z.strictObject({
      detergent: tankLevelSchema,
      softener: tankLevelSchema,
    }),
    downloadedCourseId: z.string().nullable(),
  })
  .partial();

export type StatusChange = z.infer<typeof statusChangeSchema>;

/** Keeps the active run unless `change` selects another course. */
function ensureRun(machine: Machine, change: StatusChange, program: Program) {
  const activeRun = getActiveRun(machine);
  const isSameCourse =
    !change.courseId || change.courseId === activeRun?.courseId;
  return activeRun && isSameCourse
    ? machine
    : startRun(endRun(machine, 'stopped'), program);
}

function finishRun(machine: Machine, change: StatusChange, program: Program) {
  if (machine.state === 'finished') return machine;
  // A run that is created here gets a start time that fits its duration.
  const startTime = machine.time - program.durationMinutes * MINUTE_MS;
  const running = getActiveRun(machine)
    ? ensureRun(machine, change, program)
    : startRun({ ...machine, time: startTime }, program);
  return endRun({ ...running, time: machine.time }, 'finished');
}

function reserveRun(machine: Machine, change: StatusChange, program: Program) {
  const durationMs = program.durationMinutes * MINUTE_MS;
  const finishAt = change.reservedFinishAt
    ? Date.parse(change.reservedFinishAt)
    : machine.time + DEFAULT_START_DELAY_MS + durationMs;
  return {
    ...resetToIdle(endRun(machine, 'stopped')),
    state: 'reserved' as const,
    reservation: { program, startAt: finishAt - durationMs, finishAt },
  };
}

function applyState(
  catalog: Catalog,
  machine: Machine,
  change: StatusChange,
): Machine {
  const { state, courseId = DEFAULT_COURSE_ID, options } = change;
  if (!state) return machine;
  const program =
    machine.reservation && !change.courseId
      ? machine.reservation.program
      : createProgram(catalog, machine, { courseId, options });

  switch (state) {
    case 'off':
    case 'idle':
      return {
        ...resetToIdle(endRun(machine, change.outcome ?? 'stopped')),
        state,
      };
    case 'reserved':
      return reserveRun(machine, change, program);
    case 'running':
    case 'paused':
      return { ...ensureRun(machine, change, program), state };
    case 'finished':
      return finishRun(machine, change, program);
    case 'error':
      return {
        ...endRun(machine, 'error'),
        state,
        reservation: null,
        errorCode: change.errorCode ?? DEFAULT_ERROR_CODE,
      };
  }
}

/** A given `phase` lasts for the rest of the run. */
function applyProgress(machine: Machine, change: StatusChange): Machine {
  const { phase, remainingMin } = change;
  if (!phase && !remainingMin) return machine;
  const run = getActiveRun(machine);
  if (!run) {
    throw new MachineError(
      'phase and remainingMin need state running or paused',
    );
  }
  const durationMinutes = Math.max(run.durationMinutes, remainingMin ?? 0);
  const scale = durationMinutes / run.durationMinutes;
  return {
    ...machine,
    run: {
      ...run,
      durationMinutes,
      elapsedMs: remainingMin
        ? (durationMinutes - remainingMin) * MINUTE_MS
        : run.elapsedMs,
      phases: phase
        ? [{ phase, minutes: durationMinutes }]
        : run.phases.map(entry => ({
            ...entry,
            minutes: entry.minutes * scale,
          })),
    },
  };
}

function applySwitches(machine: Machine, change: StatusChange): Machine {
  const next = change.doorClosed === false ? openDoor(machine) : machine;
  const getVolumeMl = (tank: Tank) => {
    const level = change.tankLevels?.[tank];
    return level ? VOLUME_ML_BY_LEVEL[level] : next.tankVolumesMl[tank];
  };
  const {
    doorClosed = next.doorClosed,
    remoteEnabled = next.remoteEnabled,
    downloadedCourseId = next.downloadedCourseId,
  } = change;
  return {
    ...next,
    doorClosed,
    remoteEnabled,
    downloadedCourseId,
    tankVolumesMl: {
      detergent: getVolumeMl('detergent'),
      softener: getVolumeMl('softener'),
    },
  };
}

/** Forces a status from any state, without the checks of a command. */
export function applyStatusChange(
  catalog: Catalog,
  machine: Machine,
  change: StatusChange,
): Machine {
  const withState = applyState(catalog, machine, change);
  return applySwitches(applyProgress(withState, change), change);
}
