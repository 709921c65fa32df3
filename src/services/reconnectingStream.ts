import type { EventStream, EventStreamOptions } from './eventStream';

// The server sends a heartbeat every 25 s.
const IDLE_TIMEOUT_MS = 60_000;
const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
// XMLHttpRequest keeps the whole response in memory, about 1.5 KB for a status event.
const MAX_EVENTS_PER_CONNECTION = 500;

/** Exponential backoff with jitter, so that phones do not reconnect together after an outage. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(
    INITIAL_RETRY_DELAY_MS * 2 ** failureCount,
    MAX_RETRY_DELAY_MS,
  );
  return delayMs * (0.5 + Math.random() / 2);
}

/** Reopens the stream after an error or an idle timeout, until the returned function is called. */
export function openReconnectingStream(
  eventStream: EventStream,
  options: EventStreamOptions,
): () => void {
  let closeConnection: (() => void) | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function replaceTimer(callback: () => void, delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function disconnect() {
    clearTimeout(timer);
    closeConnection?.();
    closeConnection = null;
  }

  function handleError() {
    if (!closeConnection) return;
    disconnect();
    replaceTimer(connect, getRetryDelayMs(failureCount++));
    options.onError();
  }

  function connect() {
    let eventCount = 0;
    replaceTimer(handleError, IDLE_TIMEOUT_MS);
    closeConnection = eventStream.open({
      ...options,
      onEvent(event) {
        failureCount = 0;
        replaceTimer(handleError, IDLE_TIMEOUT_MS);
        options.onEvent(event);
        if (++eventCount === MAX_EVENTS_PER_CONNECTION) {
          disconnect();
          connect();
        }
      },
      onError: handleError,
    });
  }

  connect();
  return disconnect;
}
