import type {
  Course,
  Goal,
  ItemTag,
  RunOptions,
  SoilLevel,
} from '../../api/generated';
import { resolveRunOptions } from '../runOptions';
import {
  fitOptionsToLimits,
  type CareLimits,
  type CourseRecommendation,
} from './careLimits';

export interface SearchCriteria {
  item?: ItemTag;
  soilLevel?: SoilLevel;
  goal?: Goal;
}

export type Criterion = keyof SearchCriteria;

export interface SearchResult extends CourseRecommendation {
  metCriteria: Criterion[];
  unmetCriteria: Criterion[];
}

const CRITERIA: Criterion[] = ['item', 'soilLevel', 'goal'];
/** Each weight exceeds the sum of the smaller ones, so the order is a strict priority. */
const CRITERION_WEIGHTS: Record<Criterion, number> = {
  item: 4,
  goal: 2,
  soilLevel: 1,
};
const NEAREST_RESULT_LIMIT = 3;

/** What the care label of a typical item of each type allows. */
const ITEM_LIMITS: Record<ItemTag, CareLimits> = {
  everyday: { maxTemperatureC: 40 },
  towels: { maxTemperatureC: 60 },
  bedding: { maxTemperatureC: 60 },
  shirts: { maxTemperatureC: 40 },
  denim: { maxTemperatureC: 30, maxTumbleHeat: 'low' },
  darks: { maxTemperatureC: 30, maxTumbleHeat: 'low' },
  sportswear: { maxTemperatureC: 40, maxTumbleHeat: 'none' },
  babyClothes: { maxTemperatureC: 60, maxTumbleHeat: 'low' },
  workwear: { maxTemperatureC: 60 },
  outerwear: {
    maxTemperatureC: 30,
    maxAgitation: 'veryMild',
    maxTumbleHeat: 'low',
  },
  curtains: {
    maxTemperatureC: 30,
    maxAgitation: 'veryMild',
    maxTumbleHeat: 'none',
  },
  delicates: {
    maxTemperatureC: 30,
    maxAgitation: 'veryMild',
    maxTumbleHeat: 'none',
  },
  wool: {
    maxTemperatureC: 30,
    maxAgitation: 'handWash',
    maxTumbleHeat: 'none',
  },
};

function isCandidate(course: Course, { item, goal }: SearchCriteria): boolean {
  if (!course.care || (item && course.care.unsafeItemTags.includes(item)))
    return false;
  return (
    course.phases.includes('wash') &&
    (goal === 'dry' || !course.phases.includes('dry'))
  );
}

function getPreferredOptions(
  course: Course,
  { item, soilLevel, goal }: SearchCriteria,
): RunOptions {
  const options = resolveRunOptions(course);
  const { temperatureC, dryMinutes } = course.options;
  if (goal === 'dry' && dryMinutes?.default === 0) {
    options.dryMinutes =
      dryMinutes.values[Math.floor(dryMinutes.values.length / 2)];
  }
  if (temperatureC && goal === 'energySaving') {
    options.temperatureC = Math.min(...temperatureC.values);
  } else if (
    temperatureC &&
    item &&
    (goal === 'hygiene' || soilLevel === 'heavy')
  ) {
    // Only a known item has a limit that caps this temperature.
    options.temperatureC = Math.max(...temperatureC.values);
  }
  return options;
}

function evaluateCourse(
  course: Course,
  criteria: SearchCriteria,
): SearchResult[] {
  const { item, soilLevel, goal } = criteria;
  const limits = item ? ITEM_LIMITS[item] : {};
  const options = fitOptionsToLimits(
    course,
    getPreferredOptions(course, criteria),
    limits,
  );
  if (!options) return [];

  const isMet: Record<Criterion, boolean> = {
    item: course.itemTags.some(tag => tag === item),
    soilLevel: course.soilLevels.some(level => level === soilLevel),
    goal:
      goal === 'dry'
        ? Boolean(options.dryMinutes)
        : course.goals.some(tag => tag === goal),
  };
  const givenCriteria = CRITERIA.filter(criterion => criteria[criterion]);
  return [
    {
      course,
      options,
      metCriteria: givenCriteria.filter(criterion => isMet[criterion]),
      unmetCriteria: givenCriteria.filter(criterion => !isMet[criterion]),
    },
  ];
}

function computeScore({ metCriteria }: SearchResult): number {
  return metCriteria.reduce(
    (score, criterion) => score + CRITERION_WEIGHTS[criterion],
    0,
  );
}

/** A course lists its main item and its main goal first. */
function countSpecialties(
  { course }: SearchResult,
  { item, goal }: SearchCriteria,
): number {
  return (
    (item && course.itemTags[0] === item ? 1 : 0) +
    (goal && course.goals[0] === goal ? 1 : 0)
  );
}

/**
 * Returns the safe courses that meet every criterion, best first, with ties in
 * catalog order. When none does, returns the nearest safe ones and `isExact` false.
 */
export function searchCourses(
  courses: Course[],
  criteria: SearchCriteria,
): { isExact: boolean; results: SearchResult[] } {
  const rankedResults = courses
    .filter(course => isCandidate(course, criteria))
    .flatMap(course => evaluateCourse(course, criteria))
    .sort(
      (left, right) =>
        computeScore(right) - computeScore(left) ||
        countSpecialties(right, criteria) - countSpecialties(left, criteria),
    );
  const exactResults = rankedResults.filter(
    result => result.unmetCriteria.length === 0,
  );
  return exactResults.length > 0
    ? { isExact: true, results: exactResults }
    : { isExact: false, results: rankedResults.slice(0, NEAREST_RESULT_LIMIT) };
}
