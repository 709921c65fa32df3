import { z } from 'zod';
import { isProductUrlTemplate } from './productUrl.ts';
import { productSchema, siteIdSchema } from './schemas.ts';

const httpsUrlSchema = z.url({
  protocol: /^https$/,
  error: 'Expected an https URL',
});

const siteDefinitionSchema = z.strictObject({
  id: siteIdSchema,
  name: z.string().trim().min(1).max(40),
  productUrlTemplate: httpsUrlSchema.refine(isProductUrlTemplate, {
    error: 'Expected {productRef} after the host',
  }),
  /** Present for the auto-reorder retailer only. */
  retailerAccountUrl: httpsUrlSchema.optional(),
  products: z.array(productSchema).max(50).default([]),
});
export type SiteDefinition = z.infer<typeof siteDefinitionSchema>;

/** The JSON file that an operator imports. */
export const purchaseSiteFileSchema = z
  .array(siteDefinitionSchema)
  .refine(sites => new Set(sites.map(site => site.id)).size === sites.length, {
    error: 'Site ids must be unique',
  });
