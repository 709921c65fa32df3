import { ApiError } from '../../errors.ts';
import type { Catalog } from './catalog.ts';
import {
  computePhaseDurations,
  getDefaultOptions,
  sumPhaseMinutes,
  type PhaseDuration,
} from './phaseDurations.ts';
import { runOptionsSchema, type Course, type RunOptions } from './schemas.ts';

export interface RunPlan {
  course: Course;
  /** Every option of the course, with defaults applied. */
  options: RunOptions;
  durationMinutes: number;
  phases: PhaseDuration[];
}

const OPTION_KEYS = runOptionsSchema.keyof().options;

function assertOptionsAllowed(course: Course, options: RunOptions): void {
  for (const key of OPTION_KEYS) {
    const value = options[key];
    const allowedValues: unknown[] = course.options[key]?.values ?? [];
    if (value !== undefined && !allowedValues.includes(value)) {
      throw new ApiError(
        'invalidOption',
        `options.${key} is ${value}; course "${course.id}" allows [${allowedValues.join(', ')}]`,
      );
    }
  }
}

export function planRun(
  catalog: Catalog,
  modelCode: string,
  courseId: string,
  requestedOptions: RunOptions,
): RunPlan {
  const course = catalog.findCourse(modelCode, courseId);
  const timing = catalog.findCourseTiming(courseId);
  if (!course || !timing) {
    throw new ApiError(
      'unknownCourse',
      `courseId "${courseId}" is not available on model ${modelCode}`,
    );
  }
  assertOptionsAllowed(course, requestedOptions);
  const options = { ...getDefaultOptions(course.options), ...requestedOptions };
  const phases = computePhaseDurations(timing, options);
  return { course, options, durationMinutes: sumPhaseMinutes(phases), phases };
}
