import { z } from 'zod';

export const tankSchema = z
  .enum(['detergent', 'softener'])
  .meta({ id: 'Tank' });
export type Tank = z.infer<typeof tankSchema>;

export const tankLevelSchema = z
  .enum(['ok', 'low', 'empty'])
  .meta({ id: 'TankLevel' });
export type TankLevel = z.infer<typeof tankLevelSchema>;

const brandIdSchema = z.string().regex(/^[a-z0-9-]{1,64}$/);
const millilitersSchema = z.int().min(1).max(1000);

export const brandSchema = z
  .object({
    id: brandIdSchema,
    name: z.string().min(1).max(60),
    tank: tankSchema,
    mlPerLoadStd: millilitersSchema,
  })
  .meta({ id: 'Brand' });
export type Brand = z.infer<typeof brandSchema>;

/** A null `brandId` is a product outside the brand catalog. */
export const doseSchema = z
  .object({ brandId: brandIdSchema.nullable(), mlPerLoad: millilitersSchema })
  .meta({ id: 'Dose' });

/** The payload of a `doseSettings` command. An omitted tank keeps its dose. */
export const doseSettingsSchema = z
  .strictObject({
    detergent: doseSchema.optional(),
    softener: doseSchema.optional(),
  })
  .meta({ id: 'DoseSettings' });
export type DoseSettings = z.infer<typeof doseSettingsSchema>;

export const reportedDoseSettingSchema = z
  .object({
    applianceId: z.uuid(),
    tank: tankSchema,
    brandId: z.string().nullable(),
    mlPerLoad: z.int().nullable(),
    tankLevel: tankLevelSchema.nullable(),
  })
  .meta({ id: 'ReportedDoseSetting' });
