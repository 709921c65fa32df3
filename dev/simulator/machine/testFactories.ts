import assert from 'node:assert/strict';

import { loadCatalog } from '../../../server/src/modules/catalog/catalog.ts';
import { executeCommand } from './commands.ts';
import { formatTime } from './snapshot.ts';
import { createMachine, MINUTE_MS, type Machine } from './state.ts';
import { applyStatusChange, type StatusChange } from './statusChange.ts';
import { advanceMachine } from './time.ts';

export const catalog = loadCatalog();

export function getTime(timeOfDay: string): number {
  return Date.parse(`2027-01-12T${timeOfDay}:00Z`);
}

/** The machine's time is 10:00. */
export function createTestMachine({
  modelCode = 'SW-DD900',
  ...change
}: StatusChange & { modelCode?: string } = {}): Machine {
  const machine = createMachine(catalog.getModel(modelCode), getTime('10:00'));
  return applyStatusChange(catalog, machine, change);
}

export function runCommand(
  machine: Machine,
  commandType: string,
  payload = {},
) {
  return executeCommand(catalog, machine, {
    commandId: 'command-1',
    commandType,
    payload,
  });
}

export function applyCommand(
  machine: Machine,
  commandType: string,
  payload = {},
): Machine {
  const execution = runCommand(machine, commandType, payload);
  assert(execution.status === 'accepted', `${commandType} was rejected`);
  return execution.machine;
}

export function advanceMinutes(machine: Machine, minutes: number): Machine {
  return (
    advanceMachine(machine, machine.time + minutes * MINUTE_MS).at(-1) ??
    machine
  );
}

/** Holds a 60 minute course that starts at 17:00. */
export function createReservedMachine(): Machine {
  return applyCommand(createTestMachine(), 'reserve', {
    courseId: 'towels',
    options: {},
    startAt: formatTime(getTime('17:00')),
    finishAt: formatTime(getTime('18:00')),
  });
}
