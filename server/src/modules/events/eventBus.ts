import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import pRetry from 'p-retry';
import pg from 'pg';
import type { Logger } from 'pino';
import { BUS_CHANNEL, type BusMessage } from './messages.ts';

interface BusEvents {
  message: [BusMessage];
  /** The LISTEN connection was restored; messages sent meanwhile are lost. */
  reconnected: [];
}

const RECONNECT_BACKOFF = {
  forever: true,
  minTimeout: 100,
  maxTimeout: 2_000,
  randomize: true,
};

/** Covers a pooled connection that was dropped. Every message is safe to receive twice. */
const NOTIFY_BACKOFF = { retries: 2, minTimeout: 50 };

const PINGS_PER_TIMEOUT = 3;

/** Carries messages between server instances over PostgreSQL's LISTEN and NOTIFY. */
export class EventBus extends EventEmitter<BusEvents> {
  readonly #pool: pg.Pool;
  readonly #logger: Logger;
  readonly #pingIntervalMs: number;
  readonly #abortController = new AbortController();
  #listener: pg.Client | undefined;
  #outbox: string[] = [];
  #flushing: Promise<void> | undefined;

  constructor(pool: pg.Pool, logger: Logger, databaseTimeoutMs: number) {
    super();
    this.#pool = pool;
    this.#logger = logger;
    this.#pingIntervalMs = databaseTimeoutMs / PINGS_PER_TIMEOUT;
  }

  get isListening(): boolean {
    return this.#listener !== undefined;
  }

  async start(): Promise<void> {
    const client = new pg.Client({
      ...this.#pool.options,
      application_name: 'spinwell-listener',
    });
    client.on('error', err =>
      this.#logger.warn({ err }, 'LISTEN connection failed'),
    );
    client.on('notification', ({ payload }) => {
      this.emit('message', JSON.parse(String(payload)) as BusMessage);
    });
    try {
      await client.connect();
      await client.query(`listen ${BUS_CHANNEL}`);
      this.#abortController.signal.throwIfAborted();
    } catch (error) {
      await client.end();
      throw error;
    }
    client.once('end', () => void this.#reconnect());
    this.#listener = client;
    void this.#pingUntilClosed(client);
  }

  /**
   * Call after the commit. Messages that queue up behind a NOTIFY in flight share the next
   * one. Delivery is best effort: clients refetch, so a lost message only delays them.
   */
  publish(message: BusMessage): void {
    this.#outbox.push(JSON.stringify(message));
    this.#flushing ??= this.#flush();
  }

  async stop(): Promise<void> {
    this.#abortController.abort();
    await this.#flushing;
    await this.#listener?.end();
  }

  async #flush(): Promise<void> {
    while (this.#outbox.length > 0) {
      const query = {
        name: 'publishMessages',
        text: 'select pg_notify($1, payload) from unnest($2::text[]) as payload',
        values: [BUS_CHANNEL, this.#outbox.splice(0)],
      };
      await pRetry(() => this.#pool.query(query), NOTIFY_BACKOFF).catch(
        (err: unknown) => this.#logger.error({ err }, 'NOTIFY failed'),
      );
    }
    this.#flushing = undefined;
  }

  /** The socket times out when it is silent, so a healthy one must carry traffic. */
  async #pingUntilClosed(client: pg.Client): Promise<void> {
    const { signal } = this.#abortController;
    try {
      while (this.#listener === client) {
        await sleep(this.#pingIntervalMs, undefined, { signal });
        await client.query('select 1');
      }
    } catch (err) {
      // The connection ends by itself, or by its timeout, and that starts the reconnection.
      this.#logger.debug({ err }, 'LISTEN ping stopped');
    }
  }

  async #reconnect(): Promise<void> {
    this.#listener = undefined;
    const { signal } = this.#abortController;
    if (signal.aborted) {
      return;
    }
    await pRetry(() => this.start(), { ...RECONNECT_BACKOFF, signal }).then(
      () => this.emit('reconnected'),
      () => this.#logger.debug('LISTEN reconnection aborted by shutdown'),
    );
  }
}
