import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { ApiError } from '../../errors.ts';
import { courseSchema, modelSchema } from './schemas.ts';

export const catalogRoutes: FastifyPluginAsyncZod = async app => {
  const { catalog } = app.context;

  app.get(
    '/models',
    {
      config: { access: 'user' },
      schema: {
        operationId: 'listModels',
        summary: 'List the supported appliance models',
        tags: ['catalog'],
        response: { 200: z.array(modelSchema) },
      },
    },
    async () => catalog.models,
  );

  app.get(
    '/courses',
    {
      config: { access: 'user', errors: ['notFound'] },
      schema: {
        operationId: 'listCourses',
        summary: 'List the courses that a model can run',
        tags: ['catalog'],
        querystring: z.object({ modelCode: z.string().min(1).max(64) }),
        response: { 200: z.array(courseSchema) },
      },
    },
    async request => {
      const { modelCode } = request.query;
      if (!catalog.findModel(modelCode)) {
        throw new ApiError(
          'notFound',
          `modelCode "${modelCode}" is not in the catalog`,
        );
      }
      return catalog.listCourses(modelCode);
    },
  );
};
