import { z } from 'zod';
import { applianceParamsSchema, instantSchema } from '../../schemas.ts';
import { typedCodeSchema } from '../auth/codes.ts';

export const memberParamsSchema = applianceParamsSchema.extend({
  userId: z.uuid().toLowerCase(),
});

export const invitationParamsSchema = applianceParamsSchema.extend({
  invitationId: z.uuid(),
});

export const memberSchema = z
  .object({
    userId: z.uuid(),
    displayName: z.string(),
    role: z.enum(['owner', 'shared']),
    joinedAt: instantSchema,
  })
  .meta({ id: 'Member' });

export const invitationSchema = z
  .object({
    id: z.uuid(),
    codeSuffix: z.string().describe('The last two characters of the code'),
    createdAt: instantSchema,
    expiresAt: instantSchema,
  })
  .meta({ id: 'Invitation' });

export const createdInvitationSchema = invitationSchema
  .extend({
    code: z.string().describe('Stored hashed, so no other response has it'),
  })
  .meta({ id: 'CreatedInvitation' });

export const acceptInvitationSchema = z.object({ code: typedCodeSchema });

export const acceptedInvitationSchema = z.object({ applianceId: z.uuid() });

export type Member = z.infer<typeof memberSchema>;
export type Invitation = z.infer<typeof invitationSchema>;
export type CreatedInvitation = z.infer<typeof createdInvitationSchema>;
