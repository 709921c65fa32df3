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

const COMMAND_TIMEOUT_MS = 30_000;
// The server decides the timeout; the margin lets its decision arrive.
const RESULT_TIMEOUT_MS = COMMAND_TIMEOUT_MS + 5000;
const POLL_INTERVAL_MS = 2000;

type Attempt = {
  requestJson: string;
  idempotencyKey: string;
  sentAtMs: number;
};

function getFailureReason({ status, reason }: Command): string | null {
  if (status === 'accepted') return null;
  if (status === 'timedOut') return 'timedOut';
  return reason === null || reason === 'unknown' ? 'rejected' : reason;
}

/** Sends each request once and follows its result. It never retries or queues. */
export function createCommandSender() {
  let controller = new AbortController();
  // Stored, because the event can arrive before the response that gives the command's id.
  const latestEvent = createStore<Command | null>(null);
  let unconfirmedAttempt: Attempt | null = null;

  /** Repeating an unconfirmed request reuses its key, but only while that command can be pending. */
  function createAttempt(requestJson: string): Attempt {
    return unconfirmedAttempt?.requestJson === requestJson &&
      Date.now() - unconfirmedAttempt.sentAtMs < COMMAND_TIMEOUT_MS
      ? unconfirmedAttempt
      : { requestJson, idempotencyKey: randomUUID(), sentAtMs: Date.now() };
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
    applianceId: string,
    request: CommandRequest,
  ): Promise<string | null> {
    const attempt = createAttempt(JSON.stringify([applianceId, request]));
    unconfirmedAttempt = null;
    try {
      const { data: command } = await createCommand({
        path: { id: applianceId },
        headers: { 'idempotency-key': attempt.idempotencyKey },
        body: request,
        timeout: COMMAND_TIMEOUT_MS,
        signal: controller.signal,
      });
      return await waitForResult(command);
    } catch (error) {
      if (isCancel(error)) return 'aborted';
      const code = getErrorCode(error);
      if (code !== 'noConnection') return code;
      unconfirmedAttempt = attempt;
      return 'unconfirmed';
    }
  }

  /** Ends every wait with the reason `aborted`. The commands themselves stay valid. */
  function abortWaits() {
    controller.abort();
    controller = new AbortController();
  }

  return { sendCommand, abortWaits, receiveEvent: latestEvent.set };
}
