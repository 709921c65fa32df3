import { z } from 'zod';

import { DEFAULT_DATABASE_URL } from '../../server/tools/defaultDatabaseUrl.ts';

const LOOPBACK_HOST = '127.0.0.1';

const portSchema = z.coerce.number().int().min(1).max(65_535);

const environmentSchema = z.object({
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, abort: true })
    .refine(
      url => getDatabaseName(url) !== '',
      'The URL must end in a database name',
    )
    .default(DEFAULT_DATABASE_URL),
  API_PORT: portSchema.default(3000),
  SIMULATOR_PORT: portSchema.default(3100),
  RETAILER_PORT: portSchema.default(3200),
  EXPO_PORT: portSchema.default(8081),
  LAN_ADDRESS: z.ipv4().optional(),
});

export type DevSettings = ReturnType<typeof loadDevSettings>;

/** A problem that the developer can fix; `npm run dev` prints only its message. */
export class SetupError extends Error {}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function loadDevSettings(
  environment: Record<string, string | undefined>,
) {
  const setVariables = Object.entries(environment).filter(([, value]) => value);
  const result = environmentSchema.safeParse(Object.fromEntries(setVariables));
  if (!result.success) {
    const problems = result.error.issues.map(
      ({ path, message }) => `${path.join('.')}: ${message}`,
    );
    throw new SetupError(`Fix the environment variable ${problems.join('; ')}`);
  }
  const values = result.data;
  const ports = {
    api: values.API_PORT,
    simulator: values.SIMULATOR_PORT,
    retailer: values.RETAILER_PORT,
    expo: values.EXPO_PORT,
  };
  const createUrls = (host: string) => ({
    api: `http://${host}:${ports.api}`,
    simulator: `http://${host}:${ports.simulator}`,
    app: `http://${host}:${ports.expo}`,
  });
  const localUrls = createUrls(LOOPBACK_HOST);
  const publicUrls = createUrls(values.LAN_ADDRESS ?? 'localhost');

  return {
    databaseUrl: values.DATABASE_URL,
    databaseName: getDatabaseName(values.DATABASE_URL),
    lanAddress: values.LAN_ADDRESS,
    bindHost: values.LAN_ADDRESS ? '0.0.0.0' : LOOPBACK_HOST,
    ports,
    /** For calls between the development processes. */
    localUrls,
    /** For the app and the developer. */
    publicUrls,
    appOrigins: [
      ...new Set([localUrls.app, createUrls('localhost').app, publicUrls.app]),
    ],
  };
}
