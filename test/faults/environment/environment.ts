import {
  startFakeRetailer,
  type FakeRetailer,
} from '../../../dev/fakes/retailer.ts';
import {
  withSeededDatabase,
  type SeededDatabase,
} from '../../../server/bench/server/support/database.ts';
import { Counters } from '../counters.ts';
import type { Profile } from '../options.ts';
import { forkRandom, type Random } from '../random.ts';
import { Client } from './client.ts';
import { Cluster } from './cluster.ts';
import { Household } from './household.ts';
import { startPushRelay, type PushRelay } from './pushRelay.ts';

const TICK_INTERVAL_MS = 500;

export type Environment = {
  pool: SeededDatabase['pool'];
  cluster: Cluster;
  pushRelay: PushRelay;
  retailer: FakeRetailer;
  households: Household[];
  counters: Counters;
};

type EnvironmentOptions = {
  entryPath: string;
  logDirectory: string;
  profile: Profile;
  random: Random;
};

/** Each user owns one appliance and shares the previous user's. */
function createHouseholds(
  database: SeededDatabase,
  options: {
    serverUrls: string[];
    random: Random;
    counters: Counters;
    signal: AbortSignal;
  },
): Household[] {
  const users = database.households.map(seeded => ({
    seeded,
    client: new Client({
      ...options,
      ...seeded,
      random: forkRandom(options.random),
    }),
  }));
  return users.map(
    ({ seeded, client }, index) =>
      new Household({
        ...options,
        seeded,
        owner: client,
        sharedUser: users[(index + 1) % users.length]!.client,
        random: forkRandom(options.random),
      }),
  );
}

/** Calls `run`, and then removes every process, connection and database that it used. */
export function withEnvironment<Result>(
  { entryPath, logDirectory, profile, random }: EnvironmentOptions,
  run: (environment: Environment) => Promise<Result>,
): Promise<Result> {
  const size = { householdCount: profile.applianceCount, historyLength: 0 };
  return withSeededDatabase(size, async database => {
    const counters = new Counters();
    const abortController = new AbortController();
    const pushRelay = await startPushRelay();
    const retailer = await startFakeRetailer();
    const cluster = new Cluster({
      entryPath,
      logDirectory,
      variables: {
        DATABASE_URL: database.url,
        PUSH_RELAY_URL: pushRelay.url,
        RETAILER_URL: retailer.url,
        RETAILER_API_KEY: retailer.apiKey,
      },
    });
    let households: Household[] = [];
    const tickTimer = setInterval(
      () => households.forEach(household => household.tick()),
      TICK_INTERVAL_MS,
    );
    try {
      await cluster.startAllServers();
      households = createHouseholds(database, {
        serverUrls: cluster.urls,
        signal: abortController.signal,
        random,
        counters,
      });
      const { pool } = database;
      return await run({
        pool,
        cluster,
        pushRelay,
        retailer,
        households,
        counters,
      });
    } finally {
      abortController.abort();
      clearInterval(tickTimer);
      households.forEach(({ appliance }) => appliance.connection.close());
      await Promise.all([cluster.close(), pushRelay.close(), retailer.close()]);
    }
  });
}
