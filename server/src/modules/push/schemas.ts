import { z } from 'zod';

const MAX_TOKEN_LENGTH = 1_024;

export const pushTokenSchema = z
  .strictObject({
    platform: z.enum(['ios', 'android']),
    token: z
      .string()
      .max(MAX_TOKEN_LENGTH)
      .regex(/^[\w:.-]+$/)
      .describe('The native APNs or FCM token'),
  })
  .meta({ id: 'PushToken' });
export type PushToken = z.infer<typeof pushTokenSchema>;
