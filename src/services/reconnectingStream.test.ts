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

test('the retry delay doubles up to its maximum', () => {
  const { connections } = openStream();

  const delaysMs = Array.from({ length: 7 }, () =>
    measureRetryDelayMs(connections),
  );

  expect(delaysMs).toEqual([500, 1000, 2000, 4000, 8000, 15_000, 15_000]);
});

test('an event resets the retry delay', () => {
  const { connections } = openStream();
  measureRetryDelayMs(connections);

  connections.at(-1).onEvent({ type: 'ready' });

  expect(measureRetryDelayMs(connections)).toBe(500);
});

test('a connection without a heartbeat for 60 s is replaced', () => {
  const { connections } = openStream();

  jest.advanceTimersByTime(61_000);

  expect(connections[0].close).toHaveBeenCalled();
  expect(connections).toHaveLength(2);
});

test('a heartbeat keeps the connection open', () => {
  const { connections } = openStream();

  jest.advanceTimersByTime(50_000);
  connections[0].onEvent({ type: 'heartbeat' });
  jest.advanceTimersByTime(50_000);

  expect(connections).toHaveLength(1);
});

test('a connection is replaced after 500 events, which bounds its memory', () => {
  const { connections } = openStream();

  for (let index = 0; index < 500; index++)
    connections[0].onEvent({ type: 'heartbeat' });

  expect(connections[0].close).toHaveBeenCalled();
  expect(connections).toHaveLength(2);
});

test('an error after close opens no connection', () => {
  const { connections, close } = openStream();

  close();
  connections[0].onError();
  jest.advanceTimersByTime(120_000);

  expect(connections).toHaveLength(1);
});
