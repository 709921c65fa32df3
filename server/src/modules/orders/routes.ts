import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { applianceParamsSchema } from '../../schemas.ts';
import { findGrant, requireAppliance } from '../access/service.ts';
import { listOrders } from './repository.ts';
import { orderRequestSchema, orderSchema } from './schemas.ts';
import { requestManualOrder } from './service.ts';

export const orderRoutes: FastifyPluginAsyncZod = async app => {
  const { context } = app;

  app.get(
    '/appliances/:id/orders',
    {
      config: { access: 'member', feature: 'ordering' },
      schema: {
        operationId: 'listOrders',
        summary: 'List the latest 50 orders, newest first',
        tags: ['orders'],
        params: applianceParamsSchema,
        response: { 200: z.array(orderSchema) },
      },
    },
    request => listOrders(context.database, request.appliance.id),
  );

  app.post(
    '/orders',
    {
      config: {
        access: 'user',
        errors: [
          'notFound',
          'ownerOnly',
          'unsupportedFeature',
          'tankNotLow',
          'purchaseSiteRequired',
        ],
      },
      schema: {
        operationId: 'createOrder',
        summary: 'Order a refill from the auto-reorder retailer (owner only)',
        description:
          'Safe to repeat: a tank with an active order gets that order back.',
        tags: ['orders'],
        body: orderRequestSchema,
        response: { 202: orderSchema },
      },
    },
    async (request, reply) => {
      const { session, body } = request;
      const grant = await findGrant(
        context,
        session.tokenHash,
        body.applianceId,
      );
      requireAppliance(grant?.appliance, {
        access: 'owner',
        feature: 'ordering',
      });
      return reply.status(202).send(await requestManualOrder(context, body));
    },
  );
};
