import type { LimitFunction } from 'p-limit';
import type { ServerContext } from '../../context.ts';
import { createPoolLimiter } from '../../db/poolLimiter.ts';
import { ApiError } from '../../errors.ts';
import { SetMap } from '../../utils/setMap.ts';
import type { Session } from '../access/service.ts';
import { listMemberships } from '../members/repository.ts';
import type { BusMessage } from './messages.ts';
import { EventStream } from './stream.ts';

export const MAX_STREAMS_PER_USER = 10;
const STREAM_POOL_SHARE = 0.8;

/** Routes bus messages to this instance's event streams. Routing grants nothing: streams authorize. */
export class StreamHub {
  readonly #context: ServerContext;
  readonly #limitTask: LimitFunction;
  readonly #streamsByUserId = new SetMap<string, EventStream>();
  readonly #streamsByApplianceId = new SetMap<string, EventStream>();
  readonly #applianceIdsByStream = new Map<EventStream, string[]>();
  #isClosed = false;

  constructor(context: ServerContext) {
    this.#context = context;
    this.#limitTask = createPoolLimiter(context.pool, STREAM_POOL_SHARE);
    context.eventBus.on('message', message => this.#handleBusMessage(message));
    context.eventBus.on('reconnected', () =>
      this.#streams.forEach(stream => this.#synchronize(stream)),
    );
  }

  get streamCount(): number {
    return this.#applianceIdsByStream.size;
  }

  get #streams(): EventStream[] {
    return [...this.#applianceIdsByStream.keys()];
  }

  open(session: Session): EventStream {
    if (this.#isClosed) {
      throw new ApiError('serviceUnavailable', 'The server is shutting down');
    }
    if (
      this.#streamsByUserId.get(session.userId).size >= MAX_STREAMS_PER_USER
    ) {
      throw new ApiError(
        'streamLimitReached',
        `A user can have at most ${MAX_STREAMS_PER_USER} event streams`,
      );
    }
    const stream = new EventStream(this.#context, session, this.#limitTask);
    this.#streamsByUserId.add(session.userId, stream);
    this.#applianceIdsByStream.set(stream, []);
    stream.body.once('close', () => {
      this.#subscribe(stream, []);
      this.#applianceIdsByStream.delete(stream);
      this.#streamsByUserId.delete(session.userId, stream);
    });
    this.#synchronize(stream);
    return stream;
  }

  sendHeartbeats(): void {
    this.#streams.forEach(stream => stream.sendHeartbeat());
  }

  close(): void {
    this.#isClosed = true;
    this.#streams.forEach(stream => stream.body.end());
  }

  #synchronize(stream: EventStream): void {
    this.#resubscribe(stream);
    stream.sendUserEvent({ type: 'ready' });
  }

  #resubscribe(stream: EventStream): void {
    stream.enqueue(async () => {
      const memberships = await listMemberships(
        this.#context.database,
        stream.session.userId,
      );
      this.#subscribe(
        stream,
        memberships.map(({ applianceId }) => applianceId),
      );
    });
  }

  #subscribe(stream: EventStream, applianceIds: string[]): void {
    const previousIds = this.#applianceIdsByStream.get(stream);
    if (previousIds) {
      previousIds.forEach(id => this.#streamsByApplianceId.delete(id, stream));
      applianceIds.forEach(id => this.#streamsByApplianceId.add(id, stream));
      this.#applianceIdsByStream.set(stream, applianceIds);
    }
  }

  #handleBusMessage(message: BusMessage): void {
    if (message.type === 'statusChanged') {
      for (const stream of this.#streamsByApplianceId.get(
        message.applianceId,
      )) {
        stream.sendStatus(message.applianceId);
      }
    } else if (message.type === 'applianceEvent') {
      for (const stream of this.#streamsByApplianceId.get(
        message.applianceId,
      )) {
        stream.sendApplianceEvent(message.applianceId, message.event);
      }
    } else if (message.type === 'userEvent') {
      const { userId, event } = message;
      for (const stream of this.#streamsByUserId.get(userId)) {
        if (event.type === 'changed' && event.resource === 'appliances') {
          this.#resubscribe(stream);
        }
        stream.sendUserEvent(event);
      }
    }
  }
}
