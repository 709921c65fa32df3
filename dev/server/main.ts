import { systemClock } from '../../server/src/clock.ts';
import { loadConfig } from '../../server/src/config.ts';
import { createRetailerClient } from '../../server/src/gateways/retailerClient.ts';
import { createLogger } from '../../server/src/logger.ts';
import { startServer } from '../../server/src/server.ts';
import { createDevForecastSource } from '../fakes/forecastSource.ts';
import { createDevMailer } from '../fakes/mailer.ts';
import { createDevPushSender } from '../fakes/pushSender.ts';
import { startFakeRetailer } from '../fakes/retailer.ts';
import { loadDevSettings } from '../scripts/devSettings.ts';
import { seedAccounts, seedReferenceData } from './seed.ts';
import { formatSummary } from './summary.ts';

const settings = loadDevSettings(process.env);
const config = loadConfig({
  DATABASE_URL: settings.databaseUrl,
  HOST: settings.bindHost,
  PORT: String(settings.ports.api),
  CORS_ORIGINS: settings.appOrigins.join(),
  LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
});
const retailer = await startFakeRetailer({ port: settings.ports.retailer });

const app = await startServer({
  config,
  clock: systemClock,
  logger: createLogger(config.logLevel),
  gateways: {
    mailer: createDevMailer(({ to, subject, text }) =>
      console.log(`Mail to ${to}: ${subject}\n${text}`),
    ),
    pushSender: createDevPushSender(({ title, body }) =>
      console.log(`Push: ${title}: ${body}`),
    ),
    forecastSource: createDevForecastSource(systemClock),
    retailerClient: createRetailerClient({
      url: retailer.url,
      apiKey: retailer.apiKey,
    }),
  },
});

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => app.close().finally(() => process.exit()));
}

await seedReferenceData(app.context);
await seedAccounts(app.context, settings.localUrls);
console.log(formatSummary(settings));
