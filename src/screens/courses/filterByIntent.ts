import type { Course } from '../../api/generated';

export function filterByIntent(
  courses: Course[],
  intent: 'reserve' | undefined,
): Course[] {
  return intent === 'reserve'
    ? courses.filter(course => course.reservable)
    : courses;
}
