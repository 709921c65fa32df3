import type { CourseTiming } from './definitions.ts';
import type { CourseOptions, Phase, RunOptions } from './schemas.ts';

export interface PhaseDuration {
  phase: Phase;
  minutes: number;
}

export function getDefaultOptions(ranges: CourseOptions): RunOptions {
  return Object.fromEntries(
    Object.entries(ranges).map(([key, range]) => [key, range.default]),
  );
}

/** Returns the phases in execution order, without those that `options` skips. */
export function computePhaseDurations(
  timing: CourseTiming,
  options: RunOptions,
): PhaseDuration[] {
  const washMinutes =
    timing.washMinutes +
    (timing.extraMinutesByTemperature[String(options.temperatureC)] ?? 0) +
    (timing.extraMinutesByWaterLevel[String(options.waterLevel)] ?? 0);
  const phases: PhaseDuration[] = [
    { phase: 'wash', minutes: washMinutes },
    {
      phase: 'rinse',
      minutes: timing.minutesPerRinse * (options.rinseCount ?? 0),
    },
    { phase: 'spin', minutes: options.spinMinutes ?? 0 },
    { phase: 'dry', minutes: options.dryMinutes ?? 0 },
  ];
  return phases.filter(({ minutes }) => minutes > 0);
}

export function sumPhaseMinutes(phases: PhaseDuration[]): number {
  return phases.reduce((total, { minutes }) => total + minutes, 0);
}
