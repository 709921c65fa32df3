import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';

import { createDatabaseIfMissing } from './devDatabase.ts';
import { SetupError, type DevSettings } from './devSettings.ts';

const PORT_VARIABLES = {
  api: 'API_PORT',
  simulator: 'SIMULATOR_PORT',
  retailer: 'RETAILER_PORT',
  expo: 'EXPO_PORT',
} as const;

export function assertServerPackagesInstalled(rootDirectory: string): void {
  if (!existsSync(path.join(rootDirectory, 'server/node_modules/fastify'))) {
    throw new SetupError(
      'The server\'s packages are missing. Run "npm ci --prefix server".',
    );
  }
}

async function isPortInUse(port: number, host: string): Promise<boolean> {
  const server = createServer();
  try {
    await once(server.listen(port, host), 'listening');
    await once(server.close(), 'close');
    return false;
  } catch (error) {
    // Any other error, such as a host without IPv6, is not about the port.
    return (error as NodeJS.ErrnoException).code === 'EADDRINUSE';
  }
}

export async function assertPortsFree({
  ports,
  bindHost,
}: DevSettings): Promise<void> {
  for (const [name, variable] of Object.entries(PORT_VARIABLES)) {
    const port = ports[name as keyof typeof PORT_VARIABLES];
    // The app is opened at `localhost`, which may resolve to either address.
    if (
      (await isPortInUse(port, bindHost)) ||
      (await isPortInUse(port, '::1'))
    ) {
      throw new SetupError(
        `Port ${port} is in use. Stop the program that uses it, or set ${variable} to a free port.`,
      );
    }
  }
}

export async function ensureDatabase(databaseUrl: string): Promise<void> {
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    // A refused connection to `localhost` is an AggregateError without a message.
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SetupError(
      `Cannot use PostgreSQL at ${new URL(databaseUrl).host} (${message || code}). Start it, or set DATABASE_URL to its address, user and password.`,
    );
  }
}
