import { z } from 'zod';
import { commandSchema } from '../commands/schemas.ts';
import { notificationSchema } from '../notifications/schemas.ts';
import { applianceStatusSchema } from '../status/schemas.ts';

const resourceSchema = z
  .enum([
    'account',
    'appliances',
    'members',
    'history',
    'runs',
    'notifications',
    'notificationPrefs',
    'careReminders',
    'purchaseSettings',
    'orders',
  ])
  .meta({ id: 'ChangedResource' });

export const serverEventSchema = z
  .discriminatedUnion('type', [
    z
      .object({ type: z.literal('ready') })
      .describe(
        'Sent on connect and whenever events may have been lost: refetch everything',
      ),
    z.object({ type: z.literal('heartbeat') }),
    z.object({ type: z.literal('status'), status: applianceStatusSchema }),
    z.object({ type: z.literal('command'), command: commandSchema }),
    z.object({
      type: z.literal('notification'),
      notification: notificationSchema,
    }),
    z.object({
      type: z.literal('changed'),
      resource: resourceSchema,
      applianceId: z.uuid().nullable(),
    }),
  ])
  .meta({ id: 'ServerEvent' });

export type ChangedResource = z.infer<typeof resourceSchema>;
export type ServerEvent = z.infer<typeof serverEventSchema>;
