import { z } from 'zod';
import { instantSchema } from '../../schemas.ts';
import { phaseSchema, runOptionsSchema } from '../catalog/schemas.ts';
import {
  commandTypeSchema,
  doseSchema,
  identifierSchema,
} from '../status/schemas.ts';

export const runRequestSchema = z.object({
  courseId: identifierSchema,
  options: runOptionsSchema.default({}),
});

export const doseSettingsPayloadSchema = z
  .strictObject({
    detergent: doseSchema.optional(),
    softener: doseSchema.optional(),
  })
  .refine(
    doses => doses.detergent ?? doses.softener,
    'must set detergent or softener',
  );

export const commandRequestSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('start'), payload: runRequestSchema.strict() }),
    z.object({
      type: z.literal('reserve'),
      payload: runRequestSchema.extend({ finishAt: instantSchema }),
    }),
    z.object({
      type: z.literal('changeReserve'),
      payload: z.object({ finishAt: instantSchema }),
    }),
    z.object({
      type: z.literal('download'),
      payload: z.object({ courseId: identifierSchema }),
    }),
    z.object({
      type: z.literal('doseSettings'),
      payload: doseSettingsPayloadSchema,
    }),
    z.object({
      type: z.enum(['cancelReserve', 'pause', 'resume', 'stop']),
      payload: z.object({}).optional(),
    }),
  ])
  .meta({ id: 'CommandRequest' });

export const idempotencyKeySchema = z.string().regex(/^[\w-]{1,64}$/);

export const idempotencyHeadersSchema = z.looseObject({
  'idempotency-key': idempotencyKeySchema,
});

const commandPayloadSchema = z
  .object({
    courseId: z.string(),
    options: runOptionsSchema,
    durationMinutes: z.int(),
    startAt: z.iso.datetime(),
    finishAt: z.iso.datetime(),
    detergent: doseSchema,
    softener: doseSchema,
  })
  .partial()
  .meta({
    id: 'CommandPayload',
    description:
      'What the appliance receives: complete options and rounded times',
  });

export const rejectionReasonSchema = z
  .enum([
    'expired',
    'invalidState',
    'remoteNotReady',
    'transferInProgress',
    'courseNotDownloaded',
    'unsupportedFeature',
    'invalidPayload',
    'unknown',
  ])
  .meta({ id: 'RejectionReason' });

export const commandSchema = z
  .object({
    id: z.uuid(),
    applianceId: z.uuid(),
    userId: z.uuid().nullable(),
    type: commandTypeSchema,
    payload: commandPayloadSchema,
    status: z.enum(['pending', 'accepted', 'rejected', 'timedOut']),
    reason: rejectionReasonSchema.nullable(),
    createdAt: instantSchema,
    expiresAt: instantSchema,
  })
  .meta({ id: 'Command' });

export const runEstimateSchema = z
  .object({
    durationMinutes: z.int(),
    phases: z.array(z.object({ phase: phaseSchema, minutes: z.number() })),
    serverTime: instantSchema,
    reservationWindow: z
      .object({
        earliestFinishAt: instantSchema,
        latestFinishAt: instantSchema,
      })
      .nullable()
      .describe('Null when the course cannot be reserved on this model'),
  })
  .meta({ id: 'RunEstimate' });

export type Command = z.infer<typeof commandSchema>;
export type CommandPayload = z.infer<typeof commandPayloadSchema>;
export type CommandRequest = z.infer<typeof commandRequestSchema>;
export type DoseSettingsPayload = z.infer<typeof doseSettingsPayloadSchema>;
