import { addHours, min } from 'date-fns';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { ApiError } from '../../errors.ts';
import { applianceParamsSchema } from '../../schemas.ts';
import { publishApplianceChange } from '../events/messages.ts';
import { getLocalDate } from './dates.ts';
import { applyCareEdit, listCareReminders } from './repository.ts';
import {
  careEditSchema,
  carePartSchema,
  careReminderSchema,
} from './schemas.ts';

const EARLIEST_DATE = '2000-01-01';
/** Around midnight, a phone whose clock is fast already has tomorrow's date. */
const CLOCK_TOLERANCE_HOURS = 1;

function assertValidCleaningDate(
  lastCleanedAt: string,
  now: Date,
  timeZone: string,
) {
  const latestDate = getLocalDate(
    addHours(now, CLOCK_TOLERANCE_HOURS),
    timeZone,
  );
  if (lastCleanedAt < EARLIEST_DATE || lastCleanedAt > latestDate) {
    throw new ApiError(
      'invalidCareDate',
      `lastCleanedAt is ${lastCleanedAt}; expected ${EARLIEST_DATE} to ${latestDate}`,
    );
  }
}

export const careRoutes: FastifyPluginAsyncZod = async app => {
  const { database, clock } = app.context;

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
    request => listCareReminders(database, request.appliance.id),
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
    async ({
      appliance: { id: applianceId, timeZone },
      params: { part },
      body,
    }) => {
      const now = clock.now();
      if (body.lastCleanedAt)
        assertValidCleaningDate(body.lastCleanedAt, now, timeZone);
      // An `editedAt` in the future would override every edit until then.
      const editedAt = min([body.editedAt ?? now, now]);
      return database.transaction().execute(async transaction => {
        await applyCareEdit(
          transaction,
          { applianceId, timeZone, part },
          { ...body, editedAt },
        );
        await publishApplianceChange(transaction, applianceId, 'careReminders');
        return listCareReminders(transaction, applianceId);
      });
    },
  );
};
