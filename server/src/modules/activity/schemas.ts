import { z } from 'zod';
import { createPageSchema } from '../../pagination.ts';
import { applianceParamsSchema, instantSchema } from '../../schemas.ts';
import { runOptionsSchema } from '../catalog/schemas.ts';
import { runOutcomeSchema } from '../status/schemas.ts';

export const runSchema = z
  .object({
    id: z.uuid(),
    applianceId: z.uuid(),
    courseId: z.string().nullable(),
    options: runOptionsSchema.nullable(),
    isRemote: z
      .boolean()
      .describe('False for a run that was started at the panel'),
    startedBy: z
      .object({ userId: z.uuid(), displayName: z.string() })
      .nullable()
      .describe(
        'Null for a run started at the panel, or by a user who is no longer a member',
      ),
    startedAt: instantSchema.nullable(),
    endedAt: instantSchema,
    outcome: runOutcomeSchema,
    energyWh: z.int().nullable(),
    waterLiters: z.int().nullable(),
  })
  .meta({ id: 'Run' });
export type Run = z.infer<typeof runSchema>;

export const runPageSchema = createPageSchema(runSchema).meta({
  id: 'RunPage',
});

export const runParamsSchema = applianceParamsSchema.extend({
  runId: z.uuid(),
});

export const monthlyUsageSchema = z
  .object({
    month: z.string().describe("YYYY-MM in the appliance's time zone"),
    loadCount: z.int().describe('Runs with the outcome finished'),
    energyWh: z
      .int()
      .describe('Of all runs that reported it, whatever their outcome'),
    waterLiters: z
      .int()
      .describe('Of all runs that reported it, whatever their outcome'),
  })
  .meta({ id: 'MonthlyUsage' });
export type MonthlyUsage = z.infer<typeof monthlyUsageSchema>;
