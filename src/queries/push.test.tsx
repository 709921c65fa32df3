import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';

import { createFakePushGateway } from '../../test/fakes/pushGateway';
import { registerPushToken } from '../api/generated';
import { ServicesContext } from '../context/ServicesContext';
import { usePushTokenRegistration } from './push';
import { createQueryClient } from './queryClient';

jest.mock('../api/generated');

const register = jest.mocked(registerPushToken);
const listSentBodies = () => register.mock.calls.map(([{ body }]) => body);
const advanceTimers = (durationMs = 10) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

async function renderRegistration(pushGateway = createFakePushGateway()) {
  const queryClient = createQueryClient();
  renderHook(usePushTokenRegistration, {
    wrapper: ({ children }) => (
      <ServicesContext value={{ pushGateway }}>
        <QueryClientProvider client={queryClient}>
          {children}
        </QueryClientProvider>
      </ServicesContext>
    ),
  });
  await advanceTimers();
  return pushGateway;
}

beforeEach(() => {
  jest.useFakeTimers();
  register.mockReset().mockResolvedValue({ status: 204 });
});
afterEach(() => jest.useRealTimers());

it('sends a rotated token only after the request for its predecessor has ended', async () => {
  let respond;
  register.mockReturnValueOnce(new Promise(resolve => (respond = resolve)));
  const pushGateway = await renderRegistration();
  const firstToken = pushGateway.token;

  pushGateway.rotateToken();
  await advanceTimers();
  expect(listSentBodies()).toMatchObject([firstToken]);

  respond({ status: 204 });
  await advanceTimers();
  expect(listSentBodies()).toMatchObject([firstToken, pushGateway.token]);
});

it('repeats a failed registration until it succeeds', async () => {
  register.mockRejectedValueOnce(new Error('HTTP 503'));
  await renderRegistration();

  await advanceTimers(60_000);

  expect(register).toHaveBeenCalledTimes(2);
});

it('repeats a failed request for the native token', async () => {
  const pushGateway = createFakePushGateway();
  jest
    .spyOn(pushGateway, 'registerToken')
    .mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));
  await renderRegistration(pushGateway);

  await advanceTimers(60_000);

  expect(listSentBodies()).toMatchObject([pushGateway.token]);
});

it('sends a changed zone and clock format on foreground', async () => {
  await renderRegistration();
  focusManager.setFocused(false);
  jest
    .mocked(getCalendars)
    .mockReturnValue([{ timeZone: 'Asia/Tokyo', uses24hourClock: false }]);

  focusManager.setFocused(true);
  await advanceTimers();

  expect(listSentBodies()).toMatchObject([
    { timeZone: 'Europe/London', uses24HourClock: true },
    { timeZone: 'Asia/Tokyo', uses24HourClock: false },
  ]);
});
