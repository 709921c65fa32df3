import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { applianceParamsSchema } from '../../schemas.ts';
import { applianceStatusSchema } from './schemas.ts';

export const statusRoutes: FastifyPluginAsyncZod = async app => {
  app.get(
    '/appliances/:id/status',
    {
      config: { access: 'member' },
      // The hottest route skips response validation: each field was validated when it was reported.
      serializerCompiler: () => JSON.stringify,
      schema: {
        operationId: 'getApplianceStatus',
        summary: 'Read the status and which commands are available',
        tags: ['status'],
        params: applianceParamsSchema,
        response: { 200: applianceStatusSchema },
      },
    },
    async request => request.appliance.status,
  );
};
