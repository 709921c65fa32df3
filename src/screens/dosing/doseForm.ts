import type { ApplianceStatus, Brand, Dose, Tank } from '../../api/generated';
import { TANKS } from '../../utils/tanks';
import { type DoseLimits, parseDose } from './parseDose';

/** `brandId` is null for "Other", whose `amount` the user types. */
export interface DoseDraft {
  brandId: string | null;
  amount: string;
}

export type DoseDrafts = Partial<Record<Tank, DoseDraft>>;

/** A brand that has left the catalog shows as "Other". */
export function toDoseDraft(dose: Dose, brands: Brand[]): DoseDraft {
  const brand = brands.find(({ id }) => id === dose.brandId);
  return { brandId: brand?.id ?? null, amount: String(dose.mlPerLoad) };
}

export function getBrandDose(
  { mlPerLoadStd }: Brand,
  { minMl, maxMl }: DoseLimits,
): number {
  return Math.min(Math.max(mlPerLoadStd, minMl), maxMl);
}

/** Sorts each draft into a dose to send or an error. A draft equal to the saved dose is neither. */
export function reviewDoseDrafts(
  drafts: DoseDrafts,
  savedDoses: ApplianceStatus['doses'],
  limits: DoseLimits,
) {
  const payload: Partial<Record<Tank, Dose>> = {};
  const errors: Partial<Record<Tank, string>> = {};
  for (const tank of TANKS) {
    const draft = drafts[tank];
    if (!draft) continue;
    const result = parseDose(draft.amount, limits);
    const saved = savedDoses[tank];
    if ('error' in result) {
      errors[tank] = result.error;
    } else if (
      saved?.brandId !== draft.brandId ||
      saved.mlPerLoad !== result.mlPerLoad
    ) {
      payload[tank] = { brandId: draft.brandId, mlPerLoad: result.mlPerLoad };
    }
  }
  const unsavedTanks = TANKS.filter(tank => payload[tank] ?? errors[tank]);
  return { payload, errors, unsavedTanks };
}
