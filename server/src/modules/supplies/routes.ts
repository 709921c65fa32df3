import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { applianceParamsSchema, noContentSchema } from '../../schemas.ts';
import { publishUserChange } from '../events/messages.ts';
import { tankSchema } from '../status/schemas.ts';
import {
  deletePurchaseSetting,
  listPurchaseSettings,
  savePurchaseSetting,
} from './purchaseSettingRepository.ts';
import { listPurchaseSites } from './purchaseSiteRepository.ts';
import {
  purchaseSettingRequestSchema,
  purchaseSettingSchema,
  purchaseSiteSchema,
} from './schemas.ts';

const tankParamsSchema = applianceParamsSchema.extend({ tank: tankSchema });

export const supplyRoutes: FastifyPluginAsyncZod = async app => {
  const { database } = app.context;

  app.get(
    '/purchase-sites',
    {
      config: { access: 'user' },
      schema: {
        operationId: 'listPurchaseSites',
        summary: 'List the purchase sites and their products',
        tags: ['supplies'],
        response: { 200: z.array(purchaseSiteSchema) },
      },
    },
    () => listPurchaseSites(database),
  );

  app.get(
    '/appliances/:id/purchase-settings',
    {
      config: { access: 'owner', feature: 'ordering' },
      schema: {
        operationId: 'listPurchaseSettings',
        summary: 'List the setting of each tank that has one',
        tags: ['supplies'],
        params: applianceParamsSchema,
        response: { 200: z.array(purchaseSettingSchema) },
      },
    },
    request => listPurchaseSettings(database, request.appliance.id),
  );

  app.put(
    '/appliances/:id/purchase-settings/:tank',
    {
      config: {
        access: 'owner',
        feature: 'ordering',
        errors: ['unknownPurchaseSite', 'autoReorderUnavailable'],
      },
      schema: {
        operationId: 'updatePurchaseSetting',
        summary:
          "Set a tank's site and product, and return the settings of all tanks",
        tags: ['supplies'],
        params: tankParamsSchema,
        body: purchaseSettingRequestSchema,
        response: { 200: z.array(purchaseSettingSchema) },
      },
    },
    ({ params: { id: applianceId, tank }, body, session }) =>
      database.transaction().execute(async transaction => {
        await savePurchaseSetting(transaction, { applianceId, tank }, body);
        await publishUserChange(
          transaction,
          session.userId,
          'purchaseSettings',
          applianceId,
        );
        return listPurchaseSettings(transaction, applianceId);
      }),
  );

  app.delete(
    '/appliances/:id/purchase-settings/:tank',
    {
      config: { access: 'owner', feature: 'ordering' },
      schema: {
        operationId: 'deletePurchaseSetting',
        summary: "Remove a tank's site and product",
        tags: ['supplies'],
        params: tankParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ params: { id: applianceId, tank }, session }, reply) => {
      await deletePurchaseSetting(database, { applianceId, tank });
      await publishUserChange(
        database,
        session.userId,
        'purchaseSettings',
        applianceId,
      );
      return reply.status(204).send();
    },
  );
};
