import { PassThrough } from 'node:stream';
import type { LimitFunction } from 'p-limit';
import type { ServerContext } from '../../context.ts';
import { findGrant, type Grant, type Session } from '../access/service.ts';
import type { ServerEvent } from './schemas.ts';

/** A client that falls this far behind is disconnected; it refetches when it reconnects. */
const MAX_BUFFERED_BYTES = 64 * 1_024;

/** One client's server-sent events. Every event with data is authorized when it is sent, in order. */
export class EventStream {
  readonly body = new PassThrough({
    writableHighWaterMark: MAX_BUFFERED_BYTES,
  });
  readonly session: Session;
  readonly #context: ServerContext;
  readonly #limitTask: LimitFunction;
  readonly #queuedStatusIds = new Set<string>();
  #queue = Promise.resolve();

  constructor(
    context: ServerContext,
    session: Session,
    limitTask: LimitFunction,
  ) {
    this.#context = context;
    this.session = session;
    this.#limitTask = limitTask;
  }

  sendHeartbeat(): void {
    this.#write({ type: 'heartbeat' });
  }

  sendUserEvent(event: ServerEvent): void {
    this.enqueue(async () => {
      if (await this.#authorize(null)) {
        this.#write(event);
      }
    });
  }

  sendApplianceEvent(applianceId: string, event: ServerEvent): void {
    this.enqueue(async () => {
      if ((await this.#authorize(applianceId))?.appliance) {
        this.#write(event);
      }
    });
  }

  /** The status is read when its turn comes, so changes that queue up share one event. */
  sendStatus(applianceId: string): void {
    if (this.#queuedStatusIds.has(applianceId)) {
      return;
    }
    this.#queuedStatusIds.add(applianceId);
    this.enqueue(async () => {
      this.#queuedStatusIds.delete(applianceId);
      const appliance = (await this.#authorize(applianceId))?.appliance;
      if (appliance) {
        this.#write({ type: 'status', status: appliance.status });
      }
    });
  }

  /** A failed task ends the stream, because the client would otherwise miss an event unawares. */
  enqueue(task: () => Promise<void>): void {
    const runIfOpen = () =>
      this.body.writable ? this.#context.pendingTasks.track(task()) : undefined;
    this.#queue = this.#queue
      .then(() => this.#limitTask(runIfOpen))
      .catch((err: unknown) => {
        this.#context.logger.error({ err }, 'Event stream failed');
        this.body.end();
      });
  }

  /** Ends the stream if its session is no longer valid. */
  async #authorize(applianceId: string | null): Promise<Grant | null> {
    const grant = await findGrant(
      this.#context,
      this.session.tokenHash,
      applianceId,
    );
    if (!grant) {
      this.body.end();
    }
    return grant;
  }

  #write(event: ServerEvent): void {
    if (
      this.body.writable &&
      !this.body.write(`data: ${JSON.stringify(event)}\n\n`)
    ) {
      this.body.destroy();
    }
  }
}
