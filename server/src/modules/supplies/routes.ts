import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { applianceParamsSchema, noContentSchema } from '../../schemas.ts';
import { tankSchema } from '../status/schemas.ts';
import { listPurchaseSettings } from './purchaseSettingRepository.ts';
import { listPurchaseSites } from './purchaseSiteRepository.ts';
import {
  purchaseSettingRequestSchema,
  purchaseSettingSchema,
  purchaseSiteSchema,
} from './schemas.ts';
import { removePurchaseSetting, updatePurchaseSetting } from './service.ts';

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
    ({ appliance: { id: applianceId }, params: { tank }, session, body }) =>
      updatePurchaseSetting(
        database,
        session.userId,
        { applianceId, tank },
        body,
      ),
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
    async (
      { appliance: { id: applianceId }, params: { tank }, session },
      reply,
    ) => {
      await removePurchaseSetting(database, session.userId, {
        applianceId,
        tank,
      });
      return reply.status(204).send();
    },
  );
};
