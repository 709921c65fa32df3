import { ApiError } from '../api/errors';
import { createCommand, getCommand } from '../api/generated';
import { createCommandSender } from './commandSender';

jest.mock('../api/generated');

const PENDING = {
  id: 'command-1',
  applianceId: 'appliance-1',
  status: 'pending',
  reason: null,
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  jest.mocked(createCommand).mockResolvedValue({ data: PENDING });
  jest.mocked(getCommand).mockResolvedValue({ data: PENDING });
});

afterEach(() => jest.useRealTimers());

function sendPause() {
  const sender = createCommandSender();
  const request = { type: 'pause' } as const;
  const attempt = sender.createAttempt('appliance-1', request);
  return { sender, result: sender.sendCommand(attempt, request) };
}

it('resolves from an event without a further request', async () => {
  const { sender, result } = sendPause();
  await jest.advanceTimersByTimeAsync(100);

  sender.receiveEvent({ ...PENDING, status: 'accepted' });

  expect(await result).toBeNull();
  expect(getCommand).not.toHaveBeenCalled();
});

it('resolves from an event that arrives before the response', async () => {
  const { sender, result } = sendPause();

  sender.receiveEvent({
    ...PENDING,
    status: 'rejected',
    reason: 'invalidState',
  });

  expect(await result).toBe('invalidState');
});

it('ignores the event of another command and polls for its own result', async () => {
  jest
    .mocked(getCommand)
    .mockResolvedValue({ data: { ...PENDING, status: 'timedOut' } });
  const { sender, result } = sendPause();

  sender.receiveEvent({ ...PENDING, id: 'command-2', status: 'accepted' });
  await jest.advanceTimersByTimeAsync(2000);

  expect(await result).toBe('timedOut');
});

it('resolves as unconfirmed when every poll fails until the deadline', async () => {
  jest.mocked(getCommand).mockRejectedValue(new Error('Network Error'));
  const { result } = sendPause();

  await jest.advanceTimersByTimeAsync(36_000);

  expect(await result).toBe('unconfirmed');
});

it.each(['serviceUnavailable', 'internalError'] as const)(
  'resolves as unconfirmed on %s, which can follow the commit of the command',
  async code => {
    jest.mocked(createCommand).mockRejectedValue(new ApiError(code, code));

    expect(await sendPause().result).toBe('unconfirmed');
  },
);

it('stops polling when its waits are aborted', async () => {
  const { sender, result } = sendPause();
  await jest.advanceTimersByTimeAsync(100);

  sender.abortWaits();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await result).toBe('aborted');
  expect(getCommand).not.toHaveBeenCalled();
});
