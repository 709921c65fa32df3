import { z } from 'zod';
import {
  identifierSchema,
  tankLevelSchema,
  tankSchema,
} from '../status/schemas.ts';

export const brandSchema = z
  .object({
    id: identifierSchema,
    name: z.string().min(1).max(60),
    tank: tankSchema,
    mlPerLoadStd: z.int().min(1).max(1_000),
  })
  .meta({ id: 'Brand' });

export const doseSettingSchema = z
  .object({
    applianceId: z.uuid(),
    tank: tankSchema,
    brandId: z
      .string()
      .nullable()
      .describe('Null for a product outside the brand catalog'),
    mlPerLoad: z.int().nullable(),
    tankLevel: tankLevelSchema.nullable(),
  })
  .meta({
    id: 'DoseSetting',
    description: 'As the appliance last reported it',
  });
