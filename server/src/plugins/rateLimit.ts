import rateLimit from '@fastify/rate-limit';
import fastifyPlugin from 'fastify-plugin';
import { ApiError } from '../errors.ts';

const TRACKED_CLIENT_COUNT = 50_000;

/**
 * Limits requests per user, or per address on public routes. Each instance counts in its own
 * memory; the limits on guessing, which hold across instances, are in `auth/rateLimits.ts`.
 */
export const rateLimitPlugin = fastifyPlugin<{ max: number }>(
  async (app, { max }) => {
    await app.register(rateLimit, {
      max,
      timeWindow: '1 minute',
      cache: TRACKED_CLIENT_COUNT,
      keyGenerator: request =>
        request.routeOptions.config.access === 'public'
          ? request.ip
          : request.session.userId,
      addHeadersOnExceeding: {
        'x-ratelimit-limit': false,
        'x-ratelimit-remaining': false,
        'x-ratelimit-reset': false,
      },
      errorResponseBuilder: (_request, { after }) =>
        new ApiError(
          'rateLimited',
          `More than ${max} requests in a minute; retry in ${after}`,
        ),
    });
  },
);
