import { MESSAGE_RATE_LIMIT } from './protocol.ts';

/** A fixed window on the monotonic clock: it protects the process and is not a product rule. */
export class MessageRateLimiter {
  #windowEndMs = 0;
  #messageCount = 0;

  acceptMessage(): boolean {
    const nowMs = performance.now();
    if (nowMs >= this.#windowEndMs) {
      this.#windowEndMs = nowMs + MESSAGE_RATE_LIMIT.windowMs;
      this.#messageCount = 0;
    }
    this.#messageCount += 1;
    return this.#messageCount <= MESSAGE_RATE_LIMIT.messageCount;
  }
}
