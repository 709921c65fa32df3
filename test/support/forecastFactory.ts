import { addHours } from 'date-fns';

import type { ForecastHour } from '../../src/api/generated';
import type { DayHour } from '../../src/screens/weather/forecastDays';

/** Dry hours in Tokyo (UTC+9) from midnight on 2027-01-12. `overrides` is keyed by index. */
export function buildForecastHours(
  hourCount: number,
  overrides: Record<number, Partial<ForecastHour>> = {},
): DayHour[] {
  return Array.from({ length: hourCount }, (_, index) => ({
    time: addHours('2027-01-11T15:00:00Z', index).toISOString(),
    localTime: addHours('2027-01-12T00:00:00Z', index)
      .toISOString()
      .slice(0, 16),
    localHour: index % 24,
    tempC: 18,
    humidity: 50,
    precipProb: 0,
    ...overrides[index],
  }));
}
