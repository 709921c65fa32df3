import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { applianceParamsSchema } from '../../schemas.ts';
import { listCourseHistory } from './repository.ts';
import { courseHistoryEntrySchema } from './schemas.ts';

export const historyRoutes: FastifyPluginAsyncZod = async app => {
  app.get(
    '/appliances/:id/history',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'listCourseHistory',
        summary:
          "List the user's 20 courses: most used first, then most recent",
        tags: ['courses'],
        params: applianceParamsSchema,
        response: { 200: z.array(courseHistoryEntrySchema) },
      },
    },
    ({ appliance, session }) =>
      listCourseHistory(app.context.database, appliance.id, session.userId),
  );
};
