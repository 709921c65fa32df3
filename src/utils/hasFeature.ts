import type { Appliance, Model } from '../api/generated';

export function hasFeature(
  appliance: Appliance,
  feature: Model['features'][number],
): boolean {
  return appliance.model.features.includes(feature);
}
