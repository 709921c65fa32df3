import {
  differenceInCalendarDays,
  format,
  isSameDay,
  isSameYear,
} from 'date-fns';
import { getCalendars } from 'expo-localization';

/** A `Date`, epoch milliseconds or ISO 8601. Every function here uses the phone's zone. */
type Instant = Date | number | string;

const RELATIVE_DAY_NAMES: Record<number, string> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
};

export function is24HourClock(): boolean {
  return getCalendars()[0].uses24hourClock ?? true;
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "18:00" or "6:00 PM". */
export function formatTime(instant: Instant): string {
  return format(instant, is24HourClock() ? 'HH:mm' : 'h:mm a');
}

/** "Mar 27", with the year when it is not the year of `now`. */
export function formatDate(instant: Instant, now = new Date()): string {
  return format(instant, isSameYear(instant, now) ? 'MMM d' : 'MMM d, yyyy');
}

/** "today", "tomorrow", "yesterday" or "Mar 27", for use inside a sentence. */
export function formatDay(instant: Instant, now = new Date()): string {
  return (
    RELATIVE_DAY_NAMES[differenceInCalendarDays(instant, now)] ??
    formatDate(instant, now)
  );
}

/** "tomorrow at 07:00" or "Mar 27 at 07:00", for use inside a sentence. */
export function formatDayAndTime(instant: Instant, now = new Date()): string {
  return `${formatDay(instant, now)} at ${formatTime(instant)}`;
}

/** The time alone on the day of `now`, otherwise the day and the time. */
export function formatTimestamp(instant: Instant, now = new Date()): string {
  return isSameDay(instant, now)
    ? formatTime(instant)
    : formatDayAndTime(instant, now);
}

/** "at 18:00" on the day of `now`, otherwise "tomorrow at 07:00". */
export function formatTimeWithPreposition(
  instant: Instant,
  now = new Date(),
): string {
  return isSameDay(instant, now)
    ? `at ${formatTime(instant)}`
    : formatDayAndTime(instant, now);
}

/** "Europe/London" becomes "London". */
export function formatTimeZone(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

function haveSameClock(firstZone: string, secondZone: string): boolean {
  if (firstZone === secondZone) return true;
  const now = new Date();
  try {
    return (
      now.toLocaleString('en-US', { timeZone: firstZone }) ===
      now.toLocaleString('en-US', { timeZone: secondZone })
    );
  } catch {
    // Hermes uses the system's zone database, which can lack a renamed zone.
    return false;
  }
}

/** The phone's zone as "London time", or null when it is unknown or now shows the time of `applianceTimeZone`. */
export function getPhoneZoneLabel(applianceTimeZone: string): string | null {
  const { timeZone } = getCalendars()[0];
  return timeZone && !haveSameClock(timeZone, applianceTimeZone)
    ? `${formatTimeZone(timeZone)} time`
    : null;
}
