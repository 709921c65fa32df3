import type { ServerContext } from '../../context.ts';
import type { DeviceHub } from './hub.ts';

const PRESENCE_INTERVAL_MS = 5_000;

export function registerDeviceJobs(
  { jobQueue }: ServerContext,
  deviceHub: DeviceHub,
): void {
  jobQueue.addPeriodicTask({
    name: 'updatePresence',
    intervalMs: PRESENCE_INTERVAL_MS,
    run: () => deviceHub.updatePresence(),
  });
}
