import type {
  Course,
  CourseHistoryEntry,
  RunOptions,
} from '../../api/generated';
import { findCourse } from '../../utils/courseLabels';
import { resolveRunOptions } from '../../utils/runOptions';

export type UsedCourse = { course: Course; options: RunOptions; count: number };

/** History in its order, without courses and option values that the catalog no longer allows. */
export function listUsedCourses(
  history: CourseHistoryEntry[],
  courses: Course[],
): UsedCourse[] {
  return history.flatMap(({ courseId, lastOptions, count }) => {
    const course = findCourse(courses, courseId);
    return course
      ? [{ course, options: resolveRunOptions(course, lastOptions), count }]
      : [];
  });
}
