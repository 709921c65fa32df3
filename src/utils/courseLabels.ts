import Ionicons from '@expo/vector-icons/Ionicons';
import type { Course } from '../api/generated';

type IconName = keyof typeof Ionicons.glyphMap;

const PHASE_LABELS: Record<string, { name: string; activity: string }> = {
  wash: { name: 'Wash', activity: 'Washing' },
  rinse: { name: 'Rinse', activity: 'Rinsing' },
  spin: { name: 'Spin', activity: 'Spinning' },
  dry: { name: 'Dry', activity: 'Drying' },
};

export function findCourse(
  courses: Course[] | undefined,
  courseId: string | null,
) {
  return courses?.find(course => course.id === courseId);
}

/** Newer firmware can report a course that the catalog lacks; its id is never shown. */
export function getCourseName(
  course: Pick<Course, 'name'> | undefined,
): string {
  return course?.name ?? 'Other course';
}

function isIconName(icon: string): icon is IconName {
  return icon in Ionicons.glyphMap;
}

export function getCourseIcon(
  course: Pick<Course, 'icon'> | undefined,
): IconName {
  return course && isIconName(course.icon) ? course.icon : 'shirt-outline';
}

/** "Rinse". */
export function getPhaseName(phase: string): string {
  return PHASE_LABELS[phase]?.name ?? 'Other';
}

/** "Rinsing". */
export function getPhaseActivity(phase: string | null): string {
  return PHASE_LABELS[phase ?? '']?.activity ?? 'Running';
}
