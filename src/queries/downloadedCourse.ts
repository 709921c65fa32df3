import { useQuery } from '@tanstack/react-query';
import { statusQueryOptions } from './status';

/** The course in the download slot: null if it is empty, undefined until the status has loaded. */
export function useDownloadedCourseId(applianceId: string) {
  return useQuery({
    ...statusQueryOptions(applianceId),
    select: status => status.downloadedCourseId,
  }).data;
}
