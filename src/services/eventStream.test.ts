import { createEventStream } from './eventStream';

/** Opens the real library on a fake XMLHttpRequest. As in production, an error closes the stream. */
function openStream() {
  const requests = [];
  class FakeRequest {
    static LOADING = 3;
    static DONE = 4;
    responseText = '';
    open() {}
    setRequestHeader() {}
    send = () => requests.push(this);
    abort = () => (this.readyState = 0);
    receive(text, { status = 200, isDone = false } = {}) {
      this.status = status;
      this.responseText += text;
      this.readyState = isDone ? FakeRequest.DONE : FakeRequest.LOADING;
      this.onreadystatechange();
    }
  }
  globalThis.XMLHttpRequest = FakeRequest;

  const onEvent = jest.fn();
  const onError = jest.fn(() => close());
  const close = createEventStream().open({
    url: '/events',
    token: 'token',
    onEvent,
    onError,
  });
  jest.runOnlyPendingTimers();
  return { requests, onEvent, onError };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('delivers an event that spans two chunks once', () => {
  const { requests, onEvent } = openStream();

  requests[0].receive('data: {"type":');
  requests[0].receive('"ready"}\n\n');

  expect(onEvent.mock.calls).toEqual([[{ type: 'ready' }]]);
});

it.each([401, 429, 503])(
  'reports status %i as an error, without a retry by the library',
  async status => {
    const { requests, onError } = openStream();

    requests[0].receive('{}', { status, isDone: true });
    await jest.runAllTimersAsync();

    expect(onError).toHaveBeenCalledTimes(1);
    expect(requests).toHaveLength(1);
  },
);

it('reopens a response that the server ends', async () => {
  const { requests } = openStream();

  requests[0].receive('', { isDone: true });
  await jest.runAllTimersAsync();

  expect(requests).toHaveLength(2);
});
