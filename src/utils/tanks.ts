import type { Tank, TankLevel } from '../api/generated';
import type { Tone } from '../theme';

export const TANKS: Tank[] = ['detergent', 'softener'];

export const TANK_NAMES: Record<Tank, string> = {
  detergent: 'Detergent',
  softener: 'Softener',
};

export const TANK_LEVEL_BADGES: Record<
  TankLevel,
  { label: string; tone: Tone }
> = {
  ok: { label: 'OK', tone: 'success' },
  low: { label: 'Low', tone: 'warning' },
  empty: { label: 'Empty', tone: 'danger' },
};

export const TANK_LEVEL_HINTS: Record<TankLevel, string> = {
  ok: 'Enough for now',
  low: 'Refill soon',
  empty: 'Refill now',
};

export function needsRefill(level: TankLevel | null): boolean {
  return level === 'low' || level === 'empty';
}

export function formatDose(mlPerLoad: number): string {
  return `${mlPerLoad} ml a load`;
}
