import {
  type Mutation,
  type MutationState,
  type QueryClient,
  matchMutation,
  useMutation,
  useMutationState,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { getErrorCode } from '../api/errors';
import {
  type CarePart,
  type CareReminder,
  updateCareReminder,
} from '../api/generated';
import { careRemindersQueryOptions } from './careReminders';

export type CareChange = { lastCleanedAt: string } | { intervalDays: number };

interface CareEdit {
  applianceId: string;
  part: CarePart;
  change: CareChange;
  editedAt: string;
}

export type CareEditState = MutationState<CareReminder[], unknown, CareEdit>;

const MUTATION_KEY = ['careEdit'];
const RETRY_DELAY_MS = 5000;
const TRANSIENT_ERROR_CODES = [
  'noConnection',
  'serviceUnavailable',
  'internalError',
  'rateLimited',
];

/** A retry outlives its query client, and must not be sent with the next account's token. */
const unmountedClients = new WeakSet<QueryClient>();

/**
 * Care edits are the only mutations that wait for a connection and are persisted.
 * A restored mutation has no functions of its own, so it takes them from these defaults.
 */
export function registerCareEditDefaults(queryClient: QueryClient): void {
  queryClient.setMutationDefaults<CareReminder[], unknown, CareEdit>(
    MUTATION_KEY,
    {
      networkMode: 'online',
      // One scope sends the edits in the order in which they were made.
      scope: { id: 'careEdits' },
      gcTime: Infinity,
      retry: (_failureCount, error) =>
        !unmountedClients.has(queryClient) &&
        TRANSIENT_ERROR_CODES.includes(getErrorCode(error)),
      retryDelay: RETRY_DELAY_MS,
      async mutationFn({ applianceId, part, change, editedAt }) {
        if (unmountedClients.has(queryClient))
          throw new Error('The session of this care edit has ended');
        const path = { id: applianceId, part };
        return (
          await updateCareReminder({ path, body: { ...change, editedAt } })
        ).data;
      },
      async onSuccess(reminders, { applianceId }) {
        const { queryKey } = careRemindersQueryOptions(applianceId);
        // A request that started before the edit was stored would overwrite the result.
        await queryClient.cancelQueries({ queryKey });
        queryClient.setQueryData(queryKey, reminders);
      },
    },
  );
}

export function isPendingCareEdit(mutation: Mutation): boolean {
  return matchMutation(
    { mutationKey: MUTATION_KEY, status: 'pending' },
    mutation,
  );
}

/** Sends the restored edits. Mount it once, after the cache has been restored. */
export function useCareEditSync(): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    unmountedClients.delete(queryClient);
    // `resumePausedMutations` would skip an edit that was in flight when the app ended.
    const mutations = queryClient
      .getMutationCache()
      .getAll()
      .filter(isPendingCareEdit);
    void Promise.allSettled(mutations.map(mutation => mutation.continue()));
    return () => void unmountedClients.add(queryClient);
  }, [queryClient]);
}

/** This phone's edits for all appliances, oldest first. */
export function useCareEditStates(): CareEditState[] {
  return useMutationState<CareEditState>({
    filters: { mutationKey: MUTATION_KEY },
  });
}

export function useEditCareReminder(applianceId: string, part: CarePart) {
  const { mutate } = useMutation<CareReminder[], unknown, CareEdit>({
    mutationKey: MUTATION_KEY,
  });
  return (change: CareChange) =>
    mutate({ applianceId, part, change, editedAt: new Date().toISOString() });
}
