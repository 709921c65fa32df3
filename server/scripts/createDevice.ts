import { randomBytes } from 'node:crypto';
import { loadCatalog } from '../src/modules/catalog/catalog.ts';
import { createDevice } from '../src/modules/device/repository.ts';
import { generateToken } from '../src/utils/tokens.ts';
import { exitWithError, runWithDatabase } from './support.ts';

const modelCodes = loadCatalog().models.map(model => model.modelCode);
const modelCode = process.argv[2]?.trim().toUpperCase() ?? '';
if (!modelCodes.includes(modelCode)) {
  exitWithError(
    `Usage: npm run device:create -- MODEL_CODE\nMODEL_CODE is one of ${modelCodes.join(', ')}`,
  );
}

const device = {
  modelCode,
  serialNumber: `SW-${randomBytes(8).toString('hex').toUpperCase()}`,
  factorySecret: generateToken(),
};
await runWithDatabase(database => createDevice(database, device, new Date()));
// Only the secret's hash is stored, so this output is its only copy.
console.log(JSON.stringify(device));
