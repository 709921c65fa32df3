import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

import { z } from 'zod';

const SERVER_DIRECTORY = fileURLToPath(
  new URL('../../server', import.meta.url),
);

const FULL_PROFILE = {
  applianceCount: 20,
  /** Each round injects every kind of fault. */
  roundCount: 6,
  /** The workload continues until it has reached these counts. */
  minimumCounts: { commands: 1000, finishedRuns: 200, retailerOrders: 50 },
};

export type Profile = typeof FULL_PROFILE;

const SHORT_PROFILE: Profile = {
  applianceCount: 12,
  roundCount: 1,
  minimumCounts: { commands: 150, finishedRuns: 25, retailerOrders: 10 },
};

export function parseOptions() {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: '1' },
      short: { type: 'boolean', default: false },
      'server-directory': { type: 'string', default: SERVER_DIRECTORY },
    },
  });
  const { data: seed } = z.coerce.number().int().safeParse(values.seed);
  if (seed === undefined) {
    throw new Error(`--seed must be an integer; received "${values.seed}"`);
  }
  return {
    seed,
    profile: values.short ? SHORT_PROFILE : FULL_PROFILE,
    serverDirectory: resolve(values['server-directory']),
  };
}
