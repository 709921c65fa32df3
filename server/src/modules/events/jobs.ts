import type { ServerContext } from '../../context.ts';
import type { StreamHub } from './streamHub.ts';

const HEARTBEAT_INTERVAL_MS = 25_000;

export function registerEventJobs(
  { jobQueue }: ServerContext,
  streamHub: StreamHub,
): void {
  jobQueue.addPeriodicTask({
    name: 'sendStreamHeartbeats',
    intervalMs: HEARTBEAT_INTERVAL_MS,
    run: async () => streamHub.sendHeartbeats(),
  });
}
