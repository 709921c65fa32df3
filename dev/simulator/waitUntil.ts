import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;

/** Polls `condition` on real time, so a fake `Date` does not affect it. */
export async function waitUntil(
  condition: () => boolean | Promise<boolean>,
  { timeoutMs = 20_000, description = 'the condition' } = {},
): Promise<void> {
  const timeoutSignal = AbortSignal.timeout(timeoutMs);
  while (!(await condition())) {
    if (timeoutSignal.aborted) {
      throw new Error(
        `Timed out after ${timeoutMs} ms waiting for ${description}`,
      );
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
