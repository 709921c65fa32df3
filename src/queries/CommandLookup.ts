import { useQuery } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';
import { useEffect, useEffectEvent } from 'react';
import { getErrorCode } from '../api/errors';
import { getCommandByKey } from '../api/generated';
import type { CommandAttempt, CommandState } from './commandAttempts';
import {
  COMMAND_TIMEOUT_MS,
  getFailureReason,
  POLL_INTERVAL_MS,
} from './commandSender';

/** Resolves to null if there is nothing to report: the command was accepted or is a day old. */
async function fetchCommandState(
  attempt: CommandAttempt,
): Promise<CommandState | null> {
  const { applianceId, idempotencyKey, sentAtMs } = attempt;
  // Absolute, so that a clock that was set back cannot keep the command pending.
  const ageMs = Math.abs(Date.now() - sentAtMs);
  if (ageMs > millisecondsInDay) return null;

  try {
    const { data: command } = await getCommandByKey({
      path: { id: applianceId, idempotencyKey },
    });
    if (command.status === 'accepted') return null;
    const isPending = command.status === 'pending';
    return {
      attempt,
      failureReason: isPending ? null : getFailureReason(command),
    };
  } catch (error) {
    if (getErrorCode(error) !== 'notFound') throw error;
    // A recent request can still be on its way to the server.
    const isPending = ageMs < COMMAND_TIMEOUT_MS;
    return { attempt, failureReason: isPending ? null : 'notReceived' };
  }
}

type Props = {
  attempt: CommandAttempt;
  onChange: (state: CommandState | null) => void;
};

/** Polls, while mounted, for the state of a command that an earlier launch sent. */
export function CommandLookup({ attempt, onChange }: Props) {
  const { data: state } = useQuery({
    queryKey: ['commandLookup', attempt.applianceId, attempt.idempotencyKey],
    queryFn: () => fetchCommandState(attempt),
    refetchInterval: POLL_INTERVAL_MS,
    meta: { isTransient: true },
  });
  const reportChange = useEffectEvent(onChange);

  useEffect(() => {
    if (state !== undefined) reportChange(state);
  }, [state]);

  return null;
}
