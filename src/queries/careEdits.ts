import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import type { ErrorCode } from '../api/errorMessages';
import type { CarePart } from '../api/generated';
import { useUserId } from '../context/AuthContext';
import {
  loadCareEdits,
  saveCareEdits,
  type StoredCareEdit,
} from '../services/careEditStore';

/** An edit with a `refusalCode` is not sent again, and stays in memory only to show its error. */
export type CareEdit = StoredCareEdit & { refusalCode?: ErrorCode };

function careEditsQueryOptions(userId: string) {
  return queryOptions({
    queryKey: ['careEdits', userId],
    queryFn: (): Promise<CareEdit[]> => loadCareEdits(userId).catch(() => []),
    staleTime: 'static',
    meta: { isTransient: true },
  });
}

/** The edits of all appliances that the server has not stored, oldest first. */
export function useCareEdits(): CareEdit[] {
  return useQuery(careEditsQueryOptions(useUserId())).data ?? [];
}

export function useUpdateCareEdits() {
  const queryClient = useQueryClient();
  const userId = useUserId();

  return async (update: (edits: CareEdit[]) => CareEdit[]) => {
    const options = careEditsQueryOptions(userId);
    await queryClient.ensureQueryData(options);
    const edits = update(queryClient.getQueryData(options.queryKey) ?? []);
    queryClient.setQueryData(options.queryKey, edits);
    await saveCareEdits(
      userId,
      edits.filter(edit => !edit.refusalCode),
    );
  };
}

/** Keeps one edit per field, which bounds the list, and clears the part's refused edits. */
function isSuperseded(edit: CareEdit, newEdit: CareEdit): boolean {
  return (
    edit.applianceId === newEdit.applianceId &&
    edit.part === newEdit.part &&
    (edit.refusalCode !== undefined ||
      Object.keys(edit.change).every(field => field in newEdit.change))
  );
}

/** Queues an edit for `useCareEditSync`. No other change waits for a connection. */
export function useEditCareReminder(applianceId: string, part: CarePart) {
  const updateEdits = useUpdateCareEdits();

  return (change: CareEdit['change']) => {
    const editedAt = new Date().toISOString();
    const newEdit = { id: randomUUID(), applianceId, part, change, editedAt };
    void updateEdits(edits => [
      ...edits.filter(edit => !isSuperseded(edit, newEdit)),
      newEdit,
    ]);
  };
}
