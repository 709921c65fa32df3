import { get } from 'node:http';

import { createParser } from 'eventsource-parser';

import type { EventStream } from '../../src/services/eventStream';

/** Reads the real server's events through Node's HTTP client, because Jest has no XMLHttpRequest. */
export function createNodeEventStream(): EventStream {
  return {
    open({ url, token, onEvent, onError }) {
      const parser = createParser({
        onEvent: ({ data }) => onEvent(JSON.parse(data)),
      });
      const request = get(
        url,
        { headers: { Authorization: `Bearer ${token}` }, agent: false },
        response => {
          response.setEncoding('utf8').on('data', parser.feed);
        },
      );
      // An error is followed by `close`.
      request.on('error', () => {}).on('close', onError);
      return () => request.off('close', onError).destroy();
    },
  };
}
