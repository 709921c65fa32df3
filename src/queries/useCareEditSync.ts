import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { ErrorCode } from '../api/errorMessages';
import { getErrorCode } from '../api/errors';
import { updateCareReminder } from '../api/generated';
import { useIsConnected } from '../context/connection';
import { type CareEdit, useCareEdits, useUpdateCareEdits } from './careEdits';
import { careRemindersQueryOptions } from './careReminders';

const RETRY_DELAY_MS = 5000;
const RETRYABLE_ERROR_CODES: ErrorCode[] = [
  'noConnection',
  'serviceUnavailable',
  'internalError',
  'rateLimited',
  'unauthenticated',
];

/** Sends the queued care edits in order. A repeat is harmless, because `editedAt` decides. */
export function useCareEditSync(): void {
  const queryClient = useQueryClient();
  const updateEdits = useUpdateCareEdits();
  const isConnected = useIsConnected();
  const nextEdit = useCareEdits().find(edit => !edit.refusalCode);

  /** Resolves to true if the edit must be sent again. */
  const sendEdit = useEffectEvent(
    async (edit: CareEdit, signal: AbortSignal) => {
      const { id, applianceId, part, change, editedAt } = edit;
      try {
        const { data: reminders } = await updateCareReminder({
          path: { id: applianceId, part },
          body: { ...change, editedAt },
          signal,
        });
        const { queryKey } = careRemindersQueryOptions(applianceId);
        // A request that started before the edit was stored would overwrite the result.
        await queryClient.cancelQueries({ queryKey });
        queryClient.setQueryData(queryKey, reminders);
        void updateEdits(edits => edits.filter(other => other.id !== id));
      } catch (error) {
        if (signal.aborted) return false;
        const refusalCode = getErrorCode(error);
        if (RETRYABLE_ERROR_CODES.includes(refusalCode)) return true;
        void updateEdits(edits =>
          edits.map(other =>
            other.id === id ? { ...edit, refusalCode } : other,
          ),
        );
      }
      return false;
    },
  );

  useEffect(() => {
    if (!nextEdit || !isConnected) return;
    const controller = new AbortController();
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    const sendWithRetry = async () => {
      const shouldRetry = await sendEdit(nextEdit, controller.signal);
      if (shouldRetry && !controller.signal.aborted)
        retryTimer = setTimeout(sendWithRetry, RETRY_DELAY_MS);
    };
    void sendWithRetry();

    return () => {
      controller.abort();
      clearTimeout(retryTimer);
    };
  }, [nextEdit, isConnected]);
}
