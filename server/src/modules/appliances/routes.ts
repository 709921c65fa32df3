import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { runTransaction } from '../../db/transaction.ts';
import { applianceParamsSchema, noContentSchema } from '../../schemas.ts';
import {
  applianceChangesSchema,
  applianceSchema,
  registrationSchema,
} from './schemas.ts';
import {
  getAppliance,
  listAppliances,
  registerAppliance,
  unregisterAppliance,
  updateAppliance,
} from './service.ts';

export const applianceRoutes: FastifyPluginAsyncZod = async app => {
  const { context } = app;

  app.get(
    '/appliances',
    {
      config: { access: 'user' },
      schema: {
        operationId: 'listAppliances',
        summary: 'List the appliances that the user owns or shares',
        tags: ['appliances'],
        response: { 200: z.array(applianceSchema) },
      },
    },
    ({ session }) => listAppliances(context, session.userId),
  );

  app.post(
    '/appliances',
    {
      config: {
        access: 'user',
        errors: [
          'notFound',
          'pairingNotConnected',
          'otherHousehold',
          'applianceLimitReached',
        ],
      },
      schema: {
        operationId: 'registerAppliance',
        summary: 'Register the device that connected with a pairing',
        tags: ['appliances'],
        body: registrationSchema,
        response: { 201: applianceSchema },
      },
    },
    async ({ session, body }, reply) => {
      const applianceId = await registerAppliance(
        context,
        session.userId,
        body,
      );
      return reply
        .status(201)
        .send(await getAppliance(context, session.userId, applianceId));
    },
  );

  app.patch(
    '/appliances/:id',
    {
      config: { access: 'owner' },
      schema: {
        operationId: 'updateAppliance',
        summary: 'Change the nickname or the time zone',
        tags: ['appliances'],
        params: applianceParamsSchema,
        body: applianceChangesSchema,
        response: { 200: applianceSchema },
      },
    },
    async ({ appliance, session, body }) => {
      await updateAppliance(context.database, appliance.id, body);
      return getAppliance(context, session.userId, appliance.id);
    },
  );

  app.delete(
    '/appliances/:id',
    {
      config: { access: 'owner' },
      schema: {
        operationId: 'unregisterAppliance',
        summary:
          "Unregister the appliance and delete the household's data for it",
        tags: ['appliances'],
        params: applianceParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ appliance }, reply) => {
      await runTransaction(context.database, transaction =>
        unregisterAppliance(context, transaction, appliance.id, 'unregistered'),
      );
      return reply.status(204).send();
    },
  );
};
