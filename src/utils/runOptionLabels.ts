import type { RunOptions } from '../api/generated';
import { formatDuration } from './formatDuration';
import { preventLineBreaks } from './preventLineBreaks';

export type RunOptionKey = keyof RunOptions;

export const RUN_OPTION_TITLES: Record<RunOptionKey, string> = {
  waterLevel: 'Water level',
  temperatureC: 'Temperature',
  rinseCount: 'Rinses',
  spinMinutes: 'Spin',
  dryMinutes: 'Drying',
  autoDose: 'Automatic dosing',
};

const WATER_LEVEL_LABELS: Record<string, string> = {
  auto: 'Auto',
  low: 'Low',
  medium: 'Medium',
  high: 'High',
};

export function formatWaterLevel(waterLevel: string): string {
  return WATER_LEVEL_LABELS[waterLevel] ?? 'Other';
}

/** Always Celsius, the unit that care labels and the appliance's panel use. */
export function formatWashTemperature(temperatureC: number): string {
  return `${temperatureC}°C`;
}

/** For `spinMinutes` and `dryMinutes`, where 0 skips the phase. */
export function formatPhaseMinutes(minutes: number): string {
  return minutes === 0 ? 'Off' : formatDuration(minutes);
}

/** "Medium water · 40°C · 2 rinses · 6 min spin". Empty when no option is known. */
export function summarizeRunOptions(options: RunOptions | null): string {
  const { waterLevel, temperatureC, rinseCount, spinMinutes, dryMinutes } =
    options ?? {};
  const parts: string[] = [];
  if (waterLevel !== undefined)
    parts.push(`${formatWaterLevel(waterLevel)} water`);
  if (temperatureC !== undefined)
    parts.push(formatWashTemperature(temperatureC));
  if (rinseCount !== undefined)
    parts.push(rinseCount === 1 ? '1 rinse' : `${rinseCount} rinses`);
  if (spinMinutes !== undefined) {
    parts.push(
      spinMinutes === 0 ? 'No spin' : `${formatDuration(spinMinutes)} spin`,
    );
  }
  if (dryMinutes) parts.push(`${formatDuration(dryMinutes)} drying`);
  return parts.map(preventLineBreaks).join(' · ');
}
