import {
  focusManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { isEventStreamOpen } from '../api/connectionState';
import { getApplianceStatus } from '../api/generated';
import { statusQueryOptions, storeStatus, useApplianceStatus } from './status';

jest.mock('../api/generated');

const APPLIANCE_ID = 'appliance-1';
const createStatus = version => ({ applianceId: APPLIANCE_ID, version });
const createQueryClient = () =>
  new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });

beforeEach(() => {
  jest
    .mocked(getApplianceStatus)
    .mockReset()
    .mockResolvedValue({ data: createStatus(5) });
});

describe('ordering', () => {
  it('ignores an event with a lower version', () => {
    const queryClient = createQueryClient();
    storeStatus(queryClient, createStatus(6));

    storeStatus(queryClient, createStatus(5));

    expect(
      queryClient.getQueryData(statusQueryOptions(APPLIANCE_ID).queryKey)
        .version,
    ).toBe(6);
  });

  it('prefers a newer event that arrived during the request to the response', async () => {
    const queryClient = createQueryClient();
    const response = queryClient.fetchQuery(statusQueryOptions(APPLIANCE_ID));

    storeStatus(queryClient, createStatus(6));

    expect((await response).version).toBe(6);
  });

  it('prefers the response to a higher version that was cached before the request', async () => {
    const queryClient = createQueryClient();
    storeStatus(queryClient, createStatus(6));

    expect(
      (await queryClient.fetchQuery(statusQueryOptions(APPLIANCE_ID))).version,
    ).toBe(5);
  });
});

describe('polling', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it.each([
    { isStreamOpen: true, isForeground: true, expectedPollCount: 1 },
    { isStreamOpen: false, isForeground: true, expectedPollCount: 12 },
    { isStreamOpen: false, isForeground: false, expectedPollCount: 0 },
  ])(
    'polls $expectedPollCount times a minute with isStreamOpen $isStreamOpen and isForeground $isForeground',
    async ({ isStreamOpen, isForeground, expectedPollCount }) => {
      isEventStreamOpen.set(isStreamOpen);
      focusManager.setFocused(isForeground);
      const queryClient = createQueryClient();
      renderHook(() => useApplianceStatus(APPLIANCE_ID), {
        wrapper: props => (
          <QueryClientProvider client={queryClient} {...props} />
        ),
      });
      jest.mocked(getApplianceStatus).mockClear();

      await act(() => jest.advanceTimersByTimeAsync(61_000));

      expect(getApplianceStatus).toHaveBeenCalledTimes(expectedPollCount);
    },
  );
});
