import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openDoor } from './panel.ts';
import { createSnapshot } from './snapshot.ts';
import { clearHouseholdData, MachineError } from './state.ts';
import { applyStatusChange } from './statusChange.ts';
import {
  advanceMinutes,
  catalog,
  createReservedMachine,
  createTestMachine,
} from './testFactories.ts';

test('setting finished without a run creates one', () => {
  const { runId, lastRun } = createSnapshot(
    createTestMachine({ state: 'finished' }),
  );

  assert(runId);
  assert.deepEqual([lastRun?.runId, lastRun?.outcome], [runId, 'finished']);
});

test('an error during a run ends it with the outcome error', () => {
  const running = createTestMachine({ state: 'running' });

  const machine = applyStatusChange(catalog, running, {
    state: 'error',
    errorCode: 'E03',
  });

  assert.deepEqual(
    [machine.errorCode, machine.lastRun?.outcome],
    ['E03', 'error'],
  );
});

test('remote operation stays off after the door is opened and closed', () => {
  const opened = createTestMachine({ doorClosed: false });

  const machine = applyStatusChange(catalog, opened, { doorClosed: true });

  assert.equal(machine.remoteEnabled, false);
});

test('opening the door loses the reservation', () => {
  const { state, lostReservation } = openDoor(createReservedMachine());

  assert.deepEqual([state, lostReservation?.reason], ['idle', 'doorOpened']);
});

test('opening the door after a run returns to idle', () => {
  assert.equal(
    openDoor(createTestMachine({ state: 'finished' })).state,
    'idle',
  );
});

test('the door is locked during a run', () => {
  assert.throws(
    () => openDoor(createTestMachine({ state: 'running' })),
    MachineError,
  );
});

test('a run from an earlier registration is reported without its identity', () => {
  const machine = clearHouseholdData(createTestMachine({ state: 'running' }));

  const { state, runId, courseId, options } = createSnapshot(machine);

  assert.deepEqual(
    [state, runId, courseId, options],
    ['running', null, null, null],
  );
  assert.equal(advanceMinutes(machine, 60).lastRun, null);
});

test('a reservation from an earlier registration is dropped', () => {
  const { state, reservation } = clearHouseholdData(createReservedMachine());

  assert.deepEqual([state, reservation], ['idle', null]);
});
