import { format } from 'date-fns';

import type { IconName } from '../../components/ui';
import type { Tone } from '../../theme';
import { formatTime, is24HourClock } from '../../utils/formatTime';
import { toPhoneDegrees } from '../../utils/temperature';
import {
  type DryingRating,
  type DryingVerdict,
  isWetHour,
  LAST_DRYING_HOUR,
  MAX_GOOD_RAIN_PERCENT,
} from './dryingVerdict';
import type { DayHour } from './forecastDays';

export const RATING_STYLES: Record<
  DryingRating,
  { label: string; icon: IconName; tone: Tone }
> = {
  good: { label: 'Good', icon: 'sunny', tone: 'success' },
  fair: { label: 'Fair', icon: 'partly-sunny', tone: 'warning' },
  indoor: { label: 'Indoor', icon: 'rainy', tone: 'primary' },
  unknown: { label: 'No verdict', icon: 'cloudy', tone: 'neutral' },
};

const MISSING_VALUE = '–';

export function formatTemperature(tempC: number | null): string {
  return tempC === null ? MISSING_VALUE : `${toPhoneDegrees(tempC)}°`;
}

export function formatPercent(percent: number | null): string {
  return percent === null ? MISSING_VALUE : `${percent}%`;
}

/** A date on which no zone changes its clock, so that every hour exists on the phone. */
function createClockTime(localHour: number): Date {
  return new Date(2001, 0, 10, localHour);
}

export function formatHour(localHour: number): string {
  return formatTime(createClockTime(localHour));
}

/** "06" or "6 AM". */
export function formatShortHour(localHour: number): string {
  return format(createClockTime(localHour), is24HourClock() ? 'HH' : 'h a');
}

function findLaterWetHour(hours: DayHour[]): DayHour | undefined {
  return hours.find(
    hour => hour.localHour > LAST_DRYING_HOUR && isWetHour(hour),
  );
}

export function getDryingAdvice(
  verdict: DryingVerdict,
  hours: DayHour[],
): string {
  if (verdict.rating === 'unknown')
    return 'Part of the forecast for the drying hours is missing.';
  if (verdict.rating === 'indoor') return 'Rain is likely, so dry it inside.';

  let advice = 'Hang it out.';
  if (verdict.rating === 'fair') {
    advice =
      verdict.maxPrecipProb > MAX_GOOD_RAIN_PERCENT
        ? 'Hang it out, but watch for showers.'
        : 'The air is humid, so it will dry slowly.';
  }
  const wetHour = findLaterWetHour(hours);
  return wetHour
    ? `${advice} Rain is likely by ${formatHour(wetHour.localHour)}.`
    : advice;
}

/** The figures that decided the verdict. */
export function formatVerdictReason(verdict: DryingVerdict): string | null {
  if (verdict.rating === 'unknown') return null;
  const rain = `Drying hours: ${verdict.maxPrecipProb}% rain`;
  // Rounding 69.9 up would show a good day at the 70% limit.
  return verdict.rating === 'indoor'
    ? rain
    : `${rain} · ${Math.floor(verdict.meanHumidity)}% humidity`;
}
