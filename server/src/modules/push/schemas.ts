import { z } from 'zod';
import { timeZoneSchema } from '../appliances/schemas.ts';

const MAX_TOKEN_LENGTH = 1_024;

export const pushTokenSchema = z
  .strictObject({
    platform: z.enum(['ios', 'android']),
    token: z
      .string()
      .max(MAX_TOKEN_LENGTH)
      .regex(/^[\w:.-]+$/)
      .describe('The native APNs or FCM token'),
    timeZone: timeZoneSchema
      .optional()
      .catch(undefined)
      .describe(
        "The phone's IANA zone, for times in a push. An unknown one is ignored, so that pushes still arrive.",
      ),
    uses24HourClock: z.boolean().default(false),
  })
  .meta({ id: 'PushToken' });
export type PushToken = z.infer<typeof pushTokenSchema>;
