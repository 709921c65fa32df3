import type { Model } from '../../../server/src/modules/catalog/schemas.ts';
import { MINUTE_MS, type Run } from './state.ts';

const MOTOR_WH_PER_MINUTE = 2;
const DRYER_WH_PER_MINUTE = 8;
const WATER_HEAT_WH_PER_LITER_KELVIN = 1.16;
const TAP_TEMPERATURE_C = 20;
const LITERS_PER_FILL = { low: 14, auto: 17, medium: 19, high: 24 };

/** Plausible figures for the completed share of a run, not measured ones. */
export function measureConsumption(model: Model, run: Run) {
  // Top-load washers without a dryer have no meters.
  if (model.family === 'top') {
    return { energyWh: null, waterLiters: null };
  }
  const {
    waterLevel = 'auto',
    temperatureC = TAP_TEMPERATURE_C,
    rinseCount = 0,
    dryMinutes = 0,
  } = run.options;
  const litersPerFill = LITERS_PER_FILL[waterLevel];
  const washFillCount = run.phases.some(({ phase }) => phase === 'wash')
    ? 1
    : 0;
  const heatingWh =
    litersPerFill *
    Math.max(0, temperatureC - TAP_TEMPERATURE_C) *
    WATER_HEAT_WH_PER_LITER_KELVIN;
  const totalWh =
    run.durationMinutes * MOTOR_WH_PER_MINUTE +
    dryMinutes * DRYER_WH_PER_MINUTE +
    heatingWh;
  const completedShare = run.elapsedMs / (run.durationMinutes * MINUTE_MS);
  return {
    energyWh: Math.round(totalWh * completedShare),
    waterLiters: Math.round(
      litersPerFill * (washFillCount + rinseCount) * completedShare,
    ),
  };
}
