import { ApiError } from '../../errors.ts';
import type { Model } from '../catalog/schemas.ts';
import type { DoseSettingsPayload } from '../commands/schemas.ts';
import { tankSchema } from '../status/schemas.ts';
import { BRANDS } from './brands.ts';

export function assertValidDoseSettings(
  model: Model,
  payload: DoseSettingsPayload,
): void {
  const { doseLimits, modelCode } = model;
  if (!doseLimits) {
    throw new ApiError(
      'unsupportedFeature',
      `Model ${modelCode} has no dosing tanks`,
    );
  }
  for (const tank of tankSchema.options) {
    const dose = payload[tank];
    if (!dose) {
      continue;
    }
    const { brandId, mlPerLoad } = dose;
    if (mlPerLoad < doseLimits.minMl || mlPerLoad > doseLimits.maxMl) {
      throw new ApiError(
        'invalidDose',
        `${tank}.mlPerLoad is ${mlPerLoad}; expected ${doseLimits.minMl} to ${doseLimits.maxMl}`,
      );
    }
    if (
      brandId !== null &&
      !BRANDS.some(brand => brand.id === brandId && brand.tank === tank)
    ) {
      throw new ApiError(
        'unknownBrand',
        `${tank}.brandId "${brandId}" is not a ${tank} brand`,
      );
    }
  }
}
