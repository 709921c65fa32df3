import type { DayHour, DayName, ForecastDays } from './forecastDays';

export const FIRST_DRYING_HOUR = 9;
export const LAST_DRYING_HOUR = 15;

export const MAX_GOOD_RAIN_PERCENT = 20;
const MIN_INDOOR_RAIN_PERCENT = 50;
const GOOD_HUMIDITY_LIMIT_PERCENT = 70;
const DRYING_HOUR_COUNT = LAST_DRYING_HOUR - FIRST_DRYING_HOUR + 1;

export type DryingVerdict =
  | { rating: 'good' | 'fair'; maxPrecipProb: number; meanHumidity: number }
  | { rating: 'indoor'; maxPrecipProb: number }
  | { rating: 'unknown' };

export type DryingRating = DryingVerdict['rating'];

export function isDryingHour({ localHour }: DayHour): boolean {
  return localHour >= FIRST_DRYING_HOUR && localHour <= LAST_DRYING_HOUR;
}

export function isWetHour({ precipProb }: DayHour): boolean {
  return precipProb !== null && precipProb >= MIN_INDOOR_RAIN_PERCENT;
}

/** The day whose drying hours are under way or still to come. */
export function getNextDryingDay({ currentHour }: ForecastDays): DayName {
  return currentHour.localHour >= LAST_DRYING_HOUR ? 'tomorrow' : 'today';
}

/** `hours` are those of one day. Missing data gives `unknown`, unless a known hour is wet enough. */
export function getDryingVerdict(hours: DayHour[]): DryingVerdict {
  const dryingHours = hours.filter(isDryingHour);
  const temperatures = dryingHours.flatMap(hour => hour.tempC ?? []);
  const precipProbs = dryingHours.flatMap(hour => hour.precipProb ?? []);
  const humidities = dryingHours.flatMap(hour => hour.humidity ?? []);

  const maxPrecipProb = Math.max(...precipProbs);
  if (dryingHours.some(isWetHour)) return { rating: 'indoor', maxPrecipProb };
  if (
    [temperatures, precipProbs, humidities].some(
      values => values.length < DRYING_HOUR_COUNT,
    )
  ) {
    return { rating: 'unknown' };
  }

  const meanHumidity =
    humidities.reduce((sum, humidity) => sum + humidity) / humidities.length;
  const isGood =
    maxPrecipProb <= MAX_GOOD_RAIN_PERCENT &&
    meanHumidity < GOOD_HUMIDITY_LIMIT_PERCENT;
  return { rating: isGood ? 'good' : 'fair', maxPrecipProb, meanHumidity };
}
