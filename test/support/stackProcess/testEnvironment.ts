import { randomUUID } from 'node:crypto';

import { createDevForecastSource } from '../../../dev/fakes/forecastSource.ts';
import { createDevMailer } from '../../../dev/fakes/mailer.ts';
import { createDevPushSender } from '../../../dev/fakes/pushSender.ts';
import { startFakeRetailer } from '../../../dev/fakes/retailer.ts';
import { createApplianceMemory } from '../../../dev/simulator/applianceMemory.ts';
import { buildSimulatorApp } from '../../../dev/simulator/httpApp.ts';
import { Simulator } from '../../../dev/simulator/simulator.ts';
import { loadConfig } from '../../../server/src/config.ts';
import { createRetailerClient } from '../../../server/src/gateways/retailerClient.ts';
import { loadCatalog } from '../../../server/src/modules/catalog/catalog.ts';
import { createDevice } from '../../../server/src/modules/device/repository.ts';
import { logger } from './errorLog.ts';
import { createTestClock } from './testClock.ts';
import { startTestServer, type TestServer } from './testServer.ts';

const catalog = loadCatalog();

export type TestEnvironment = Awaited<ReturnType<typeof startTestEnvironment>>;

/** Starts everything that one test uses, on free ports. */
export async function startTestEnvironment(
  databaseUrl: string,
  corsOrigins: string[],
) {
  const clock = createTestClock();
  const retailer = await startFakeRetailer();
  const gateways = {
    mailer: createDevMailer(),
    pushSender: createDevPushSender(),
    forecastSource: createDevForecastSource(clock),
    retailerClient: createRetailerClient({
      url: retailer.url,
      apiKey: retailer.apiKey,
      timeoutMs: 2000,
      retryDelayMs: 10,
    }),
  };
  const startServerOnPort = (port: string) =>
    startTestServer({
      config: loadConfig({
        DATABASE_URL: databaseUrl,
        DATABASE_POOL_SIZE: '5',
        REQUESTS_PER_MINUTE: '100000',
        PORT: port,
        CORS_ORIGINS: corsOrigins.join(),
      }),
      clock,
      gateways,
      logger,
    });

  let server: TestServer | null = await startServerOnPort('0');
  const apiUrl = server.url;
  const simulator = new Simulator({ catalog, clock, serverUrls: [apiUrl] });
  const simulatorApp = await buildSimulatorApp(simulator, corsOrigins);
  const setupUrl = await simulatorApp.listen({ host: '127.0.0.1', port: 0 });

  function getRunningServer(): TestServer {
    if (!server) throw new Error('The server is stopped');
    return server;
  }

  async function stopServer() {
    const stoppingServer = server;
    server = null;
    await stoppingServer?.close();
  }

  return {
    addresses: { apiUrl, setupUrl },
    clock,
    gateways,
    retailer,
    stopServer,
    runPeriodicTasks: () => getRunningServer().runPeriodicTasks(),

    async startServer() {
      server ??= await startServerOnPort(new URL(apiUrl).port);
      await server.runPeriodicTasks(() => {
        simulator.listAppliances().forEach(appliance => appliance.reconnect());
        return simulator.waitUntilSettled();
      });
    },

    async setTime(time: Date, isFrozen: boolean) {
      function moveClock() {
        clock.setTime(time, isFrozen);
        simulator.tick();
        for (const appliance of simulator.listAppliances()) {
          if (appliance.connection.state === 'connected') {
            appliance.connection.send('heartbeat');
            appliance.sendReport();
          }
        }
        return simulator.waitUntilSettled();
      }
      await (server?.runPeriodicTasks(moveClock) ?? moveClock());
      // Delivers the jobs that the periodic tasks have just enqueued.
      await server?.runPeriodicTasks();
    },

    async addAppliance(modelCode: string) {
      const model = catalog.getModel(modelCode);
      const serialNumber = `TEST-${simulator.listAppliances().length + 1}`;
      const device = { serialNumber, factorySecret: randomUUID(), modelCode };
      await createDevice(getRunningServer().database, device, clock.now());
      simulator.addAppliance(createApplianceMemory(device, model, clock.now()));
      return { serialNumber };
    },

    async close() {
      simulator.close();
      await Promise.all([simulatorApp.close(), retailer.close(), stopServer()]);
    },
  };
}
