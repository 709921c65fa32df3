import type {
  Agitation,
  Course,
  RunOptions,
  TumbleHeat,
} from '../../api/generated';

/** The harshest treatment that a garment allows. An absent key sets no limit. */
export interface CareLimits {
  allowsWashing?: false;
  allowsBleach?: false;
  allowsSpin?: false;
  maxTemperatureC?: number;
  maxAgitation?: Agitation;
  maxTumbleHeat?: TumbleHeat | 'none';
}

export type CareViolation =
  | 'washing'
  | 'agitation'
  | 'temperature'
  | 'bleach'
  | 'spin'
  | 'tumbleDrying'
  | 'tumbleHeat';

export interface CourseRecommendation {
  course: Course;
  options: RunOptions;
}

export const AGITATION_RANKS: Record<Agitation, number> = {
  handWash: 0,
  veryMild: 1,
  mild: 2,
  normal: 3,
};

const ADJUSTABLE_OPTIONS = [
  { key: 'temperatureC', violations: ['temperature'] },
  { key: 'spinMinutes', violations: ['spin'] },
  { key: 'dryMinutes', violations: ['tumbleDrying', 'tumbleHeat'] },
] as const;

/** `options` must be complete: an absent option counts as skipped. */
export function findCareViolations(
  course: Course,
  options: RunOptions,
  limits: CareLimits,
): CareViolation[] {
  const { temperatureC = 0, spinMinutes = 0, dryMinutes = 0 } = options;
  const { maxAgitation = 'normal', maxTemperatureC = Infinity } = limits;
  const agitation = course.care?.agitation ?? 'normal';
  const violations: CareViolation[] = [];

  if (limits.allowsWashing === false) violations.push('washing');
  if (AGITATION_RANKS[agitation] > AGITATION_RANKS[maxAgitation]) {
    violations.push('agitation');
  }
  if (temperatureC > maxTemperatureC) violations.push('temperature');
  if (limits.allowsBleach === false && course.care?.usesOxygenBleach) {
    violations.push('bleach');
  }
  if (limits.allowsSpin === false && spinMinutes > 0) violations.push('spin');
  if (dryMinutes > 0 && limits.maxTumbleHeat === 'none') {
    violations.push('tumbleDrying');
  }
  if (
    dryMinutes > 0 &&
    limits.maxTumbleHeat === 'low' &&
    course.care?.tumbleHeat !== 'low'
  ) {
    violations.push('tumbleHeat');
  }
  return violations;
}

/**
 * Lowers each of `preferredOptions` to the highest allowed value within `limits`.
 * Returns null when the course exceeds `limits` at every setting.
 */
export function fitOptionsToLimits(
  course: Course,
  preferredOptions: RunOptions,
  limits: CareLimits,
): RunOptions | null {
  const options = { ...preferredOptions };
  for (const { key, violations } of ADJUSTABLE_OPTIONS) {
    const fittingValues = (course.options[key]?.values ?? []).filter(value => {
      const found = findCareViolations(course, { [key]: value }, limits);
      return (
        value <= (options[key] ?? 0) &&
        !violations.some(item => found.includes(item))
      );
    });
    if (fittingValues.length > 0) options[key] = Math.max(...fittingValues);
  }
  return findCareViolations(course, options, limits).length === 0
    ? options
    : null;
}
