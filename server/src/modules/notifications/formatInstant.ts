import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns';

/** What a phone registered with its push token. */
export interface PhoneClock {
  timeZone: string | null;
  uses24HourClock: boolean;
}

const UNKNOWN_CLOCK: PhoneClock = { timeZone: null, uses24HourClock: false };

/**
 * "Jan 11 at 14:05" or "Jan 11 at 2:05 PM (New York time)". The zone is the phone's, or the
 * appliance's if that is unknown, and is named unless the two are known to be the same.
 */
export function formatInstant(
  instant: Date,
  applianceTimeZone: string,
  phoneClock = UNKNOWN_CLOCK,
): string {
  const timeZone = phoneClock.timeZone ?? applianceTimeZone;
  const text = format(
    new TZDate(instant, timeZone),
    `MMM d 'at' ${phoneClock.uses24HourClock ? 'HH:mm' : 'h:mm a'}`,
  );
  if (phoneClock.timeZone === applianceTimeZone) {
    return text;
  }
  const city = timeZone.slice(timeZone.lastIndexOf('/') + 1);
  return `${text} (${city.replaceAll('_', ' ')} time)`;
}
