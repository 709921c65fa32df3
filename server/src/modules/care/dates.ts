import { tz } from '@date-fns/tz';
import { addDays, format, parseISO } from 'date-fns';

const DATE_FORMAT = 'yyyy-MM-dd';
const NOTIFICATION_TIME = '09:00';

/** Returns the `YYYY-MM-DD` date of `instant` in `timeZone`. */
export function getLocalDate(instant: Date, timeZone: string): string {
  return format(instant, DATE_FORMAT, { in: tz(timeZone) });
}

export function addDaysToDate(date: string, dayCount: number): string {
  const midnight = parseISO(date, { in: tz('UTC') });
  return format(addDays(midnight, dayCount), DATE_FORMAT);
}

export function getNotificationTime(dueDate: string, timeZone: string): Date {
  const localTime = parseISO(`${dueDate}T${NOTIFICATION_TIME}`, {
    in: tz(timeZone),
  });
  // A TZDate serializes with its zone's offset; callers expect a plain Date.
  return new Date(localTime.getTime());
}
