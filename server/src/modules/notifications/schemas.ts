import { z } from 'zod';
import { createPageSchema } from '../../pagination.ts';
import { instantSchema } from '../../schemas.ts';

const notificationKindSchema = z
  .enum([
    'runFinished',
    'applianceError',
    'reservationLost',
    'reservationChanged',
    'offlineDuringRun',
    'unloadReminder',
    'careDue',
    'lowSupply',
    'orderPlaced',
    'orderFailed',
    'factoryReset',
  ])
  .meta({ id: 'NotificationKind' });
export type NotificationKind = z.infer<typeof notificationKindSchema>;

export const notificationSchema = z
  .object({
    id: z.uuid(),
    applianceId: z
      .uuid()
      .nullable()
      .describe('Null when the appliance is no longer registered'),
    kind: notificationKindSchema,
    runId: z
      .uuid()
      .nullable()
      .describe('The ended run that the notification is about'),
    title: z.string(),
    body: z.string(),
    muted: z
      .boolean()
      .describe(
        "The recipient's toggle for this kind was off, so no push was sent",
      ),
    occurredAt: instantSchema.describe(
      'Earlier than createdAt when the event was reported late',
    ),
    createdAt: instantSchema,
    readAt: instantSchema.nullable(),
  })
  .meta({ id: 'Notification' });
export type Notification = z.infer<typeof notificationSchema>;

export const notificationPageSchema = createPageSchema(notificationSchema).meta(
  { id: 'NotificationPage' },
);

export const unreadCountSchema = z
  .object({ count: z.int() })
  .meta({ id: 'UnreadCount' });

export const notificationParamsSchema = z.object({ notificationId: z.uuid() });

const preferenceShape = {
  finished: z.boolean(),
  error: z.boolean(),
  care: z.boolean(),
  lowSupply: z.boolean(),
  unloadReminder: z.boolean(),
};

export const notificationPrefsSchema = z
  .object(preferenceShape)
  .meta({ id: 'NotificationPrefs' });
export type NotificationPrefs = z.infer<typeof notificationPrefsSchema>;

export const notificationPrefsUpdateSchema = z
  .strictObject(preferenceShape)
  .partial()
  .refine(
    update => Object.keys(update).length > 0,
    'must contain at least one toggle',
  )
  .describe('An omitted toggle keeps its value');
