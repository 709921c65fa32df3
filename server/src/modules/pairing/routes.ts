import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createdPairingSchema, pairingSchema } from './schemas.ts';
import { createPairing, getPairing } from './service.ts';

export const pairingRoutes: FastifyPluginAsyncZod = async app => {
  app.post(
    '/pairings',
    {
      config: { access: 'user' },
      schema: {
        operationId: 'createPairing',
        summary: 'Create a pairing token, valid for 10 minutes',
        tags: ['pairing'],
        response: { 201: createdPairingSchema },
      },
    },
    async ({ session }, reply) =>
      reply.status(201).send(await createPairing(app.context, session.userId)),
  );

  app.get(
    '/pairings/:pairingId',
    {
      config: { access: 'user', errors: ['notFound'] },
      schema: {
        operationId: 'getPairing',
        summary: 'Read whether a device has connected with the token',
        tags: ['pairing'],
        params: z.object({ pairingId: z.uuid() }),
        response: { 200: pairingSchema },
      },
    },
    ({ session, params }) =>
      getPairing(app.context, session.userId, params.pairingId),
  );
};
