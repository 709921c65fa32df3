import { randomUUID } from 'expo-crypto';
import { getErrorCode } from '../api/errors';
import {
  type Command,
  type CommandRequest,
  createCommand,
  getCommand,
} from '../api/generated';

const COMMAND_TIMEOUT_MS = 30_000;
// The server decides the timeout; the margin lets its decision arrive.
const RESULT_TIMEOUT_MS = COMMAND_TIMEOUT_MS + 5000;
const POLL_INTERVAL_MS = 2000;

type Attempt = { requestJson: string; idempotencyKey: string; sentAt: number };

function getFailureReason({ status, reason }: Command): string | null {
  if (status === 'accepted') return null;
  if (status === 'timedOut') return 'timedOut';
  return reason === null || reason === 'unknown' ? 'rejected' : reason;
}

/** Sends each request exactly once and follows its result. It never retries or queues. */
export function createCommandSender(applianceId: string) {
  let unconfirmedAttempt: Attempt | null = null;
  let endPollDelay = () => {};

  /** Repeating an unconfirmed request reuses its key, but only while that command can be pending. */
  function createAttempt(request: CommandRequest): Attempt {
    const requestJson = JSON.stringify(request);
    if (
      unconfirmedAttempt?.requestJson === requestJson &&
      Date.now() - unconfirmedAttempt.sentAt < COMMAND_TIMEOUT_MS
    ) {
      return unconfirmedAttempt;
    }
    return { requestJson, idempotencyKey: randomUUID(), sentAt: Date.now() };
  }

  function startPollDelay() {
    return new Promise<void>(resolve => {
      const timeoutId = setTimeout(resolve, POLL_INTERVAL_MS);
      endPollDelay = () => {
        clearTimeout(timeoutId);
        resolve();
      };
    });
  }

  async function waitForResult(
    commandId: string,
    signal: AbortSignal,
  ): Promise<string | null> {
    const deadline = Date.now() + RESULT_TIMEOUT_MS;
    signal.addEventListener('abort', () => endPollDelay());
    for (;;) {
      const isLastPoll = signal.aborted || Date.now() >= deadline;
      // Started before the request, so that an event during the request is not missed.
      const pollDelay = startPollDelay();
      // A failed poll is repeated: the command stays valid until it expires.
      const response = await getCommand({
        path: { id: applianceId, commandId },
      }).catch(() => null);
      const result =
        response?.data.status === 'pending' ? undefined : response?.data;
      if (result || isLastPoll) {
        endPollDelay();
        return result ? getFailureReason(result) : 'unconfirmed';
      }
      await pollDelay;
    }
  }

  /** Resolves to the failure reason, or null if accepted. `signal` ends the wait, not the command. */
  async function sendCommand(
    request: CommandRequest,
    signal: AbortSignal,
  ): Promise<string | null> {
    const attempt = createAttempt(request);
    unconfirmedAttempt = null;
    try {
      const { data: command } = await createCommand({
        path: { id: applianceId },
        headers: { 'idempotency-key': attempt.idempotencyKey },
        body: request,
      });
      return await waitForResult(command.id, signal);
    } catch (error) {
      const code = getErrorCode(error);
      if (code !== 'noConnection') return code;
      unconfirmedAttempt = attempt;
      return 'unconfirmed';
    }
  }

  return { sendCommand, pollNow: () => endPollDelay() };
}
