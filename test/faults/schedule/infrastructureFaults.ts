import {
  LISTENER_APPLICATION_NAME,
  POOL_APPLICATION_NAME,
  SERVER_INDEXES,
} from '../environment/cluster.ts';
import type { Environment } from '../environment/environment.ts';
import { RELAY_FAULTS } from '../environment/pushRelay.ts';
import { sleepBetween, type Random } from '../random.ts';
import { waitForOutcome } from './waitForOutcome.ts';

const RETAILER_FAULTS = ['outage', 'refuse', 'hang', 'acceptAndDrop'] as const;

/** `inject` resolves when the fault has had an effect and has been removed. */
export type Fault = { name: string; inject(random: Random): Promise<void> };

type Gateway<Behavior> = {
  setBehavior(behavior: Behavior | 'succeed'): void;
  getRequestCount(): number;
};

export function listServerFaults({ cluster }: Environment): Fault[] {
  return SERVER_INDEXES.map(index => ({
    name: `sigkill.server${index}`,
    async inject(random) {
      await cluster.killServer(index);
      await sleepBetween(random, 0, 2000);
      await cluster.startServer(index);
    },
  }));
}

export function listDatabaseFaults({ pool, counters }: Environment): Fault[] {
  async function terminateBackends(applicationNames: string[]) {
    const { rows } = await pool.query(
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = current_database() and application_name = any($1)`,
      [applicationNames],
    );
    counters.increment('terminatedBackends', rows.length);
    return rows.length > 0;
  }

  return Object.entries({
    pool: [POOL_APPLICATION_NAME],
    listener: [LISTENER_APPLICATION_NAME],
    all: [POOL_APPLICATION_NAME, LISTENER_APPLICATION_NAME],
  }).map(([name, applicationNames]) => ({
    name: `droppedConnections.${name}`,
    inject: () =>
      waitForOutcome(`a backend of ${applicationNames.join(' or ')}`, () =>
        terminateBackends(applicationNames),
      ),
  }));
}

function listGatewayFaults<Behavior extends string>(
  gatewayName: string,
  gateway: Gateway<Behavior>,
  behaviors: readonly Behavior[],
): Fault[] {
  return behaviors.map(behavior => ({
    name: `${gatewayName}.${behavior}`,
    async inject(random) {
      const initialCount = gateway.getRequestCount();
      gateway.setBehavior(behavior);
      await waitForOutcome(
        `a request to ${gatewayName}`,
        () => gateway.getRequestCount() > initialCount,
      );
      await sleepBetween(random, 0, 2000);
      gateway.setBehavior('succeed');
    },
  }));
}

export function listRelayFaults({ pushRelay }: Environment): Fault[] {
  return listGatewayFaults('pushRelay', pushRelay, RELAY_FAULTS);
}

export function listRetailerFaults({ retailer }: Environment): Fault[] {
  return listGatewayFaults(
    'retailer',
    { ...retailer, getRequestCount: () => retailer.requests.length },
    RETAILER_FAULTS,
  );
}
