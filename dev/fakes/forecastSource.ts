import { addDays, setHours, startOfDay } from 'date-fns';

import type {
  SourceHour,
  ForecastSource,
} from '../../server/src/gateways/forecastSource.ts';

/** Values for each hour of a day, from midnight. */
interface DayPattern {
  tempC: number[];
  humidity: number[];
  precipProb: (number | null)[];
}

// prettier-ignore
const goodDay: DayPattern = {
  tempC:      [14, 13, 13, 12, 12, 13, 14, 15, 16, 17, 19, 20, 21, 22, 22, 21, 20, 19, 17, 16, 16, 15, 15, 14],
  humidity:   [74, 76, 77, 78, 79, 77, 73, 68, 63, 58, 55, 52, 50, 49, 49, 53, 60, 68, 77, 80, 79, 78, 76, 75],
  precipProb: [ 0,  0,  0,  0,  0,  0,  0,  0,  5,  5,  5, 10, 10, 10, 10, 15, 30, 45, 60, 55, 40, 25, 15, 10],
};

// prettier-ignore
const fairDay: DayPattern = {
  tempC:      [13, 13, 12, 12, 12, 12, 13, 13, 14, 15, 16, 17, 18, 18, 19, 18, 17, 17, 16, 15, 14, 14, 13, 13],
  humidity:   [80, 81, 82, 83, 83, 82, 80, 76, 73, 70, 67, 65, 64, 66, 68, 68, 67, 68, 70, 73, 75, 77, 78, 79],
  precipProb: [10, 10, 10,  5,  5, 10, 10, 15, 15, 20, 20, 25, 30, 35, 35, 30, 25, 20, 15, 10, 10,  5,  5,  5],
};

// prettier-ignore
const indoorDay: DayPattern = {
  tempC:      [12, 12, 11, 11, 11, 11, 11, 12, 12, 13, 13, 14, 14, 15, 15, 14, 14, 13, 13, 12, 12, 12, 11, 11],
  humidity:   [84, 85, 86, 87, 88, 88, 89, 89, 90, 90, 92, 93, 94, 93, 92, 90, 88, 87, 86, 86, 85, 85, 84, 84],
  precipProb: [20, 20, 25, 25, 30, 30, 35, 40, 45, 60, 75, 85, 90, 90, 80, 70, 55, 45, 35, 30, 25, 20, 20, 15],
};

const dayWithoutRainData: DayPattern = { ...fairDay, precipProb: [] };

/** Today and the next two days, chosen by latitude so that every verdict can be seen. */
function selectDayPatterns(lat: number): DayPattern[] {
  if (lat < 0) return [dayWithoutRainData, fairDay, goodDay];
  if (lat < 45) return [goodDay, indoorDay, fairDay];
  return [fairDay, goodDay, indoorDay];
}

function createHours(dayStart: Date, pattern: DayPattern): SourceHour[] {
  return pattern.tempC.map((tempC, hour) => ({
    time: setHours(dayStart, hour).toISOString(),
    tempC,
    humidity: pattern.humidity[hour] ?? null,
    precipProb: pattern.precipProb[hour] ?? null,
  }));
}

export type ForecastBehavior = 'succeed' | 'fail';

/** Every location is in this process's time zone. */
export function createDevForecastSource(clock: {
  now(): Date;
}): ForecastSource & { setBehavior(behavior: ForecastBehavior): void } {
  let currentBehavior: ForecastBehavior = 'succeed';
  return {
    isAvailable: true,
    setBehavior(behavior) {
      currentBehavior = behavior;
    },
    fetchForecast({ lat }) {
      if (currentBehavior === 'fail') {
        return Promise.reject(new Error('Forecast source behavior is "fail"'));
      }
      const today = startOfDay(clock.now());
      return Promise.resolve({
        timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
        hours: selectDayPatterns(lat).flatMap((pattern, dayIndex) =>
          createHours(addDays(today, dayIndex), pattern),
        ),
      });
    },
  };
}
