import { expect, it } from 'vitest';
import { EventStream } from './stream.ts';

it('disconnects a client that stops reading instead of buffering without bound', () => {
  const stream = new EventStream({}, {});

  for (let count = 0; count < 10_000; count += 1) {
    stream.sendHeartbeat();
  }

  expect(stream.body.destroyed).toBe(true);
});
