import type { FastifyPluginAsync } from 'fastify';
import { serverEventSchema } from './schemas.ts';
import type { StreamHub } from './streamHub.ts';

export const eventRoutes: FastifyPluginAsync<{ streamHub: StreamHub }> = async (
  app,
  { streamHub },
) => {
  app.get(
    '/events',
    {
      config: { access: 'user', errors: ['streamLimitReached'] },
      exposeHeadRoute: false,
      schema: {
        operationId: 'streamEvents',
        summary: "Stream events for all of the user's appliances",
        tags: ['events'],
        response: {
          200: {
            description:
              'Unnamed server-sent events, each with one ServerEvent as its data',
            content: { 'text/event-stream': { schema: serverEventSchema } },
          },
        },
      },
    },
    // Not async: an awaited reply never settles if its client leaves, and shutdown waits for handlers.
    (request, reply) => {
      const { body } = streamHub.open(request.session);
      void reply
        .headers({
          'content-type': 'text/event-stream',
          'cache-control': 'no-store',
          // Stops nginx from buffering the stream.
          'x-accel-buffering': 'no',
        })
        .send(body);
    },
  );
};
