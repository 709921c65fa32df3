import type Ionicons from '@expo/vector-icons/Ionicons';
import type { Course, CourseIcon } from '../api/generated';

type IconName = keyof typeof Ionicons.glyphMap;

const COURSE_ICONS: Record<CourseIcon, IconName> = {
  everyday: 'shirt-outline',
  quick: 'flash-outline',
  delicate: 'flower-outline',
  towel: 'layers-outline',
  bedding: 'bed-outline',
  sport: 'barbell-outline',
  shirt: 'briefcase-outline',
  baby: 'happy-outline',
  outerwear: 'snow-outline',
  dry: 'sparkles-outline',
  indoor: 'home-outline',
  hygiene: 'shield-checkmark-outline',
  eco: 'leaf-outline',
  night: 'moon-outline',
  stain: 'color-fill-outline',
  rinse: 'water-outline',
  maintenance: 'refresh-outline',
};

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

export function getCourseIcon(
  course: Pick<Course, 'icon'> | undefined,
): IconName {
  // A newer catalog can name an icon that this version lacks.
  return (course && COURSE_ICONS[course.icon]) ?? COURSE_ICONS.everyday;
}

/** "Rinse". */
export function getPhaseName(phase: string): string {
  return PHASE_LABELS[phase]?.name ?? 'Other';
}

/** "Rinsing". */
export function getPhaseActivity(phase: string | null): string {
  return PHASE_LABELS[phase ?? '']?.activity ?? 'Running';
}
