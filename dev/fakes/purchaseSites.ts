import { fileURLToPath } from 'node:url';
import type { Database } from '../../server/src/db/database.ts';
import { readDataFile } from '../../server/src/modules/catalog/dataFiles.ts';
import { purchaseSiteFileSchema } from '../../server/src/modules/supplies/purchaseSiteFile.ts';
import { savePurchaseSites } from '../../server/src/modules/supplies/purchaseSiteRepository.ts';

const SAMPLE_FILE = fileURLToPath(
  new URL('purchaseSites.json', import.meta.url),
);

/** Imports three fictional sites; `home-supply` is the auto-reorder retailer. */
export function seedPurchaseSites(database: Database): Promise<void> {
  return savePurchaseSites(
    database,
    readDataFile(SAMPLE_FILE, purchaseSiteFileSchema),
  );
}
