import { openReconnectingStream } from './reconnectingStream';

function openStream() {
  const connections = [];
  const eventStream = {
    open(options) {
      const connection = { ...options, close: jest.fn() };
      connections.push(connection);
      return connection.close;
    },
  };
  const close = openReconnectingStream(eventStream, {
    url: '/events',
    token: 'token',
    onEvent() {},
    onError() {},
  });
  return { connections, close };
}

function measureRetryDelayMs(connections) {
  const failedAtMs = Date.now();
  connections.at(-1).onError();
  jest.advanceTimersToNextTimer();
  return Date.now() - failedAtMs;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
  jest.mocked(Math.random).mockRestore();
});

it('doubles the retry delay up to its maximum', () => {
  const { connections } = openStream();

  const delaysMs = Array.from({ length: 7 }, () =>
    measureRetryDelayMs(connections),
  );

  expect(delaysMs).toEqual([500, 1000, 2000, 4000, 8000, 15_000, 15_000]);
});

it('resets the retry delay on an event', () => {
  const { connections } = openStream();
  measureRetryDelayMs(connections);

  connections.at(-1).onEvent({ type: 'ready' });

  expect(measureRetryDelayMs(connections)).toBe(500);
});

it('replaces a connection without a heartbeat for 60 s', () => {
  const { connections } = openStream();

  jest.advanceTimersByTime(61_000);

  expect(connections[0].close).toHaveBeenCalled();
  expect(connections).toHaveLength(2);
});

it('keeps the connection open while heartbeats arrive', () => {
  const { connections } = openStream();

  jest.advanceTimersByTime(50_000);
  connections[0].onEvent({ type: 'heartbeat' });
  jest.advanceTimersByTime(50_000);

  expect(connections).toHaveLength(1);
});

it('replaces a connection after 500 events, which bounds its memory', () => {
  const { connections } = openStream();

  for (let index = 0; index < 500; index++)
    connections[0].onEvent({ type: 'heartbeat' });

  expect(connections[0].close).toHaveBeenCalled();
  expect(connections).toHaveLength(2);
});

it('opens no connection for an error after close', () => {
  const { connections, close } = openStream();

  close();
  connections[0].onError();
  jest.advanceTimersByTime(120_000);

  expect(connections).toHaveLength(1);
});
