import type { Course } from '../../api/generated';

const DOWNLOAD_FIRST_BADGE = {
  label: 'Download first',
  tone: 'warning',
} as const;

/** Marks a course that is known to be missing from the appliance. */
export function getDownloadBadge(
  { id, kind }: Course,
  downloadedCourseId: string | null | undefined,
) {
  const isMissing =
    kind === 'downloadable' &&
    downloadedCourseId !== undefined &&
    downloadedCourseId !== id;
  return isMissing ? DOWNLOAD_FIRST_BADGE : undefined;
}
