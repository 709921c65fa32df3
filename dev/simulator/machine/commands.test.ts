import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createSnapshot } from './snapshot.ts';
import {
  advanceMinutes,
  applyCommand,
  createReservedMachine,
  createTestMachine,
  runCommand,
} from './testFactories.ts';

const standardStart = { courseId: 'standard', options: {} };
const silkStart = { courseId: 'silk', options: {} };

test('start runs the course and options of the command', () => {
  const machine = applyCommand(createTestMachine(), 'start', {
    courseId: 'delicates',
    options: { spinMinutes: 2 },
  });

  const { state, courseId, options, commandId } = createSnapshot(machine);
  assert.deepEqual(
    [state, courseId, options?.spinMinutes, commandId],
    ['running', 'delicates', 2, 'command-1'],
  );
});

const rejections = [
  [
    'start with the door open',
    { doorClosed: false },
    'start',
    standardStart,
    'remoteNotReady',
  ],
  [
    'start with remote operation off',
    { remoteEnabled: false },
    'start',
    standardStart,
    'remoteNotReady',
  ],
  [
    'start during a run',
    { state: 'running' },
    'start',
    standardStart,
    'invalidState',
  ],
  [
    'start of a course outside the slot',
    {},
    'start',
    silkStart,
    'courseNotDownloaded',
  ],
  [
    'start of an unknown course',
    {},
    'start',
    { courseId: 'x', options: {} },
    'invalidPayload',
  ],
  [
    'resume with the door open',
    { state: 'paused', doorClosed: false },
    'resume',
    {},
    'remoteNotReady',
  ],
  [
    'pause on a model without runControl',
    { modelCode: 'SW-T300', state: 'running' },
    'pause',
    {},
    'unsupportedFeature',
  ],
  ['an unknown command type', {}, 'selfClean', {}, 'invalidPayload'],
] as const;

for (const [title, status, commandType, payload, reason] of rejections) {
  test(`${title} is rejected with ${reason}`, () => {
    const execution = runCommand(
      createTestMachine(status),
      commandType,
      payload,
    );

    assert.deepEqual(execution, { status: 'rejected', reason });
  });
}

test('start during a transfer is rejected with transferInProgress', () => {
  const machine = applyCommand(createTestMachine(), 'download', {
    courseId: 'silk',
  });

  assert.deepEqual(runCommand(machine, 'start', standardStart), {
    status: 'rejected',
    reason: 'transferInProgress',
  });
});

test('cancelReserve returns to idle without reporting a lost reservation', () => {
  const machine = applyCommand(createReservedMachine(), 'cancelReserve');

  assert.deepEqual([machine.state, machine.lostReservation], ['idle', null]);
});

test('stop ends the run with the outcome stopped', () => {
  const machine = applyCommand(createTestMachine({ state: 'running' }), 'stop');

  assert.deepEqual(
    [machine.state, machine.lastRun?.outcome],
    ['idle', 'stopped'],
  );
});

test('a completed download replaces the course in the slot', () => {
  const machine = applyCommand(
    createTestMachine({ downloadedCourseId: 'cashmere' }),
    'download',
    { courseId: 'silk' },
  );

  assert.equal(advanceMinutes(machine, 1).downloadedCourseId, 'silk');
});

test('a failed download keeps the course in the slot', () => {
  const machine = createTestMachine({ downloadedCourseId: 'cashmere' });
  machine.conditions.downloadMode = 'fail';

  const { downloadedCourseId, download } = advanceMinutes(
    applyCommand(machine, 'download', { courseId: 'silk' }),
    1,
  );

  assert.deepEqual(
    [downloadedCourseId, download?.state],
    ['cashmere', 'failed'],
  );
});

test('a run with automatic dosing takes the set dose from the tank', () => {
  const dosed = applyCommand(
    createTestMachine({ tankLevels: { detergent: 'low' } }),
    'doseSettings',
    {
      detergent: { brandId: null, mlPerLoad: 50 },
    },
  );

  const running = applyCommand(dosed, 'start', {
    courseId: 'standard',
    options: { autoDose: true },
  });

  assert.equal(
    dosed.tankVolumesMl.detergent - running.tankVolumesMl.detergent,
    50,
  );
});
