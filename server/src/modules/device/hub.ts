import type { WebSocket } from '@fastify/websocket';
import { subMilliseconds } from 'date-fns';
import type { LimitFunction } from 'p-limit';
import type { ServerContext } from '../../context.ts';
import { createPoolLimiter, type TaskLimiter } from '../../db/poolLimiter.ts';
import { createDeviceMessage } from '../commands/messages.ts';
import { listPendingCommands } from '../commands/repository.ts';
import type { BusMessage } from '../events/messages.ts';
import {
  createReportIngester,
  type ReportIngester,
} from '../status/service.ts';
import { DeviceConnection } from './connection.ts';
import {
  markDisconnected,
  markSilentDisconnected,
  refreshPresences,
  type Presence,
} from './presence.ts';
import { SILENCE_TIMEOUT_MS } from './protocol.ts';
import type { Device } from './repository.ts';

const MESSAGE_POOL_SHARE = 0.8;
const PRESENCE_BATCH_SIZE = 500;

function listPresences(connections: DeviceConnection[]): Presence[] {
  return connections.flatMap(({ applianceId, id, lastSeenAt }) =>
    applianceId ? { applianceId, connectionId: id, lastSeenAt } : [],
  );
}

/** The device connections of this instance, by serial number. */
export class DeviceHub {
  readonly #context: ServerContext;
  readonly #limitTask: LimitFunction;
  readonly #ingestReport: ReportIngester;
  readonly #connections = new Map<string, DeviceConnection>();
  #isClosed = false;
  /** Every contact before this time is stored. */
  #presenceStoredAt = new Date(0);

  /** A shutdown does not wait for queued messages: their devices repeat them after reconnecting. */
  readonly #limitMessage: TaskLimiter = task =>
    this.#limitTask(() => {
      if (this.#isClosed) {
        throw new Error('The device hub closed before the message was handled');
      }
      return task();
    });

  constructor(context: ServerContext) {
    this.#context = context;
    this.#limitTask = createPoolLimiter(context.pool, MESSAGE_POOL_SHARE);
    this.#ingestReport = createReportIngester(context, this.#limitMessage);
    context.eventBus.on('message', message => this.#handleBusMessage(message));
    context.eventBus.on('reconnected', () =>
      this.#runInBackground(this.#recoverLostMessages()),
    );
  }

  get connectionCount(): number {
    return this.#connections.size;
  }

  accept(socket: WebSocket, device: Device): void {
    const { serialNumber } = device;
    const connection = new DeviceConnection(
      this.#context,
      socket,
      device,
      this.#limitMessage,
      this.#ingestReport,
    );
    if (this.#isClosed) {
      return connection.close('shutdown');
    }
    const previous = this.#connections.get(serialNumber);
    if (previous) {
      previous.close('replaced');
      this.#runInBackground(previous.waitUntilIdle());
    }
    this.#connections.set(serialNumber, connection);
    socket.once('close', () => {
      if (this.#connections.get(serialNumber) === connection) {
        this.#connections.delete(serialNumber);
        this.#runInBackground(this.#markOffline([connection]));
      }
    });
  }

  /** Stores heartbeats in batches, and takes silent appliances offline on every instance. */
  async updatePresence(): Promise<void> {
    const { database, clock } = this.#context;
    const now = clock.now();
    const cutoff = subMilliseconds(now, SILENCE_TIMEOUT_MS);
    const connections = [...this.#connections.values()];
    for (const connection of connections) {
      if (connection.lastSeenAt <= cutoff) {
        connection.close('silent');
      }
    }
    const unstored = connections.filter(
      ({ lastSeenAt }) => lastSeenAt >= this.#presenceStoredAt,
    );
    while (unstored.length > 0) {
      await this.#refreshBatch(unstored.splice(0, PRESENCE_BATCH_SIZE));
    }
    this.#presenceStoredAt = now;
    this.#publishStatusChanges(await markSilentDisconnected(database, cutoff));
  }

  close(): void {
    this.#isClosed = true;
    const connections = [...this.#connections.values()];
    this.#connections.clear();
    connections.forEach(connection => connection.close('shutdown'));
    this.#runInBackground(this.#markOffline(connections));
  }

  async #refreshBatch(connections: DeviceConnection[]): Promise<void> {
    const registered = connections.filter(connection => connection.applianceId);
    const currentIds = new Set<string | undefined>(
      await refreshPresences(this.#context.database, listPresences(registered)),
    );
    for (const connection of registered) {
      if (!currentIds.has(connection.applianceId)) {
        // After a database outage this applies to a whole fleet, so the code must ask for backoff.
        connection.close('replaced');
      }
    }
  }

  async #markOffline(connections: DeviceConnection[]): Promise<void> {
    await Promise.all(
      connections.map(connection => connection.waitUntilIdle()),
    );
    const presences = listPresences(connections);
    if (presences.length > 0) {
      this.#publishStatusChanges(
        await this.#limitTask(() =>
          markDisconnected(this.#context.database, presences),
        ),
      );
    }
  }

  #handleBusMessage(message: BusMessage): void {
    const connection =
      'serialNumber' in message && this.#connections.get(message.serialNumber);
    if (!connection) {
      return;
    }
    if (
      message.type === 'commandIssued' &&
      message.applianceId === connection.applianceId
    ) {
      connection.deliverCommand(message.command);
    } else if (message.type === 'registrationChanged') {
      connection.close('registrationChanged');
    } else if (
      message.type === 'deviceConnected' &&
      message.openedAtMs > connection.openedAtMs
    ) {
      connection.close('replaced');
    }
  }

  async #recoverLostMessages(): Promise<void> {
    const registered = new Map<string, DeviceConnection>();
    for (const connection of this.#connections.values()) {
      if (connection.applianceId) {
        registered.set(connection.applianceId, connection);
      } else {
        connection.close('registrationChanged');
      }
    }
    for (const command of await listPendingCommands(this.#context.database, [
      ...registered.keys(),
    ])) {
      registered
        .get(command.applianceId)
        ?.deliverCommand(createDeviceMessage(command));
    }
  }

  #publishStatusChanges(applianceIds: string[]): void {
    for (const applianceId of applianceIds) {
      this.#context.eventBus.publish({ type: 'statusChanged', applianceId });
    }
  }

  /** The silence timeout and the command timeout repair whatever a failed task left undone. */
  #runInBackground(task: Promise<void>): void {
    const { pendingTasks, logger } = this.#context;
    pendingTasks
      .track(task)
      .catch((err: unknown) =>
        logger.error({ err }, 'Device connection task failed'),
      );
  }
}
