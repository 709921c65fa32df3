import { endRun, loseReservation, resetToIdle, startRun } from './runs.ts';
import {
  MachineError,
  type Machine,
  type MachineState,
  type Program,
} from './state.ts';

export const RUN_BUTTONS = [
  'pause',
  'resume',
  'stop',
  'cancelReservation',
] as const;

type RunButton = (typeof RUN_BUTTONS)[number];

function assertState(machine: Machine, allowedStates: MachineState[]): void {
  if (!allowedStates.includes(machine.state)) {
    throw new MachineError(
      `state is ${machine.state}; expected ${allowedStates.join(' or ')}`,
    );
  }
}

function assertDoorClosed(machine: Machine): void {
  if (!machine.doorClosed) throw new MachineError('The door is open');
}

export function openDoor(machine: Machine): Machine {
  if (machine.state === 'running') {
    throw new MachineError('The door is locked while state is running');
  }
  const next =
    machine.state === 'finished'
      ? resetToIdle(machine)
      : loseReservation(machine, 'doorOpened');
  return { ...next, doorClosed: false, remoteEnabled: false };
}

export function startAtPanel(machine: Machine, program: Program): Machine {
  assertState(machine, ['off', 'idle', 'finished']);
  assertDoorClosed(machine);
  return startRun(machine, program);
}

export function pressRunButton(machine: Machine, button: RunButton): Machine {
  switch (button) {
    case 'pause':
      assertState(machine, ['running']);
      return { ...machine, state: 'paused' };
    case 'resume':
      assertState(machine, ['paused']);
      assertDoorClosed(machine);
      return { ...machine, state: 'running' };
    case 'stop':
      assertState(machine, ['running', 'paused', 'error']);
      return resetToIdle(endRun(machine, 'stopped'));
    case 'cancelReservation':
      assertState(machine, ['reserved']);
      return loseReservation(machine, 'cancelledAtPanel');
  }
}
