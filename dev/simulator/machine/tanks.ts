export const TANK_LEVELS = ['ok', 'low', 'empty'] as const;
export const FULL_TANK_ML = 1000;

const LOW_TANK_ML = 200;
const DEFAULT_DOSE_ML = 30;

export type Tank = 'detergent' | 'softener';
export type TankLevel = (typeof TANK_LEVELS)[number];
export type Dose = { brandId: string | null; mlPerLoad: number };
export type Doses = Record<Tank, Dose | null>;

export const VOLUME_ML_BY_LEVEL: Record<TankLevel, number> = {
  ok: FULL_TANK_ML,
  low: LOW_TANK_ML,
  empty: 0,
};

export function getTankLevel(volumeMl: number): TankLevel {
  if (volumeMl <= 0) return 'empty';
  return volumeMl <= LOW_TANK_ML ? 'low' : 'ok';
}

export function dispenseDoses(
  volumesMl: Record<Tank, number>,
  doses: Doses,
): Record<Tank, number> {
  const getRemainingMl = (tank: Tank) =>
    Math.max(0, volumesMl[tank] - (doses[tank]?.mlPerLoad ?? DEFAULT_DOSE_ML));
  return {
    detergent: getRemainingMl('detergent'),
    softener: getRemainingMl('softener'),
  };
}
