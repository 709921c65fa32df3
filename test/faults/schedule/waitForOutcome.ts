import { waitUntil } from '../../../dev/simulator/waitUntil.ts';

/** Longer than any timeout or lease of the server, so only a stall reaches it. */
const TIMEOUT_MS = 180_000;

export function waitForOutcome(
  description: string,
  condition: () => boolean | Promise<boolean>,
): Promise<void> {
  return waitUntil(condition, { timeoutMs: TIMEOUT_MS, description });
}
