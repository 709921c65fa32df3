import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';

import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';

import { runExpoExport } from '../../../dev/scripts/expoCli';

// Expo exports only into the project root, and Metro does not watch `.expo`.
const EXPORT_PARENT_DIRECTORY = path.resolve('dev/.expo');

export type WebApp = { url: string; close(): Promise<void> };

/** Exports the dev entry for the web into a temporary directory, and serves it. */
export async function startWebApp(): Promise<WebApp> {
  await mkdir(EXPORT_PARENT_DIRECTORY, { recursive: true });
  const outputDirectory = await mkdtemp(
    path.join(EXPORT_PARENT_DIRECTORY, 'export-'),
  );
  const server = Fastify({ forceCloseConnections: true });

  async function close() {
    await server.close();
    await rm(outputDirectory, { recursive: true, force: true });
  }

  try {
    await runExpoExport([
      'dev',
      '--platform',
      'web',
      '--no-minify',
      '--output-dir',
      outputDirectory,
    ]);
    await server.register(fastifyStatic, { root: outputDirectory });
    server.setNotFoundHandler((_request, reply) =>
      reply.sendFile('index.html'),
    );
    return { url: await server.listen({ host: '127.0.0.1', port: 0 }), close };
  } catch (error) {
    await close();
    throw error;
  }
}
