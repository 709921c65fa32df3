import { PassThrough } from 'node:stream';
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
  readonly #queuedStatusIds = new Set<string>();
  #queue = Promise.resolve();

  constructor(context: ServerContext, session: Session) {
    this.#context = context;
    this.session = session;
  }

  sendHeartbeat(): void {
    this.#write({ type: 'heartbeat' });
  }

  sendUserEvent(event: ServerEvent): void {
    this.#enqueueAuthorized(null, () => this.#write(event));
  }

  sendApplianceEvent(applianceId: string, event: ServerEvent): void {
    this.#enqueueAuthorized(
      applianceId,
      ({ appliance }) => appliance && this.#write(event),
    );
  }

  /** The status is read when its turn comes, so changes that queue up share one event. */
  sendStatus(applianceId: string): void {
    if (this.#queuedStatusIds.has(applianceId)) {
      return;
    }
    this.#queuedStatusIds.add(applianceId);
    this.enqueue(async () => void this.#queuedStatusIds.delete(applianceId));
    this.#enqueueAuthorized(
      applianceId,
      ({ appliance }) =>
        appliance && this.#write({ type: 'status', status: appliance.status }),
    );
  }

  /** A failed task ends the stream, because the client would otherwise miss an event unawares. */
  enqueue(task: () => Promise<void>): void {
    this.#queue = this.#queue
      .then(() => (this.body.writable ? task() : undefined))
      .catch((err: unknown) => {
        this.#context.logger.error({ err }, 'Event stream failed');
        this.body.end();
      });
  }

  #enqueueAuthorized(
    applianceId: string | null,
    send: (grant: Grant) => unknown,
  ): void {
    this.enqueue(async () => {
      const grant = await findGrant(
        this.#context,
        this.session.tokenHash,
        applianceId,
      );
      if (grant) {
        send(grant);
      } else {
        this.body.end();
      }
    });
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
