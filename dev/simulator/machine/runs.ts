import { randomUUID } from 'node:crypto';

import type { Catalog } from '../../../server/src/modules/catalog/catalog.ts';
import { planRun } from '../../../server/src/modules/catalog/runPlan.ts';
import type {
  Phase,
  RunOptions,
} from '../../../server/src/modules/catalog/schemas.ts';
import { measureConsumption } from './consumption.ts';
import {
  getActiveRun,
  MINUTE_MS,
  type Machine,
  type Program,
  type ReservationLossReason,
  type Run,
  type RunOutcome,
} from './state.ts';
import { dispenseDoses } from './tanks.ts';

const STATE_BY_OUTCOME = {
  finished: 'finished',
  stopped: 'idle',
  error: 'error',
} as const;

/** Throws the catalog's `ApiError` for an unknown course or option value. */
export function createProgram(
  catalog: Catalog,
  machine: Machine,
  selection: { courseId: string; options?: RunOptions; commandId?: string },
): Program {
  const { course, options, durationMinutes, phases } = planRun(
    catalog,
    machine.model.modelCode,
    selection.courseId,
    selection.options ?? {},
  );
  return {
    commandId: selection.commandId ?? null,
    courseId: course.id,
    options,
    durationMinutes,
    phases,
    isLoadDependent: course.loadDependent,
  };
}

export function startRun(machine: Machine, program: Program): Machine {
  return {
    ...machine,
    state: 'running',
    run: {
      ...program,
      runId: randomUUID(),
      startedAt: machine.time,
      elapsedMs: 0,
      isAnonymous: false,
    },
    reservation: null,
    errorCode: null,
    tankVolumesMl: program.options.autoDose
      ? dispenseDoses(machine.tankVolumesMl, machine.doses)
      : machine.tankVolumesMl,
  };
}

/** Returns the machine unchanged when no run is active. */
export function endRun(machine: Machine, outcome: RunOutcome): Machine {
  const activeRun = getActiveRun(machine);
  if (!activeRun) return machine;

  const run =
    outcome === 'finished'
      ? { ...activeRun, elapsedMs: activeRun.durationMinutes * MINUTE_MS }
      : activeRun;
  const { runId, commandId, courseId, options, startedAt } = run;
  const lastRun = {
    runId,
    commandId,
    courseId,
    options,
    startedAt,
    endedAt: machine.time,
    outcome,
    ...measureConsumption(machine.model, run),
  };
  return {
    ...machine,
    state: STATE_BY_OUTCOME[outcome],
    run: outcome === 'stopped' ? null : run,
    lastRun: run.isAnonymous ? null : lastRun,
  };
}

export function resetToIdle(machine: Machine): Machine {
  return {
    ...machine,
    state: 'idle',
    run: null,
    reservation: null,
    errorCode: null,
  };
}

/** Returns the machine unchanged when it holds no reservation. */
export function loseReservation(
  machine: Machine,
  reason: ReservationLossReason,
): Machine {
  if (!machine.reservation) return machine;
  const { commandId } = machine.reservation.program;
  return {
    ...resetToIdle(machine),
    lostReservation: { commandId, reason, lostAt: machine.time },
  };
}

export function getRemainingMs(run: Run): number {
  return run.durationMinutes * MINUTE_MS - run.elapsedMs;
}

export function getPhase(run: Run): Phase | null {
  let phaseEndMs = 0;
  for (const { phase, minutes } of run.phases) {
    phaseEndMs += minutes * MINUTE_MS;
    if (run.elapsedMs < phaseEndMs) return phase;
  }
  return null;
}
