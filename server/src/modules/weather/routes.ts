import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { forecastSchema, weatherQuerySchema } from './schemas.ts';
import { getForecast } from './service.ts';

export const weatherRoutes: FastifyPluginAsyncZod = async app => {
  app.get(
    '/weather',
    {
      config: {
        access: 'user',
        errors: ['locationNotFound', 'forecastUnavailable'],
      },
      schema: {
        operationId: 'getWeather',
        summary:
          'Read the hourly forecast for lat and lon, or for the best match of q',
        tags: ['weather'],
        querystring: weatherQuerySchema,
        response: { 200: forecastSchema },
      },
    },
    request => getForecast(app.context, request.query),
  );
};
