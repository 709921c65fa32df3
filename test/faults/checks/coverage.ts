import type { Environment } from '../environment/environment.ts';
import { countWorkload } from '../schedule/schedule.ts';
import { listCommandTraces } from './commands.ts';

/** If one of these is zero, a check has passed without its guard being exercised. */
const REQUIRED_COUNT_NAMES = [
  'commands.accepted',
  'commands.timedOut',
  'commands.redelivered',
  'commands.expiredAtAppliance',
  'repeatedCommandRequests',
  'duplicatedReports',
  'reorderedReports',
  'replayedReports',
  'emptyTanks',
  'manualOrderRequests',
  'repeatedOrderRequests',
  'statusEvents',
  'silentAppliances',
  'interruptedJobs.push',
  'interruptedJobs.order',
];

export type Counts = Record<string, number>;

export async function collectCounts(environment: Environment): Promise<Counts> {
  const { counters, pushRelay, retailer } = environment;
  const commands = await listCommandTraces(environment);
  const countCommands = (
    predicate: (command: (typeof commands)[0]) => boolean,
  ) => commands.filter(predicate).length;
  const pushedIds = new Set(
    pushRelay.deliveries.map(push => push.notificationId),
  );
  const orderKeys = new Set(
    retailer.requests.map(order => order.idempotencyKey),
  );
  return {
    ...counters.toRecord(),
    ...countWorkload(environment),
    'commands.accepted': countCommands(({ status }) => status === 'accepted'),
    'commands.rejected': countCommands(({ status }) => status === 'rejected'),
    'commands.timedOut': countCommands(({ status }) => status === 'timedOut'),
    'commands.redelivered': countCommands(
      ({ deliveries }) => deliveries.length > 1,
    ),
    'commands.expiredAtAppliance': countCommands(({ deliveries }) =>
      deliveries.some(
        ({ result }) =>
          result?.status === 'rejected' && result.reason === 'expired',
      ),
    ),
    pushes: pushedIds.size,
    repeatedPushes: pushRelay.deliveries.length - pushedIds.size,
    repeatedOrderRequests: retailer.requests.length - orderKeys.size,
  };
}

export function findCoverageGaps(counts: Counts): string[] {
  return REQUIRED_COUNT_NAMES.filter(name => !counts[name]).map(
    name => `The count ${name} is 0; expected at least 1`,
  );
}
