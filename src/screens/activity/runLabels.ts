import { millisecondsInMinute } from 'date-fns/constants';

import type { Run, RunOutcome } from '../../api/generated';
import type { Tone } from '../../theme';
import { formatDuration } from '../../utils/formatDuration';

const WATT_HOURS_PER_KILOWATT_HOUR = 1000;

export const OUTCOME_BADGES: Record<RunOutcome, { label: string; tone: Tone }> =
  {
    finished: { label: 'Finished', tone: 'success' },
    stopped: { label: 'Stopped', tone: 'neutral' },
    error: { label: 'Error', tone: 'danger' },
  };

/** Null when the appliance reported no start, or one after the end. */
export function formatRunDuration({
  startedAt,
  endedAt,
}: Pick<Run, 'startedAt' | 'endedAt'>): string | null {
  if (startedAt === null) return null;
  const minutes =
    (Date.parse(endedAt) - Date.parse(startedAt)) / millisecondsInMinute;
  if (minutes < 0) return null;
  return minutes < 1 ? 'Under 1 min' : formatDuration(minutes);
}

export function formatStarter(
  { startedBy, isRemote }: Pick<Run, 'startedBy' | 'isRemote'>,
  userId: string | null,
): string {
  if (!isRemote) return 'At the washer';
  if (!startedBy) return 'By a former member';
  return startedBy.userId === userId ? 'By you' : `By ${startedBy.displayName}`;
}

/** The number alone: two decimals for one run's typical use, one for larger totals. */
export function formatKilowattHours(energyWh: number): string {
  const kilowattHours = energyWh / WATT_HOURS_PER_KILOWATT_HOUR;
  return kilowattHours.toLocaleString('en-US', {
    maximumFractionDigits: kilowattHours < 1 ? 2 : 1,
  });
}

export function formatEnergy(energyWh: number): string {
  return `${formatKilowattHours(energyWh)} kWh`;
}

export function formatCount(count: number): string {
  return count.toLocaleString('en-US');
}

export function formatWater(waterLiters: number): string {
  return `${formatCount(waterLiters)} L`;
}
