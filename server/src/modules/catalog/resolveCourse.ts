import type { CourseDefinition, ModelDefinition } from './definitions.ts';
import {
  computePhaseDurations,
  getDefaultOptions,
  sumPhaseMinutes,
} from './phaseDurations.ts';
import {
  courseSchema,
  type Course,
  type CourseOptions,
  type Feature,
} from './schemas.ts';

const FEATURE_BY_KIND: Record<Course['kind'], Feature | null> = {
  builtin: null,
  appOnly: 'appCourses',
  downloadable: 'download',
};

function hasDryer(model: ModelDefinition): boolean {
  return model.family === 'drumDryer' || model.family === 'topDryer';
}

export function supportsCourse(
  model: ModelDefinition,
  course: CourseDefinition,
): boolean {
  const requiredFeature = FEATURE_BY_KIND[course.kind];
  const { temperatureC, dryMinutes } = course.options;
  return (
    course.families.includes(model.family) &&
    (!requiredFeature || model.features.includes(requiredFeature)) &&
    (!course.courseSet || model.courseSets.includes(course.courseSet)) &&
    (!temperatureC || temperatureC.default <= model.maxTemperatureC) &&
    (!dryMinutes || dryMinutes.default === 0 || hasDryer(model))
  );
}

function resolveOptions(
  model: ModelDefinition,
  course: CourseDefinition,
): CourseOptions {
  const options = { ...course.options };
  if (!hasDryer(model)) {
    delete options.dryMinutes;
  }
  if (!model.features.includes('autoDose')) {
    delete options.autoDose;
  }
  if (options.temperatureC) {
    options.temperatureC = {
      ...options.temperatureC,
      values: options.temperatureC.values.filter(
        temperatureC => temperatureC <= model.maxTemperatureC,
      ),
    };
  }
  return options;
}

/** Narrows a course definition to what the hardware of `model` can do. */
export function resolveCourse(
  model: ModelDefinition,
  course: CourseDefinition,
): Course {
  const options = resolveOptions(model, course);
  const phases = computePhaseDurations(
    course.timing,
    getDefaultOptions(options),
  );
  return courseSchema.parse({
    ...course,
    options,
    defaultMinutes: sumPhaseMinutes(phases),
    phases: phases.map(({ phase }) => phase),
    reservable: course.reservable && model.features.includes('reserve'),
    care: course.care && {
      ...course.care,
      tumbleHeat: options.dryMinutes ? course.care.tumbleHeat : null,
    },
  });
}
