import type { Model } from '../api/generated';

export function describeModel({ modelCode, capacityKg }: Model): string {
  return `${modelCode} · ${capacityKg} kg`;
}
