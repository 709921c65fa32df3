import type { QueryClient } from '@tanstack/react-query';
import type { CommandType } from '../api/generated';

/** Identifies a command to the server. It has no payload, so it cannot be sent again. */
export type CommandAttempt = {
  applianceId: string;
  type: CommandType;
  idempotencyKey: string;
  sentAtMs: number;
};

/** A command that has not been accepted. `failureReason` is null while it is pending. */
export type CommandState = {
  attempt: CommandAttempt;
  failureReason: string | null;
};

// Local state, kept in the query cache so that it is persisted and cleared with the account's data.
const ATTEMPT_KEY = 'commandAttempt';

/** An attempt stays stored until it is accepted or the user has seen its failure. */
export function storeAttempt(
  queryClient: QueryClient,
  attempt: CommandAttempt,
): void {
  queryClient.setQueryData([ATTEMPT_KEY, attempt.applianceId], attempt);
}

/** Keeps a later attempt for the same appliance. */
export function removeAttempt(
  queryClient: QueryClient,
  { applianceId, idempotencyKey }: CommandAttempt,
): void {
  const queryKey = [ATTEMPT_KEY, applianceId];
  const storedAttempt = queryClient.getQueryData<CommandAttempt>(queryKey);
  if (storedAttempt?.idempotencyKey === idempotencyKey)
    queryClient.removeQueries({ queryKey });
}

export function listStoredAttempts(queryClient: QueryClient): CommandAttempt[] {
  return queryClient
    .getQueriesData<CommandAttempt>({ queryKey: [ATTEMPT_KEY] })
    .flatMap(([, attempt]) => attempt ?? []);
}
