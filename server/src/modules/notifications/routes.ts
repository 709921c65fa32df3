import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { pageQuerySchema } from '../../pagination.ts';
import { applianceParamsSchema, noContentSchema } from '../../schemas.ts';
import { publishUserChange } from '../events/messages.ts';
import { getPrefs, upsertPrefs } from './preferenceRepository.ts';
import {
  countUnread,
  getLatestUnreadSequence,
  markAllRead,
  markRead,
} from './readRepository.ts';
import { listNotifications } from './repository.ts';
import {
  markAllReadQuerySchema,
  notificationPageSchema,
  notificationParamsSchema,
  notificationPrefsSchema,
  notificationPrefsUpdateSchema,
  unreadCountSchema,
} from './schemas.ts';

const tags = ['notifications'];

export const notificationRoutes: FastifyPluginAsyncZod = async app => {
  const { database, clock } = app.context;

  app.get(
    '/notifications',
    {
      config: { access: 'user' },
      schema: {
        operationId: 'listNotifications',
        summary: "List the user's notifications, latest event first",
        tags,
        querystring: pageQuerySchema,
        response: { 200: notificationPageSchema },
      },
    },
    async ({ session: { userId }, query }) => {
      // Read first, so that it covers no notification that the page lacks for being newer.
      const latestUnreadSequence = await getLatestUnreadSequence(
        database,
        userId,
      );
      const page = await listNotifications(database, userId, query);
      return { ...page, latestUnreadSequence };
    },
  );

  app.get(
    '/notifications/unread-count',
    {
      config: { access: 'user' },
      schema: {
        operationId: 'getUnreadCount',
        summary: "Count the user's unread notifications",
        tags,
        response: { 200: unreadCountSchema },
      },
    },
    request => countUnread(database, request.session.userId),
  );

  app.put(
    '/notifications/read',
    {
      config: { access: 'user' },
      schema: {
        operationId: 'markAllNotificationsRead',
        summary: "Mark all of the user's notifications as read",
        tags,
        querystring: markAllReadQuerySchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ session: { userId }, query }, reply) => {
      if (await markAllRead(database, userId, clock.now(), query.maxSequence)) {
        await publishUserChange(database, userId, 'notifications');
      }
      return reply.status(204).send();
    },
  );

  app.put(
    '/notifications/:notificationId/read',
    {
      config: { access: 'user' },
      schema: {
        operationId: 'markNotificationRead',
        summary:
          "Mark a notification as read; an id that is not the user's has no effect",
        tags,
        params: notificationParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ session: { userId }, params: { notificationId } }, reply) => {
      if (await markRead(database, { userId, notificationId }, clock.now())) {
        await publishUserChange(database, userId, 'notifications');
      }
      return reply.status(204).send();
    },
  );

  app.get(
    '/appliances/:id/notification-prefs',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'getNotificationPrefs',
        summary: "Get the user's push toggles for an appliance",
        tags,
        params: applianceParamsSchema,
        response: { 200: notificationPrefsSchema },
      },
    },
    ({ appliance, session }) =>
      getPrefs(database, { applianceId: appliance.id, userId: session.userId }),
  );

  app.put(
    '/appliances/:id/notification-prefs',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'updateNotificationPrefs',
        summary: "Change the user's push toggles for an appliance",
        tags,
        params: applianceParamsSchema,
        body: notificationPrefsUpdateSchema,
        response: { 200: notificationPrefsSchema },
      },
    },
    async ({ appliance, session: { userId }, body }) => {
      const prefs = await upsertPrefs(
        database,
        { applianceId: appliance.id, userId },
        body,
      );
      await publishUserChange(
        database,
        userId,
        'notificationPrefs',
        appliance.id,
      );
      return prefs;
    },
  );
};
