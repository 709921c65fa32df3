import { z } from 'zod';
import { instantSchema } from '../../schemas.ts';

export const carePartSchema = z
  .enum(['tub', 'drainFilter'])
  .meta({ id: 'CarePart' });
export type CarePart = z.infer<typeof carePartSchema>;

const intervalDaysSchema = z.int().min(1).max(90);

export const careReminderSchema = z
  .object({
    applianceId: z.uuid(),
    part: carePartSchema,
    intervalDays: intervalDaysSchema,
    lastCleanedAt: z.iso.date(),
    isCleaningAssumed: z
      .boolean()
      .describe(
        'True until the first cleaning; lastCleanedAt is then the registration date',
      ),
    nextDueAt: z.iso.date(),
  })
  .meta({ id: 'CareReminder' });
export type CareReminder = z.infer<typeof careReminderSchema>;

export const careEditSchema = z
  .strictObject({
    lastCleanedAt: z.iso.date().optional(),
    isCleaningAssumed: z
      .boolean()
      .optional()
      .describe(
        'Stored with lastCleanedAt; defaults to false. An undo of the first cleaning sends true.',
      ),
    intervalDays: intervalDaysSchema.optional(),
    editedAt: instantSchema
      .optional()
      .describe(
        'When the user made the edit; defaults to now. For each field, the latest edit wins.',
      ),
  })
  .refine(
    edit => edit.lastCleanedAt !== undefined || edit.intervalDays !== undefined,
    'lastCleanedAt or intervalDays is required',
  )
  .meta({ id: 'CareEdit' });
export type CareEdit = z.infer<typeof careEditSchema>;
