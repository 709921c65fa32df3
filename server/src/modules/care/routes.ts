import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { applianceParamsSchema } from '../../schemas.ts';
import { listCareReminders } from './repository.ts';
import {
  careEditSchema,
  carePartSchema,
  careReminderSchema,
} from './schemas.ts';
import { updateCareReminder } from './service.ts';

export const careRoutes: FastifyPluginAsyncZod = async app => {
  const { context } = app;

  app.get(
    '/appliances/:id/care-reminders',
    {
      config: { access: 'member', feature: 'careNotice' },
      schema: {
        operationId: 'listCareReminders',
        summary:
          "List the care reminders, with dates in the appliance's time zone",
        tags: ['care'],
        params: applianceParamsSchema,
        response: { 200: z.array(careReminderSchema) },
      },
    },
    request => listCareReminders(context.database, request.appliance.id),
  );

  app.put(
    '/appliances/:id/care-reminders/:part',
    {
      config: {
        access: 'member',
        feature: 'careNotice',
        errors: ['invalidCareDate'],
      },
      schema: {
        operationId: 'updateCareReminder',
        summary:
          "Edit a part's cleaning date or interval, and return the reminders of all parts",
        tags: ['care'],
        params: applianceParamsSchema.extend({ part: carePartSchema }),
        body: careEditSchema,
        response: { 200: z.array(careReminderSchema) },
      },
    },
    ({ appliance: { id: applianceId, timeZone }, params: { part }, body }) =>
      updateCareReminder(context, { applianceId, timeZone, part }, body),
  );
};
