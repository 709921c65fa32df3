import path from 'node:path';

import { systemClock } from '../../server/src/clock.ts';
import { loadCatalog } from '../../server/src/modules/catalog/catalog.ts';
import { loadDevSettings } from '../scripts/devSettings.ts';
import { createApplianceMemory } from './applianceMemory.ts';
import { buildSimulatorApp } from './httpApp.ts';
import { listSampleAppliances } from './sampleAppliances.ts';
import { Simulator } from './simulator.ts';
import { readStateFile, writeStateFile } from './stateFile.ts';

const settings = loadDevSettings(process.env);
const catalog = loadCatalog();
const statePath = path.join(
  import.meta.dirname,
  '../.state',
  `${settings.databaseName}.json`,
);

const storedMemories = readStateFile(statePath);
const memories = listSampleAppliances(catalog).map(
  sample =>
    storedMemories.find(
      memory => memory.serialNumber === sample.serialNumber,
    ) ?? {
      ...createApplianceMemory(
        sample,
        catalog.getModel(sample.modelCode),
        systemClock.now(),
      ),
      // An appliance that the database has registered reconnects without pairing.
      hasWifiCredentials: true,
    },
);

const simulator = new Simulator({
  catalog,
  clock: systemClock,
  serverUrls: [settings.localUrls.api],
  backoff: { initialDelayMs: 500, maxDelayMs: 5000 },
  onMemoryChange: () => writeStateFile(statePath, memories),
});
for (const memory of memories) simulator.addAppliance(memory);

const app = await buildSimulatorApp(simulator, settings.appOrigins);
await app.listen({ host: settings.bindHost, port: settings.ports.simulator });
