import type { Course, RunOptions } from '../api/generated';
import { formatDuration } from './formatDuration';
import { preventLineBreaks } from './preventLineBreaks';
import { resolveRunOptions } from './runOptions';
import { getTemperatureUnit, toPhoneDegrees } from './temperature';

const WATER_LEVEL_LABELS: Record<string, string> = {
  auto: 'Auto',
  low: 'Low',
  medium: 'Medium',
  high: 'High',
};

export function formatWaterLevel(waterLevel: string): string {
  return WATER_LEVEL_LABELS[waterLevel] ?? 'Other';
}

/** "40°C" or "104°F", in the phone's unit. */
export function formatWashTemperature(temperatureC: number): string {
  return `${toPhoneDegrees(temperatureC)}${getTemperatureUnit()}`;
}

/** For `spinMinutes` and `dryMinutes`, where 0 skips the phase. */
export function formatPhaseMinutes(minutes: number): string {
  return minutes === 0 ? 'Off' : formatDuration(minutes);
}

function listOptionLabels(options: RunOptions): string[] {
  const { waterLevel, temperatureC, rinseCount, spinMinutes, dryMinutes } =
    options;
  const labels: string[] = [];
  if (waterLevel !== undefined)
    labels.push(`${formatWaterLevel(waterLevel)} water`);
  if (temperatureC !== undefined)
    labels.push(formatWashTemperature(temperatureC));
  if (rinseCount !== undefined)
    labels.push(rinseCount === 1 ? '1 rinse' : `${rinseCount} rinses`);
  if (spinMinutes !== undefined)
    labels.push(
      spinMinutes === 0 ? 'No spin' : `${formatDuration(spinMinutes)} spin`,
    );
  if (dryMinutes) labels.push(`${formatDuration(dryMinutes)} drying`);
  return labels;
}

/** A line can break only after a separator. */
function joinLabels(labels: string[]): string {
  return labels.map(preventLineBreaks).join(`${preventLineBreaks(' ·')} `);
}

/** "Medium water · 40°C · 2 rinses · 6 min spin". Empty when no option is known. */
export function summarizeRunOptions(options: RunOptions | null): string {
  return joinLabels(listOptionLabels(options ?? {}));
}

/** Only what differs from the defaults of `course`. Empty when nothing does. */
export function summarizeChangedOptions(
  course: Course,
  options: RunOptions,
): string {
  const defaults = resolveRunOptions(course);
  const defaultLabels = listOptionLabels(defaults);
  const labels = listOptionLabels(options).filter(
    label => !defaultLabels.includes(label),
  );
  if (options.dryMinutes === 0 && defaults.dryMinutes) labels.push('No drying');
  if (options.autoDose === !defaults.autoDose)
    labels.push(options.autoDose ? 'Automatic dosing' : 'Manual dosing');
  return joinLabels(labels);
}
