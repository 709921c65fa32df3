import { isCancel } from 'axios';
import { randomUUID } from 'expo-crypto';
import { getErrorCode } from '../api/errors';
import {
  type Command,
  type CommandRequest,
  createCommand,
  getCommand,
} from '../api/generated';
import { createStore } from '../utils/createStore';
import type { CommandAttempt } from './commandAttempts';

export const COMMAND_TIMEOUT_MS = 30_000;
// The server decides the timeout; the margin lets its decision arrive.
const RESULT_TIMEOUT_MS = COMMAND_TIMEOUT_MS + 5000;
export const POLL_INTERVAL_MS = 2000;

/** The server may have stored the command before any of these errors. */
const UNCONFIRMED_CODES = [
  'noConnection',
  'serviceUnavailable',
  'internalError',
];

export type CommandSender = ReturnType<typeof createCommandSender>;

/** For a command that is no longer pending. Null if it was accepted. */
export function getFailureReason({ status, reason }: Command): string | null {
  if (status === 'accepted') return null;
  if (status === 'timedOut') return 'timedOut';
  return reason === null || reason === 'unknown' ? 'rejected' : reason;
}

/** Sends each request once and follows its result. It never retries or queues. */
export function createCommandSender() {
  let controller = new AbortController();
  // Stored, because the event can arrive before the response that gives the command's id.
  const latestEvent = createStore<Command | null>(null);
  let unconfirmed: { attempt: CommandAttempt; requestJson: string } | null =
    null;

  /** Repeating an unconfirmed request reuses its key, but only while that command can be pending. */
  function createAttempt(
    applianceId: string,
    request: CommandRequest,
  ): CommandAttempt {
    if (
      unconfirmed?.attempt.applianceId === applianceId &&
      unconfirmed.requestJson === JSON.stringify(request) &&
      Date.now() - unconfirmed.attempt.sentAtMs < COMMAND_TIMEOUT_MS
    )
      return unconfirmed.attempt;
    return {
      applianceId,
      type: request.type,
      idempotencyKey: randomUUID(),
      sentAtMs: Date.now(),
    };
  }

  function waitForResult(command: Command): Promise<string | null> {
    const { signal } = controller;
    const path = { id: command.applianceId, commandId: command.id };
    const deadlineMs = Date.now() + RESULT_TIMEOUT_MS;

    return new Promise(resolve => {
      // Polling covers a closed event stream and a lost event.
      const intervalId = setInterval(
        () => void pollCommand(),
        POLL_INTERVAL_MS,
      );
      const unsubscribe = latestEvent.subscribe(() =>
        applyUpdate(latestEvent.get()),
      );
      const abortWait = () => endWait('aborted');
      signal.addEventListener('abort', abortWait);

      function endWait(failureReason: string | null) {
        clearInterval(intervalId);
        unsubscribe();
        signal.removeEventListener('abort', abortWait);
        resolve(failureReason);
      }

      function applyUpdate(update: Command | null | undefined) {
        if (update?.id === command.id && update.status !== 'pending')
          endWait(getFailureReason(update));
      }

      async function pollCommand() {
        const isLastPoll = Date.now() >= deadlineMs;
        // A failed poll is repeated: the command stays valid until it expires.
        const response = await getCommand({ path }).catch(() => null);
        applyUpdate(response?.data);
        if (isLastPoll) endWait('unconfirmed');
      }

      applyUpdate(command);
      applyUpdate(latestEvent.get());
    });
  }

  /** Resolves to the failure reason, or null if the appliance accepted. */
  async function sendCommand(
    attempt: CommandAttempt,
    request: CommandRequest,
  ): Promise<string | null> {
    unconfirmed = null;
    try {
      const { data: command } = await createCommand({
        path: { id: attempt.applianceId },
        headers: { 'idempotency-key': attempt.idempotencyKey },
        body: request,
        timeout: COMMAND_TIMEOUT_MS,
        signal: controller.signal,
      });
      return await waitForResult(command);
    } catch (error) {
      if (isCancel(error)) return 'aborted';
      const code = getErrorCode(error);
      if (!UNCONFIRMED_CODES.includes(code)) return code;
      unconfirmed = { attempt, requestJson: JSON.stringify(request) };
      return 'unconfirmed';
    }
  }

  /** Ends every wait with the reason `aborted`. The commands themselves stay valid. */
  function abortWaits() {
    controller.abort();
    controller = new AbortController();
  }

  return {
    createAttempt,
    sendCommand,
    abortWaits,
    receiveEvent: latestEvent.set,
  };
}
