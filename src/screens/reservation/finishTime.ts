import {
  addDays,
  getHours,
  getMinutes,
  isAfter,
  isBefore,
  isSameDay,
  isEqual,
  max,
  set,
  subDays,
} from 'date-fns';
import { millisecondsInMinute } from 'date-fns/constants';
import { formatDayAndTime } from '../../utils/formatTime';

export type ReservationWindow = {
  earliestFinishAt: string;
  latestFinishAt: string;
};

export type QuickChoice = { label: string; finishAt: Date };

const STEP_MS = 15 * millisecondsInMinute;
const EVENING_HOUR = 18;
const MORNING_HOUR = 7;

function setTimeOfDay(day: Date, hours: number, minutes = 0): Date {
  return set(day, { hours, minutes, seconds: 0, milliseconds: 0 });
}

/** Rounds to the nearest 15 minutes. A time of day that has passed today means tomorrow. */
export function resolveFinishTime(pickedAt: Date, now: Date): Date {
  const hasPassed = isSameDay(pickedAt, now) && isBefore(pickedAt, now);
  // addDays keeps the time of day over a clock change, where a day is not 24 hours long.
  const finishAt = hasPassed ? addDays(pickedAt, 1) : pickedAt;
  // Rounds the instant, because a local time is ambiguous in the hour that a clock change repeats.
  return new Date(Math.round(finishAt.getTime() / STEP_MS) * STEP_MS);
}

/** The finish after the user changed the day or the time of day of `currentFinishAt` to `pickedAt`. */
export function applyPickedTime(
  pickedAt: Date,
  currentFinishAt: Date,
  window: ReservationWindow,
  now: Date,
): Date {
  const finishAt = resolveFinishTime(pickedAt, now);
  // A picked day is kept, so a time of day that has passed on it has to move.
  if (!isSameDay(pickedAt, currentFinishAt))
    return isBefore(pickedAt, now)
      ? new Date(window.earliestFinishAt)
      : finishAt;

  const dayEarlierAt = subDays(finishAt, 1);
  return isAfter(finishAt, window.latestFinishAt) &&
    !isBefore(dayEarlierAt, window.earliestFinishAt)
    ? dayEarlierAt
    : finishAt;
}

/** The message for a `finishAt` outside `window`, or null. */
export function getFinishTimeError(
  finishAt: Date,
  window: ReservationWindow,
  now: Date,
): string | null {
  if (isBefore(finishAt, window.earliestFinishAt)) {
    return `That’s too soon. The earliest finish is ${formatDayAndTime(window.earliestFinishAt, now)}.`;
  }
  if (isAfter(finishAt, window.latestFinishAt)) {
    return `That’s too far ahead. The latest finish is ${formatDayAndTime(window.latestFinishAt, now)}.`;
  }
  return null;
}

/** The distinct choices inside `window`. `lastFinishAt` contributes only its time of day. */
export function listQuickChoices(
  window: ReservationWindow,
  now: Date,
  lastFinishAt: string | null,
): QuickChoice[] {
  const isBeforeMorning = getHours(now) < MORNING_HOUR;
  const choices = [
    { label: 'This evening', finishAt: setTimeOfDay(now, EVENING_HOUR) },
    isBeforeMorning
      ? { label: 'This morning', finishAt: setTimeOfDay(now, MORNING_HOUR) }
      : {
          label: 'Tomorrow morning',
          finishAt: setTimeOfDay(addDays(now, 1), MORNING_HOUR),
        },
  ];
  if (lastFinishAt) {
    const sameTimeToday = setTimeOfDay(
      now,
      getHours(lastFinishAt),
      getMinutes(lastFinishAt),
    );
    const finishAt = resolveFinishTime(sameTimeToday, now);
    if (!choices.some(choice => isEqual(choice.finishAt, finishAt))) {
      choices.push({ label: 'Same as last time', finishAt });
    }
  }
  return choices
    .filter(choice => getFinishTimeError(choice.finishAt, window, now) === null)
    .sort(
      (first, second) => first.finishAt.getTime() - second.finishAt.getTime(),
    );
}

/** The latest finish that the user reserved, for any course. */
export function findLastFinishAt(
  history: { lastFinishAt: string | null }[],
): string | null {
  const finishTimes = history.flatMap(entry => entry.lastFinishAt ?? []);
  return finishTimes.length > 0 ? max(finishTimes).toISOString() : null;
}
