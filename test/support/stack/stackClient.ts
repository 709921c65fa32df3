import { add, type Duration } from 'date-fns';

import type {
  RetailerBehavior,
  RetailerRequest,
} from '../../../dev/fakes/retailer';
import type { ForecastBehavior } from '../../../dev/fakes/forecastSource';
import { createHttpClient } from '../../../dev/simulator/httpClient';
import { SIMULATED_WIFI } from '../../../dev/simulator/wifi';
import type { MailMessage } from '../../../server/src/gateways/mailer';
import type { PushMessage } from '../../../server/src/gateways/pushSender';
import { createFactories } from './factories';
import { createPushPoller } from './pushPoller';

export type { Household, TestAppliance, TestUser } from './factories';
export type Stack = Awaited<ReturnType<typeof createStackClient>>;

type Addresses = { apiUrl: string; setupUrl: string };

/**
 * Empties the stack at `controlUrl` and returns a client for it. `corsOrigins`
 * lists the origins of the browser pages that will call it.
 */
export async function createStackClient(
  controlUrl: string,
  corsOrigins: string[] = [],
) {
  const control = createHttpClient(controlUrl);
  const read = async <Result>(path: string) =>
    (await control.get<Result>(path)).data;
  const write = async <Result = void>(path: string, body: object = {}) =>
    (await control.post<Result>(path, body)).data;

  const addresses = await write<Addresses>('/reset', { corsOrigins });
  let isFrozen = false;

  const getTime = async () =>
    new Date((await read<{ time: string }>('/time')).time);
  const listPushes = () => read<PushMessage[]>('/pushes');

  /** Moves server and simulator, forwards or backwards, and runs what is due. */
  async function setTime(time: Date | string, { frozen = false } = {}) {
    isFrozen = frozen;
    await write('/time', { time: new Date(time).toISOString(), isFrozen });
  }

  return {
    ...addresses,
    ...createFactories({
      ...addresses,
      addAppliance: modelCode => write('/appliances', { modelCode }),
    }),
    ...createPushPoller(listPushes),
    wifi: SIMULATED_WIFI,

    getTime,
    setTime,
    advanceTime: async (duration: Duration) =>
      setTime(add(await getTime(), duration), { frozen: isFrozen }),
    /** Runs every periodic task and every queued job that is due. */
    runPeriodicTasks: () => write('/periodic-tasks'),

    listPushes,
    listMail: () => read<MailMessage[]>('/mail'),
    listRetailerOrders: () => read<RetailerRequest[]>('/retailer/orders'),
    setRetailerBehavior: (behavior: RetailerBehavior) =>
      write('/retailer/behavior', { behavior }),
    setForecastBehavior: (behavior: ForecastBehavior) =>
      write('/forecast/behavior', { behavior }),

    stopServer: () => write('/server/stop'),
    /** Resolves when the appliances have reconnected and resent their reports. */
    startServer: () => write('/server/start'),
  };
}
