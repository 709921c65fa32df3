import pRetry from 'p-retry';
import { z } from 'zod';

export const REFUSAL_REASONS = [
  'outOfStock',
  'paymentDeclined',
  'accountNotLinked',
  'unknownProduct',
  'refused',
] as const;

export interface RetailerOrder {
  /** Sent as the idempotency key. The other fields must never change for an id. */
  orderId: string;
  accountId: string;
  productRef: string;
}

export type RetailerResult =
  | { outcome: 'placed'; retailerOrderId: string }
  | { outcome: 'refused'; reason: (typeof REFUSAL_REASONS)[number] }
  /** The retailer may or may not hold the order. */
  | { outcome: 'unconfirmed'; error: unknown }
  | { outcome: 'notConfigured' };

/** The HTTP contract is in docs/ordering.md. */
export interface RetailerClient {
  placeOrder(order: RetailerOrder): Promise<RetailerResult>;
}

interface RetailerClientOptions {
  url: string | undefined;
  apiKey: string | undefined;
  timeoutMs?: number;
  retryDelayMs?: number;
}

const RETRY_COUNT = 2;

const acceptanceSchema = z.object({
  orderId: z.string().regex(/^[\x20-\x7e]{1,200}$/),
});

const refusalSchema = z.object({
  code: z.string().pipe(z.enum(REFUSAL_REASONS).catch('refused')),
});

/**
 * Throws unless the response settles the order. A 401 or 404, for example,
 * says nothing about an earlier request with the same idempotency key.
 */
async function parseResponse(response: Response): Promise<RetailerResult> {
  if (response.status === 200 || response.status === 201) {
    const { orderId } = acceptanceSchema.parse(await response.json());
    return { outcome: 'placed', retailerOrderId: orderId };
  }
  if (response.status === 422) {
    const { code } = refusalSchema.parse(await response.json());
    return { outcome: 'refused', reason: code };
  }
  await response.body?.cancel();
  throw new Error(`The retailer responded with status ${response.status}`);
}

export function createRetailerClient({
  url,
  apiKey,
  timeoutMs = 10_000,
  retryDelayMs = 500,
}: RetailerClientOptions): RetailerClient {
  if (!url || !apiKey) {
    return { placeOrder: () => Promise.resolve({ outcome: 'notConfigured' }) };
  }
  const ordersUrl = `${url.replace(/\/$/, '')}/orders`;
  const authorization = `Bearer ${apiKey}`;

  async function sendOrder({ orderId, accountId, productRef }: RetailerOrder) {
    try {
      const response = await fetch(ordersUrl, {
        method: 'POST',
        headers: {
          authorization,
          'content-type': 'application/json',
          'idempotency-key': orderId,
        },
        body: JSON.stringify({ accountId, productRef, quantity: 1 }),
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs),
      });
      return await parseResponse(response);
    } catch (cause) {
      // p-retry does not retry the TypeError that fetch throws for a truncated body.
      throw new Error(`The request for order ${orderId} failed`, { cause });
    }
  }

  return {
    placeOrder: order =>
      pRetry(() => sendOrder(order), {
        retries: RETRY_COUNT,
        minTimeout: retryDelayMs,
      }).catch((error: unknown) => ({ outcome: 'unconfirmed', error })),
  };
}
