import { clamp, differenceInMilliseconds, isAfter, subHours } from 'date-fns';
import { millisecondsInHour } from 'date-fns/constants';

import type { Course, RunEstimate } from '../../api/generated';
import {
  type DryingRating,
  FIRST_DRYING_HOUR,
  LAST_DRYING_HOUR,
} from './dryingVerdict';
import type { DayHour } from './forecastDays';

/** How long wet laundry may wait in the drum when the reservation window ends too early. */
const MAX_WAIT_MS = 3 * millisecondsInHour;

/** The first suitable course in catalog order that needs no download. */
export function selectWeatherCourse(
  courses: Course[],
  rating: DryingRating,
): Course | undefined {
  const everydayWashes = courses.filter(
    course =>
      course.kind !== 'downloadable' &&
      course.itemTags.includes('everyday') &&
      course.phases.includes('wash'),
  );
  const washWithoutDrying = everydayWashes.find(
    course => !course.phases.includes('dry'),
  );
  if (rating !== 'indoor') return washWithoutDrying;
  return (
    everydayWashes.find(course => course.goals.includes('dry')) ??
    everydayWashes.find(course => course.goals.includes('indoorDrying')) ??
    washWithoutDrying
  );
}

export type FinishProposal =
  | { type: 'finish'; finishAt: Date }
  | { type: 'tooEarly'; reservableFrom: Date }
  | { type: 'tooLate' };

/** The finish inside the reservation window that is nearest to the start of the drying hours. */
export function proposeFinish(
  hours: DayHour[],
  {
    earliestFinishAt,
    latestFinishAt,
  }: NonNullable<RunEstimate['reservationWindow']>,
  maxReserveHours: number,
): FinishProposal {
  const firstHour = hours.find(hour => hour.localHour === FIRST_DRYING_HOUR);
  const lastHour = hours.find(hour => hour.localHour === LAST_DRYING_HOUR);
  if (!firstHour || !lastHour || isAfter(earliestFinishAt, lastHour.time))
    return { type: 'tooLate' };

  if (differenceInMilliseconds(firstHour.time, latestFinishAt) > MAX_WAIT_MS) {
    return {
      type: 'tooEarly',
      reservableFrom: subHours(firstHour.time, maxReserveHours),
    };
  }
  return {
    type: 'finish',
    finishAt: clamp(firstHour.time, {
      start: earliestFinishAt,
      end: latestFinishAt,
    }),
  };
}
