import { z } from 'zod';
import { tankSchema } from '../status/schemas.ts';

export const siteIdSchema = z.string().regex(/^[a-z0-9-]{1,64}$/);

/** Dots alone are excluded because a URL treats them as a path segment. */
const productRefSchema = z
  .string()
  .trim()
  .min(1)
  .max(100)
  .refine(value => !/[\p{Cc}\p{Cs}]|^\.+$/u.test(value), {
    error: 'productRef must not contain control characters or only dots',
  });

export const productSchema = z
  .strictObject({
    productRef: productRefSchema,
    name: z.string().min(1).max(80),
    tank: tankSchema,
  })
  .meta({ id: 'Product' });
export type Product = z.infer<typeof productSchema>;

export const purchaseSiteSchema = z
  .object({
    id: siteIdSchema,
    name: z.string(),
    isAutoReorderRetailer: z.boolean(),
    retailerAccountUrl: z.string().nullable(),
    products: z.array(productSchema),
  })
  .meta({ id: 'PurchaseSite' });

export const purchaseSettingRequestSchema = z
  .strictObject({
    siteId: siteIdSchema,
    productRef: productRefSchema,
    autoReorder: z
      .boolean()
      .optional()
      .describe(
        'When omitted, it keeps its value if the site is unchanged and is false otherwise.',
      ),
  })
  .meta({ id: 'PurchaseSettingRequest' });
export type PurchaseSettingRequest = z.infer<
  typeof purchaseSettingRequestSchema
>;

export const purchaseSettingSchema = z
  .object({
    applianceId: z.uuid(),
    tank: tankSchema,
    siteId: siteIdSchema,
    siteName: z.string(),
    isAutoReorderRetailer: z.boolean(),
    retailerAccountUrl: z.string().nullable(),
    productRef: z.string(),
    productName: z.string().nullable(),
    productUrl: z.string(),
    autoReorder: z.boolean(),
  })
  .meta({ id: 'PurchaseSetting' });
export type PurchaseSetting = z.infer<typeof purchaseSettingSchema>;
