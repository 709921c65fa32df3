import { tz } from '@date-fns/tz';
import {
  addHours,
  addMinutes,
  roundToNearestMinutes,
  subMinutes,
  type RoundingMethod,
} from 'date-fns';
import { ApiError } from '../../errors.ts';

interface ReservationWindow {
  earliestFinishAt: Date;
  latestFinishAt: Date;
}

/** Every zone's offset is a multiple of 15 minutes, and UTC has no repeated hour. */
function roundToQuarterHour(time: Date, roundingMethod: RoundingMethod): Date {
  return new Date(
    roundToNearestMinutes(time, {
      nearestTo: 15,
      roundingMethod,
      in: tz('UTC'),
    }),
  );
}

export function getReservationWindow(
  now: Date,
  durationMinutes: number,
  maxReserveHours: number,
): ReservationWindow {
  return {
    earliestFinishAt: roundToQuarterHour(
      addMinutes(now, durationMinutes),
      'ceil',
    ),
    latestFinishAt: roundToQuarterHour(addHours(now, maxReserveHours), 'floor'),
  };
}

/** Rounds `requestedFinishAt` to 15 minutes, then validates it against `window`. */
export function scheduleReservation(
  requestedFinishAt: Date,
  durationMinutes: number,
  window: ReservationWindow,
) {
  const finishAt = roundToQuarterHour(requestedFinishAt, 'round');
  if (finishAt < window.earliestFinishAt) {
    throw new ApiError(
      'finishTooEarly',
      `finishAt must not be before ${window.earliestFinishAt.toISOString()}`,
    );
  }
  if (finishAt > window.latestFinishAt) {
    throw new ApiError(
      'finishTooLate',
      `finishAt must not be after ${window.latestFinishAt.toISOString()}`,
    );
  }
  return {
    startAt: subMinutes(finishAt, durationMinutes).toISOString(),
    finishAt: finishAt.toISOString(),
  };
}
