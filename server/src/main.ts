import closeWithGrace from 'close-with-grace';
import { systemClock } from './clock.ts';
import { loadConfig } from './config.ts';
import { createGateways } from './gateways/index.ts';
import { createLogger } from './logger.ts';
import { startServer } from './server.ts';

const SHUTDOWN_TIMEOUT_MS = 20_000;

const config = loadConfig(process.env);
const logger = createLogger(config.logLevel);
const app = await startServer({
  config,
  logger,
  clock: systemClock,
  gateways: createGateways(config),
});

closeWithGrace(
  { delay: SHUTDOWN_TIMEOUT_MS, logger },
  async ({ signal, err }) => {
    if (err) {
      logger.fatal({ err }, 'Shutting down after an unhandled error');
    } else {
      logger.info({ signal }, 'Shutting down');
    }
    await app.close();
  },
);
