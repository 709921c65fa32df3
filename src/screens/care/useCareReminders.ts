import { useQuery } from '@tanstack/react-query';

import type { ErrorCode } from '../../api/errorMessages';
import type { Appliance, CareReminder } from '../../api/generated';
import { type CareEdit, useCareEdits } from '../../queries/careEdits';
import { careRemindersQueryOptions } from '../../queries/careReminders';
import { useNow } from '../../utils/useNow';
import { addDaysToDate, countDaysUntil, getLocalDate } from './careDates';

export interface CareReminderView extends CareReminder {
  /** Zero or less when the part is due. */
  daysUntilDue: number;
  hasUnsentEdit: boolean;
  /** Set when the server refused an edit since the part's last change. */
  refusalCode: ErrorCode | undefined;
}

function applyEdits(
  reminder: CareReminder,
  allEdits: CareEdit[],
  today: string,
): CareReminderView {
  const edits = allEdits.filter(
    ({ applianceId, part }) =>
      applianceId === reminder.applianceId && part === reminder.part,
  );
  const unsentEdits = edits.filter(edit => !edit.refusalCode);
  const edited = unsentEdits.reduce(
    (result, edit) => ({ ...result, ...edit.change }),
    reminder,
  );
  const nextDueAt = addDaysToDate(edited.lastCleanedAt, edited.intervalDays);
  return {
    ...edited,
    nextDueAt,
    daysUntilDue: countDaysUntil(nextDueAt, today),
    hasUnsentEdit: unsentEdits.length > 0,
    refusalCode: edits.find(edit => edit.refusalCode)?.refusalCode,
  };
}

/** The server's reminders with this phone's unsent edits applied. */
export function useCareReminders({ id, timeZone }: Appliance) {
  const { data, error, fetchStatus, refetch } = useQuery(
    careRemindersQueryOptions(id),
  );
  const edits = useCareEdits();
  const today = getLocalDate(useNow(), timeZone);
  const reminders = data?.map(reminder => applyEdits(reminder, edits, today));
  return { data: reminders, error, fetchStatus, refetch, today };
}
