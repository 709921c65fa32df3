import { addDays, addHours, isAfter, lightFormat, parseISO } from 'date-fns';

import type { ForecastHour } from '../../api/generated';

export interface DayHour extends ForecastHour {
  /** 0 to 23 on the location's clock. */
  localHour: number;
}

export type DayName = 'today' | 'tomorrow';

export interface ForecastDays extends Record<DayName, DayHour[]> {
  currentHour: DayHour;
}

function getLocalDate(hour: ForecastHour): string {
  return hour.localTime.slice(0, 10);
}

/** Splits by the location's calendar, whatever the phone's zone. Null when every hour is past. */
export function splitForecastDays(
  forecastHours: ForecastHour[],
  now: Date,
): ForecastDays | null {
  const hours = forecastHours.map(hour => ({
    ...hour,
    localHour: Number(hour.localTime.slice(11, 13)),
  }));
  const currentHour = hours.find(hour => isAfter(addHours(hour.time, 1), now));
  if (!currentHour) return null;

  const todayDate = getLocalDate(currentHour);
  const tomorrowDate = lightFormat(
    addDays(parseISO(todayDate), 1),
    'yyyy-MM-dd',
  );
  return {
    currentHour,
    today: hours.filter(hour => getLocalDate(hour) === todayDate),
    tomorrow: hours.filter(hour => getLocalDate(hour) === tomorrowDate),
  };
}
