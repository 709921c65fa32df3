import { join } from 'node:path';
import { z } from 'zod';
import { CATALOG_DIRECTORY, readDataFile } from '../catalog/dataFiles.ts';
import { brandSchema } from './schemas.ts';

const brandFileSchema = z
  .array(brandSchema)
  .refine(
    brands => new Set(brands.map(brand => brand.id)).size === brands.length,
    {
      error: 'Brand ids must be unique',
    },
  );

/** Read at import, so that an invalid file stops the server from starting. */
export const BRANDS = readDataFile(
  join(CATALOG_DIRECTORY, 'brands.json'),
  brandFileSchema,
);
