import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { ApiError } from '../../errors.ts';

const config = { access: 'public', rateLimit: false } as const;
const response = { 200: z.object({ status: z.literal('ok') }) };
const HEALTHY = { status: 'ok' } as const;

export const healthRoutes: FastifyPluginAsyncZod = async app => {
  const { pool, eventBus } = app.context;

  app.get(
    '/health/live',
    {
      config,
      schema: {
        operationId: 'getLiveness',
        summary: 'Check that the process answers',
        tags: ['health'],
        response,
      },
    },
    async () => HEALTHY,
  );

  app.get(
    '/health/ready',
    {
      config: { ...config, errors: ['serviceUnavailable'] },
      schema: {
        operationId: 'getReadiness',
        summary: 'Check the database and the LISTEN connection',
        tags: ['health'],
        response,
      },
    },
    async () => {
      await pool.query('select 1');
      if (!eventBus.isListening) {
        throw new ApiError(
          'serviceUnavailable',
          'The LISTEN connection is down',
        );
      }
      return HEALTHY;
    },
  );
};
