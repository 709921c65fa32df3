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
    'accessLost',
  ])
  .meta({
    id: 'NotificationKind',
    description: 'A later version can add kinds',
  });
export type NotificationKind = z.infer<typeof notificationKindSchema>;

const bodyTimeSchema = z
  .object({
    text: z.string().describe('The part of body that states the time'),
    instant: z.iso.datetime(),
    timeZone: z.string().describe("The appliance's zone, which text is in"),
  })
  .meta({ id: 'BodyTime' });
export type BodyTime = z.infer<typeof bodyTimeSchema>;

export const notificationSchema = z
  .object({
    id: z.uuid(),
    applianceId: z
      .uuid()
      .nullable()
      .describe('Null when the user is no longer a member of the appliance'),
    formerApplianceId: z
      .uuid()
      .nullable()
      .describe('The appliance whose loss the notification reports'),
    kind: notificationKindSchema,
    runId: z
      .uuid()
      .nullable()
      .describe('The ended run that the notification is about'),
    title: z.string(),
    body: z.string(),
    bodyTime: bodyTimeSchema
      .nullable()
      .describe('A time in body, for a client to replace with its own format'),
    muted: z
      .boolean()
      .describe(
        "The recipient's toggle for this kind was off, so no push was sent",
      ),
    occurredAt: instantSchema.describe(
      'Earlier than createdAt when the event was reported late',
    ),
    createdAt: instantSchema,
    readAt: instantSchema
      .nullable()
      .describe(
        'Null while unread. Those marked as read together have the time of the latest such request.',
      ),
  })
  .meta({ id: 'Notification' });
export type Notification = z.infer<typeof notificationSchema>;

export const notificationPageSchema = createPageSchema(notificationSchema)
  .extend({
    latestUnreadSequence: z
      .int()
      .describe(
        "Of the user's most recently created unread notification on any page, or 0",
      ),
  })
  .meta({ id: 'NotificationPage' });

export const markAllReadQuerySchema = z.object({
  maxSequence: z.coerce
    .number()
    .int()
    .min(0)
    .optional()
    .describe(
      'The latestUnreadSequence of the list that the user saw. Newer notifications stay unread.',
    ),
});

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
