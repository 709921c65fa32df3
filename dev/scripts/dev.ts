import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { concurrently } from 'concurrently';

import { listDevProcesses } from './devProcesses.ts';
import { loadDevSettings, SetupError } from './devSettings.ts';
import { selectLanAddress } from './lanAddress.ts';
import {
  assertPortsFree,
  assertServerPackagesInstalled,
  ensureDatabase,
} from './preflight.ts';

async function runDevProcesses() {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' } } });
  const settings = loadDevSettings({
    ...process.env,
    // Only the flag opens the LAN; the variable alone does not.
    LAN_ADDRESS: values.lan
      ? process.env.LAN_ADDRESS || selectLanAddress(networkInterfaces())
      : undefined,
  });
  assertServerPackagesInstalled(process.cwd());
  await assertPortsFree(settings);
  await ensureDatabase(settings.databaseUrl);

  const { result } = concurrently(listDevProcesses(settings), {
    prefixColors: ['blue', 'yellow', 'magenta'],
    padPrefix: true,
    killOthersOn: ['success', 'failure'],
  });
  // The process that failed has already printed its error.
  await result.catch(() => (process.exitCode = 1));
}

try {
  await runDevProcesses();
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exitCode = 1;
}
