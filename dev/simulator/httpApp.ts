import { readFile } from 'node:fs/promises';

import cors from '@fastify/cors';
import Fastify, { type FastifyInstance } from 'fastify';
import { z, ZodError } from 'zod';

import { ApiError } from '../../server/src/errors.ts';
import {
  registerControlRoutes,
  UnknownApplianceError,
} from './controlRoutes.ts';
import { MachineError } from './machine/state.ts';
import { registerSetupRoutes } from './setupRoutes.ts';
import type { Simulator } from './simulator.ts';

const PANEL_FILES = [
  { route: '/', name: 'index.html', type: 'text/html' },
  { route: '/panel.css', name: 'panel.css', type: 'text/css' },
  { route: '/panel.js', name: 'panel.js', type: 'text/javascript' },
];

function getStatusCode(error: Error & { statusCode?: number }): number {
  if (error instanceof ZodError || error instanceof ApiError) return 400;
  if (error instanceof UnknownApplianceError) return 404;
  if (error instanceof MachineError) return 409;
  return error.statusCode ?? 500;
}

/** Builds the panel page, the control API and the set-up endpoint. */
export async function buildSimulatorApp(
  simulator: Simulator,
  corsOrigins: string[],
): Promise<FastifyInstance> {
  const app = Fastify({ forceCloseConnections: true });
  await app.register(cors, { origin: corsOrigins });

  app.setErrorHandler<Error>((error, _request, reply) =>
    reply.code(getStatusCode(error)).send({
      message:
        error instanceof ZodError ? z.prettifyError(error) : error.message,
    }),
  );

  for (const { route, name, type } of PANEL_FILES) {
    app.get(route, async (_request, reply) =>
      reply
        .type(`${type}; charset=utf-8`)
        .send(await readFile(new URL(`panel/${name}`, import.meta.url))),
    );
  }
  registerSetupRoutes(app, simulator);
  registerControlRoutes(app, simulator);
  return app;
}
