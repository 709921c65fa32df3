import { z } from 'zod';
import { phaseSchema, runOptionsSchema } from '../catalog/schemas.ts';

export const applianceStateSchema = z
  .enum(['off', 'idle', 'running', 'reserved', 'paused', 'finished', 'error'])
  .meta({ id: 'ApplianceState' });
export const tankSchema = z
  .enum(['detergent', 'softener'])
  .meta({ id: 'Tank' });
export const tankLevelSchema = z
  .enum(['ok', 'low', 'empty'])
  .meta({ id: 'TankLevel' });
export const runOutcomeSchema = z
  .enum(['finished', 'stopped', 'error'])
  .meta({ id: 'RunOutcome' });

/** Course ids, brand ids and error codes, including those that only newer firmware knows. */
export const identifierSchema = z.string().regex(/^[\w.-]{1,64}$/);

export const doseSchema = z
  .object({
    brandId: identifierSchema.nullable(),
    mlPerLoad: z.int().min(0).max(1_000),
  })
  .meta({ id: 'Dose' });

export const downloadSchema = z
  .object({
    courseId: identifierSchema,
    state: z.enum(['transferring', 'failed']),
    progressPercent: z.int().min(0).max(100),
  })
  .meta({ id: 'Download' });

export const commandTypeSchema = z
  .enum([
    'start',
    'reserve',
    'changeReserve',
    'cancelReserve',
    'download',
    'doseSettings',
    'pause',
    'resume',
    'stop',
  ])
  .meta({ id: 'CommandType' });

export const blockReasonSchema = z
  .enum([
    'unsupportedFeature',
    'applianceOffline',
    'invalidState',
    'remoteNotReady',
    'transferInProgress',
  ])
  .meta({ id: 'BlockReason' });

const availabilitySchema = z
  .object({ available: z.boolean(), reason: blockReasonSchema.nullable() })
  .meta({ id: 'Availability' });

const nullableInstantSchema = z.iso.datetime().nullable();

export const applianceStatusSchema = z
  .object({
    applianceId: z.uuid(),
    version: z
      .int()
      .describe('Never decreases: discard a status with a lower version'),
    online: z.boolean(),
    lastSeenAt: nullableInstantSchema,
    updatedAt: nullableInstantSchema.describe(
      'When the appliance took the report',
    ),
    state: applianceStateSchema.nullable(),
    runId: z.uuid().nullable(),
    courseId: z.string().nullable(),
    options: runOptionsSchema.nullable(),
    phase: phaseSchema.nullable(),
    remainingMin: z
      .int()
      .nullable()
      .describe('Counted from updatedAt; only while running or paused'),
    totalMin: z.int().nullable(),
    startedAt: nullableInstantSchema,
    estimatedFinishAt: nullableInstantSchema.describe(
      'updatedAt plus remainingMin, stabilized; only while running',
    ),
    predictedFinishAt: nullableInstantSchema.describe(
      'Takes precedence over estimatedFinishAt',
    ),
    reservedStartAt: nullableInstantSchema,
    reservedFinishAt: nullableInstantSchema,
    reservedBy: z
      .object({
        userId: z.uuid(),
        displayName: z.string(),
        reservedAt: z.iso.datetime(),
      })
      .nullable(),
    errorCode: z.string().nullable(),
    doorClosed: z.boolean().nullable(),
    remoteEnabled: z.boolean().nullable(),
    tankLevels: z.object({
      detergent: tankLevelSchema.nullable(),
      softener: tankLevelSchema.nullable(),
    }),
    doses: z.object({
      detergent: doseSchema.nullable(),
      softener: doseSchema.nullable(),
    }),
    downloadedCourseId: z.string().nullable(),
    download: downloadSchema.nullable(),
    lastRun: z
      .object({
        runId: z.uuid(),
        courseId: z.string().nullable(),
        outcome: runOutcomeSchema,
        endedAt: z.iso.datetime(),
      })
      .nullable(),
    commandAvailability: z.object({
      start: availabilitySchema,
      reserve: availabilitySchema,
      changeReserve: availabilitySchema,
      cancelReserve: availabilitySchema,
      download: availabilitySchema,
      doseSettings: availabilitySchema,
      pause: availabilitySchema,
      resume: availabilitySchema,
      stop: availabilitySchema,
    }),
  })
  .meta({
    id: 'ApplianceStatus',
    description:
      'A reported field is null when it is unknown or does not apply',
  });

export type ApplianceState = z.infer<typeof applianceStateSchema>;
export type ApplianceStatus = z.infer<typeof applianceStatusSchema>;
export type BlockReason = z.infer<typeof blockReasonSchema>;
export type CommandType = z.infer<typeof commandTypeSchema>;
export type RunOutcome = z.infer<typeof runOutcomeSchema>;
export type Tank = z.infer<typeof tankSchema>;
export type TankLevel = z.infer<typeof tankLevelSchema>;
