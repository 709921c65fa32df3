import { writeFile } from 'node:fs/promises';
import { buildApp } from '../src/app.ts';
import { systemClock } from '../src/clock.ts';
import { loadConfig } from '../src/config.ts';
import { createGateways } from '../src/gateways/index.ts';
import { createLogger } from '../src/logger.ts';

// `buildApp` opens no connection, so this address is never contacted.
const config = loadConfig({ DATABASE_URL: 'postgres://localhost/unused' });
const app = await buildApp({
  config,
  clock: systemClock,
  gateways: createGateways(config),
  logger: createLogger('silent'),
});

await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(app.swagger(), null, 2)}\n`,
);
await app.close();
