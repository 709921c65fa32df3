import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ReportQueue } from './reportQueue.ts';

function createQueue(reportCount: number): ReportQueue {
  const queue = new ReportQueue({ lastSequence: 0, reports: [] });
  for (let index = 0; index < reportCount; index += 1) queue.add({});
  return queue;
}

test('unacknowledged reports are resent in order', () => {
  const queue = createQueue(3);
  queue.takeSendable(0);
  queue.acknowledge(1);

  queue.markAllUnsent();

  assert.deepEqual(queue.takeSendable(0), [{ sequence: 2 }, { sequence: 3 }]);
});

test('at most 10 reports are sent in a second', () => {
  const queue = createQueue(15);

  const counts = [0, 999, 1000].map(time => queue.takeSendable(time).length);

  assert.deepEqual(counts, [10, 0, 5]);
});

test('at most 20 reports are unacknowledged', () => {
  const queue = createQueue(30);

  const counts = [0, 1000, 2000].map(time => queue.takeSendable(time).length);

  assert.deepEqual(counts, [10, 10, 0]);
});
