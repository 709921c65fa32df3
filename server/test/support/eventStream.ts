import { get } from 'node:http';
import { once } from 'node:events';
import { createParser } from 'eventsource-parser';
import { expect, onTestFinished } from 'vitest';

/** Opens `GET /events` and resolves after its first `ready` event. */
export async function openEventStream(server, user) {
  const request = get(`${server.url}/events`, {
    agent: false,
    headers: { authorization: `Bearer ${user.token}` },
  });
  onTestFinished(() => void request.destroy());
  const [response] = await once(request, 'response');
  const events = [];
  const parser = createParser({
    onEvent: ({ data }) => events.push(JSON.parse(data)),
  });
  response.setEncoding('utf8').on('data', chunk => parser.feed(chunk));

  const stream = {
    events,
    response,
    ended: new Promise(resolve => response.once('close', resolve)),
    /** Resolves when an event that matches the partial `expectedEvent` has arrived. */
    async waitForEvent(expectedEvent) {
      await expect
        .poll(() => events)
        .toContainEqual(matchPartially(expectedEvent));
    },
  };
  await stream.waitForEvent({ type: 'ready' });
  return stream;
}

function matchPartially(expected) {
  if (expected?.constructor !== Object) {
    return expected;
  }
  const entries = Object.entries(expected).map(([key, value]) => [
    key,
    matchPartially(value),
  ]);
  return expect.objectContaining(Object.fromEntries(entries));
}
