import type { CommandInput } from './machine/commands.ts';

const MAX_ENTRY_COUNT = 1000;

export type CommandResult =
  { status: 'accepted' } | { status: 'rejected'; reason: string };

/** One delivery of a command. Times are in milliseconds since the Unix epoch. */
export type CommandLogEntry = CommandInput & {
  expiresAt: number;
  receivedAt: number;
  /** When the appliance will handle it; null once handled, or when ignored. */
  dueAt: number | null;
  /** Null unless this delivery changed the machine. */
  executedAt: number | null;
  result: CommandResult | null;
};

export function appendEntry(
  log: CommandLogEntry[],
  entry: CommandLogEntry,
): CommandLogEntry[] {
  return [...log, entry].slice(-MAX_ENTRY_COUNT);
}

export function listDueEntries(log: CommandLogEntry[], time: number) {
  return log.filter(({ dueAt }) => dueAt !== null && dueAt <= time);
}

/** Returns the result of a delivery that must not be executed, otherwise null. */
export function findResultWithoutExecution(
  log: CommandLogEntry[],
  entry: CommandLogEntry,
  time: number,
): CommandResult | null {
  const earlierResult = log.find(
    ({ commandId, result }) => commandId === entry.commandId && result,
  )?.result;
  if (earlierResult) return earlierResult;
  return time >= entry.expiresAt
    ? { status: 'rejected', reason: 'expired' }
    : null;
}
