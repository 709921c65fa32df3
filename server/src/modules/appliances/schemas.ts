import { z } from 'zod';
import { createTextSchema, instantSchema } from '../../schemas.ts';
import { familySchema, modelSchema } from '../catalog/schemas.ts';

function isKnownTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z
  .string()
  .regex(/^[A-Za-z][\w+/-]{1,63}$/, {
    abort: true,
    error: 'must be an IANA time zone name',
  })
  .refine(isKnownTimeZone, 'must be an IANA time zone name');

const editableShape = {
  nickname: createTextSchema(20),
  timeZone: timeZoneSchema,
};

export const registrationSchema = z.object({
  pairingId: z.uuid(),
  ...editableShape,
});

export const applianceChangesSchema = z
  .object(editableShape)
  .partial()
  .refine(
    changes => Object.keys(changes).length > 0,
    'must set nickname or timeZone',
  );

export const applianceSchema = z
  .object({
    id: z.uuid(),
    nickname: z.string(),
    modelCode: z.string(),
    family: familySchema,
    model: modelSchema,
    firmware: z.string().nullable(),
    timeZone: z.string(),
    role: z.enum(['owner', 'shared']),
    ownerUserId: z.uuid(),
    registeredAt: instantSchema,
    online: z.boolean(),
    lastSeenAt: instantSchema.nullable(),
  })
  .meta({ id: 'Appliance' });

export type Appliance = z.infer<typeof applianceSchema>;
export type ApplianceChanges = z.infer<typeof applianceChangesSchema>;
export type Registration = z.infer<typeof registrationSchema>;
