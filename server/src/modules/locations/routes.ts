import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { locationMatchSchema, searchLocationsQuerySchema } from './schemas.ts';
import { searchLocations } from './search.ts';

export const locationRoutes: FastifyPluginAsyncZod = async app => {
  app.get(
    '/locations',
    {
      config: { access: 'user' },
      schema: {
        operationId: 'searchLocations',
        summary: 'Find up to 10 cities and postcodes, best match first',
        tags: ['weather'],
        querystring: searchLocationsQuerySchema,
        response: { 200: z.array(locationMatchSchema) },
      },
    },
    request => searchLocations(app.context.database, request.query.q),
  );
};
