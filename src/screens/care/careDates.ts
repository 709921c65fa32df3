import {
  addDays,
  differenceInCalendarDays,
  format,
  parse,
  parseISO,
} from 'date-fns';

import { formatDay } from '../../utils/formatTime';

// Care dates are `YYYY-MM-DD` strings in the appliance's time zone.
const DATE_FORMAT = 'yyyy-MM-dd';

export function getLocalDate(instant: Date, timeZone: string): string {
  try {
    const text = instant.toLocaleDateString('en-US', { timeZone });
    return format(parse(text, 'M/d/yyyy', instant), DATE_FORMAT);
  } catch {
    // Hermes uses the system's zone database, which can be older than `timeZone`.
    return format(instant, DATE_FORMAT);
  }
}

export function addDaysToDate(date: string, dayCount: number): string {
  return format(addDays(parseISO(date), dayCount), DATE_FORMAT);
}

export function countDaysUntil(date: string, today: string): number {
  return differenceInCalendarDays(parseISO(date), parseISO(today));
}

/** "today", "tomorrow", "yesterday" or "Mar 27". */
export function formatCareDate(date: string, today: string): string {
  return formatDay(parseISO(date), parseISO(today));
}

export function formatDayCount(dayCount: number): string {
  return dayCount === 1 ? '1 day' : `${dayCount} days`;
}
