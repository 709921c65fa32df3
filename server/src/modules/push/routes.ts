import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { noContentSchema } from '../../schemas.ts';
import { savePushToken } from './repository.ts';
import { pushTokenSchema } from './schemas.ts';

export const pushRoutes: FastifyPluginAsyncZod = async app => {
  app.put(
    '/push-token',
    {
      config: { access: 'user' },
      schema: {
        operationId: 'registerPushToken',
        summary: "Set this session's push token",
        tags: ['notifications'],
        body: pushTokenSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await savePushToken(
        app.context.database,
        request.session.id,
        request.body,
      );
      return reply.status(204).send();
    },
  );
};
