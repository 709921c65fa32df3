import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createSnapshot } from './snapshot.ts';
import {
  advanceMinutes,
  createReservedMachine,
  createTestMachine,
  getTime,
} from './testFactories.ts';
import { advanceMachine, cutPower, restorePower } from './time.ts';

const createRunningMachine = () =>
  createTestMachine({ state: 'running', courseId: 'towels' });

test('a run counts down and passes through its phases in order', () => {
  const snapshots = Array.from({ length: 60 }, (_, minutes) =>
    createSnapshot(advanceMinutes(createRunningMachine(), minutes)),
  );

  assert.deepEqual(
    [snapshots[0]?.remainingMin, snapshots[59]?.remainingMin],
    [60, 1],
  );
  assert.deepEqual(
    [...new Set(snapshots.map(({ phase }) => phase))],
    ['wash', 'rinse', 'spin'],
  );
});

test('a finished run records energy and water', () => {
  const { lastRun } = advanceMinutes(createRunningMachine(), 60);

  assert.equal(lastRun?.outcome, 'finished');
  assert(Number(lastRun.energyWh) > 0 && Number(lastRun.waterLiters) > 0);
});

test('a paused run does not count down', () => {
  const machine = createTestMachine({ state: 'paused', remainingMin: 20 });

  assert.equal(createSnapshot(advanceMinutes(machine, 30)).remainingMin, 20);
});

test('speed shortens a run', () => {
  const machine = createRunningMachine();
  machine.conditions.speed = 60;

  assert.equal(advanceMinutes(machine, 5).lastRun?.endedAt, getTime('10:01'));
});

test('loadFactor lengthens a load-dependent course beyond its estimate', () => {
  const machine = createTestMachine({ state: 'running', courseId: 'standard' });
  machine.conditions.loadFactor = 1.2;

  assert.equal(advanceMinutes(machine, 90).lastRun?.endedAt, getTime('10:54'));
});

test('a jump past a reservation yields its start and its finish at their own times', () => {
  const machines = advanceMachine(createReservedMachine(), getTime('20:00'));

  assert.deepEqual(
    machines.map(({ state, time }) => [state, time]),
    [
      ['running', getTime('17:00')],
      ['finished', getTime('18:00')],
      ['finished', getTime('20:00')],
    ],
  );
});

test('a run stands still during a power cut', () => {
  const machine = restorePower(
    advanceMinutes(cutPower(createRunningMachine()), 90),
  );

  assert.equal(createSnapshot(machine).remainingMin, 60);
});

test('a reservation missed by 15 minutes starts when power returns', () => {
  const unpowered = advanceMinutes(
    cutPower(createReservedMachine()),
    7 * 60 + 15,
  );

  const machine = advanceMinutes(restorePower(unpowered), 0);

  assert.deepEqual(
    [machine.state, machine.run?.startedAt],
    ['running', getTime('17:15')],
  );
});

test('a reservation missed by 16 minutes is reported lost', () => {
  const unpowered = advanceMinutes(
    cutPower(createReservedMachine()),
    7 * 60 + 16,
  );

  const { state, lostReservation } = restorePower(unpowered);

  assert.deepEqual([state, lostReservation?.reason], ['idle', 'powerCut']);
});
