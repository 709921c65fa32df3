import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import Fastify from 'fastify';

import { runExpoExport } from '../../../dev/scripts/expoCli';

/** A page of the app's origin on which storage can be set before the app starts. */
export const BLANK_PAGE_PATH = '/blank';

export type WebApp = { url: string; close(): Promise<void> };

/** Exports the dev entry for the web into a temporary directory, and serves it. */
export async function startWebApp(): Promise<WebApp> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'spinwell-web-'));
  const server = Fastify({ forceCloseConnections: true });

  async function close() {
    await server.close();
    await rm(outputDirectory, { recursive: true, force: true });
  }

  try {
    await runExpoExport([
      '--platform',
      'web',
      '--no-minify',
      '--output-dir',
      outputDirectory,
      'dev',
    ]);
    const filePaths = new Set(
      await readdir(outputDirectory, { recursive: true }),
    );
    server.get(BLANK_PAGE_PATH, async () => '');
    // Any path that is not a file is a route of the app.
    server.get<{ Params: { '*': string } }>('/*', ({ params }, reply) => {
      const isFile = filePaths.has(params['*']);
      if (!isFile) reply.type('text/html');
      return readFile(
        path.join(outputDirectory, isFile ? params['*'] : 'index.html'),
      );
    });
    return { url: await server.listen({ host: '127.0.0.1', port: 0 }), close };
  } catch (error) {
    await close();
    throw error;
  }
}
