import { format } from 'date-fns';
import { getLocales } from 'expo-localization';

import type { IconName } from '../../components/ui';
import type { Tone } from '../../theme';
import { formatTime, is24HourClock } from '../../utils/formatTime';
import {
  type DryingRating,
  type DryingVerdict,
  LAST_DRYING_HOUR,
  MAX_GOOD_RAIN_PERCENT,
  MIN_INDOOR_RAIN_PERCENT,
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

export function getTemperatureUnit(): '°C' | '°F' {
  return getLocales()[0].temperatureUnit === 'fahrenheit' ? '°F' : '°C';
}

export function formatTemperature(tempC: number | null): string {
  if (tempC === null) return MISSING_VALUE;
  return `${Math.round(getTemperatureUnit() === '°F' ? tempC * 1.8 + 32 : tempC)}°`;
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

function describeLaterRain(hours: DayHour[]): string | null {
  const wetHour = hours.find(
    hour =>
      hour.localHour > LAST_DRYING_HOUR &&
      hour.precipProb !== null &&
      hour.precipProb >= MIN_INDOOR_RAIN_PERCENT,
  );
  return wetHour ? `Rain is likely by ${formatHour(wetHour.localHour)}.` : null;
}

/** Advice, then the figures that decided the verdict. */
export function describeVerdict(
  verdict: DryingVerdict,
  hours: DayHour[],
): string {
  if (verdict.rating === 'unknown')
    return 'Part of the forecast for the drying hours is missing.';
  if (verdict.rating === 'indoor')
    return `Dry it inside. The chance of rain reaches ${verdict.maxPrecipProb}%.`;

  const humidity = Math.floor(verdict.meanHumidity);
  let reason = `Hang it out. Humidity is about ${humidity}%, with little chance of rain.`;
  if (verdict.rating === 'fair') {
    reason =
      verdict.maxPrecipProb > MAX_GOOD_RAIN_PERCENT
        ? `Hang it out if you’re nearby. The chance of rain reaches ${verdict.maxPrecipProb}%.`
        : `It will dry slowly outside. Humidity is about ${humidity}%.`;
  }
  const laterRain = describeLaterRain(hours);
  return laterRain ? `${reason} ${laterRain}` : reason;
}
