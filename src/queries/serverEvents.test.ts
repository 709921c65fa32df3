import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { createQueryClient } from './queryClient';
import { dispatchServerEvent } from './serverEvents';

const queryKey = ['orders', 'appliance-1'];
const changedEvent = {
  type: 'changed',
  resource: 'orders',
  applianceId: 'appliance-1',
} as const;

const createQueryFn = () =>
  jest.fn().mockResolvedValueOnce('before').mockResolvedValue('after');

it.each([changedEvent, { type: 'ready' } as const])(
  'refetches a query whose first request was in flight during a $type event',
  async event => {
    const queryClient = createQueryClient();
    const unsubscribe = new QueryObserver(queryClient, {
      queryKey,
      queryFn: createQueryFn(),
    }).subscribe(() => {});

    dispatchServerEvent(queryClient, event);

    await waitFor(() =>
      expect(queryClient.getQueryData(queryKey)).toBe('after'),
    );
    unsubscribe();
  },
);

it('keeps an inactive query stale after a response that predates the event', async () => {
  const queryClient = createQueryClient();
  const response = queryClient.fetchQuery({
    queryKey,
    queryFn: createQueryFn(),
  });

  dispatchServerEvent(queryClient, changedEvent);

  await response;
  expect(queryClient.getQueryState(queryKey).isInvalidated).toBe(true);
});
