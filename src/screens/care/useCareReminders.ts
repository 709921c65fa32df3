import { useQuery } from '@tanstack/react-query';

import type { Appliance, CareReminder } from '../../api/generated';
import { type CareEditState, useCareEditStates } from '../../queries/careEdits';
import { careRemindersQueryOptions } from '../../queries/careReminders';
import { useNow } from '../../utils/useNow';
import { addDaysToDate, countDaysUntil, getLocalDate } from './careDates';

export interface CareReminderView extends CareReminder {
  /** Zero or less when the part is due. */
  daysUntilDue: number;
  hasUnsentEdit: boolean;
  /** Set when the server refused the latest edit. */
  editError: unknown;
}

function applyEdits(
  reminder: CareReminder,
  editStates: CareEditState[],
  today: string,
): CareReminderView {
  const edits = editStates.filter(
    ({ variables }) =>
      variables?.applianceId === reminder.applianceId &&
      variables.part === reminder.part,
  );
  const unsentEdits = edits.filter(edit => edit.status === 'pending');
  const edited = unsentEdits.reduce(
    (result, edit) => ({ ...result, ...edit.variables?.change }),
    reminder,
  );
  const nextDueAt = addDaysToDate(edited.lastCleanedAt, edited.intervalDays);
  return {
    ...edited,
    nextDueAt,
    daysUntilDue: countDaysUntil(nextDueAt, today),
    hasUnsentEdit: unsentEdits.length > 0,
    editError: edits.at(-1)?.error ?? null,
  };
}

/** The server's reminders with this phone's unsent edits applied. */
export function useCareReminders({ id, timeZone }: Appliance) {
  const { data, error, fetchStatus, refetch } = useQuery(
    careRemindersQueryOptions(id),
  );
  const editStates = useCareEditStates();
  const today = getLocalDate(useNow(), timeZone);
  const reminders = data?.map(reminder =>
    applyEdits(reminder, editStates, today),
  );
  return { data: reminders, error, fetchStatus, refetch, today };
}
