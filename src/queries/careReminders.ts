import { queryOptions } from '@tanstack/react-query';

import { listCareReminders } from '../api/generated';

/** The reminders as the server has them, without this phone's unsent edits. */
export function careRemindersQueryOptions(applianceId: string) {
  return queryOptions({
    queryKey: ['careReminders', applianceId],
    queryFn: async () =>
      (await listCareReminders({ path: { id: applianceId } })).data,
  });
}
