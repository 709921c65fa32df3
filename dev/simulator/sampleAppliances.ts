import type { Catalog } from '../../server/src/modules/catalog/catalog.ts';

export function getSampleSerialNumber(modelCode: string): string {
  return `${modelCode}-0001`;
}

/** One appliance of each model, known to the dev server and the simulator. */
export function listSampleAppliances(catalog: Catalog) {
  return catalog.models.map(({ modelCode }) => ({
    modelCode,
    serialNumber: getSampleSerialNumber(modelCode),
    factorySecret: `development-secret-of-${modelCode}`,
  }));
}
