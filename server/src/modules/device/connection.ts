import { randomUUID } from 'node:crypto';
import type { WebSocket } from '@fastify/websocket';
import type { ServerContext } from '../../context.ts';
import type { TaskLimiter } from '../../db/poolLimiter.ts';
import { createDeviceMessage } from '../commands/messages.ts';
import { listPendingCommands } from '../commands/repository.ts';
import { recordCommandResult } from '../commands/service.ts';
import { applyHello } from '../pairing/service.ts';
import type { StatusRecord } from '../status/record.ts';
import type { ReportIngester } from '../status/service.ts';
import { MessageRateLimiter } from './messageRateLimiter.ts';
import { markConnected } from './presence.ts';
import {
  CLOSE_CODES,
  deviceMessageSchema,
  MAX_BUFFERED_BYTES,
  MAX_PENDING_MESSAGE_COUNT,
  PROTOCOL_VERSION,
  type CloseReason,
  type CommandMessage,
  type DeviceMessage,
  type HelloMessage,
  type ServerMessage,
} from './protocol.ts';
import type { Report } from './reportSchema.ts';
import { updateFirmware, type Device } from './repository.ts';

function parseMessage(data: Buffer): DeviceMessage | undefined {
  try {
    return deviceMessageSchema.parse(JSON.parse(data.toString()));
  } catch {
    return undefined;
  }
}

/** One device's WebSocket. Its registration is fixed: a change closes it, and the device reconnects. */
export class DeviceConnection {
  readonly id = randomUUID();
  /** Orders a device's connections. It is not a product rule, so it reads the system clock. */
  readonly openedAtMs = Date.now();
  readonly device: Device;
  lastSeenAt: Date;
  readonly #context: ServerContext;
  readonly #socket: WebSocket;
  readonly #limitTask: TaskLimiter;
  readonly #ingestReport: ReportIngester;
  readonly #rateLimiter = new MessageRateLimiter();
  #hasReceivedHello = false;
  #isClosedByServer = false;
  #pendingMessageCount = 0;
  #registration: { applianceId: string; record: StatusRecord } | undefined;
  #queue = Promise.resolve();

  constructor(
    context: ServerContext,
    socket: WebSocket,
    device: Device,
    limitTask: TaskLimiter,
    ingestReport: ReportIngester,
  ) {
    this.#context = context;
    this.#socket = socket;
    this.device = device;
    this.#limitTask = limitTask;
    this.#ingestReport = ingestReport;
    this.lastSeenAt = context.clock.now();
    socket.on('message', (data: Buffer) => this.#receive(data));
  }

  /** Undefined before the welcome and while the device is unregistered. */
  get applianceId(): string | undefined {
    return this.#registration?.applianceId;
  }

  /** Resolves when the messages received so far have been handled. */
  waitUntilIdle(): Promise<void> {
    return this.#queue;
  }

  close(reason: CloseReason): void {
    this.#isClosedByServer = true;
    this.#socket.close(CLOSE_CODES[reason], reason);
  }

  deliverCommand(command: CommandMessage): void {
    if (Date.parse(command.expiresAt) > this.#context.clock.now().getTime()) {
      this.#send(command);
    }
  }

  #send(message: ServerMessage): void {
    this.#socket.send(JSON.stringify({ v: PROTOCOL_VERSION, ...message }));
  }

  /** Closes a connection that sends faster than the limit, the database or its own reads allow. */
  #admitMessage(): boolean {
    if (
      !this.#rateLimiter.acceptMessage() ||
      this.#pendingMessageCount >= MAX_PENDING_MESSAGE_COUNT ||
      this.#socket.bufferedAmount > MAX_BUFFERED_BYTES
    ) {
      this.close('rateLimited');
    }
    return !this.#isClosedByServer;
  }

  #receive(data: Buffer): void {
    if (!this.#admitMessage()) {
      return;
    }
    const message = parseMessage(data);
    const isHelloExpected = !this.#hasReceivedHello;
    if (!message || (message.type === 'hello') !== isHelloExpected) {
      return this.close('protocolViolation');
    }
    this.#hasReceivedHello = true;
    this.lastSeenAt = this.#context.clock.now();
    if (message.type === 'heartbeat') {
      return this.#send({
        type: 'heartbeat',
        serverTime: this.lastSeenAt.toISOString(),
      });
    }
    if (message.type === 'unknown') {
      return;
    }
    this.#pendingMessageCount += 1;
    this.#queue = this.#queue.then(() => this.#handleMessage(message));
  }

  async #handleMessage(
    message: Exclude<DeviceMessage, { type: 'heartbeat' | 'unknown' }>,
  ): Promise<void> {
    const { applianceId } = this;
    try {
      // After a failure, storing a later report would drop the resent earlier one as outdated.
      if (this.#isClosedByServer) {
        return;
      }
      if (message.type === 'hello') {
        await this.#limitTask(() => this.#handleHello(message));
      } else if (message.type === 'report') {
        await this.#handleReport(message);
      } else if (applianceId) {
        await this.#limitTask(() =>
          recordCommandResult(this.#context, applianceId, message),
        );
      }
    } catch (err) {
      // A shutdown or an unregistration overtook the queued message, which is not an error.
      if (this.#isClosedByServer) {
        return;
      }
      const { serialNumber } = this.device;
      this.#context.logger.error(
        { err, serialNumber, messageType: message.type },
        'Device message failed',
      );
      this.close('serverError');
    } finally {
      this.#pendingMessageCount -= 1;
    }
  }

  async #handleHello(hello: HelloMessage): Promise<void> {
    // The device has given up on this connection, and may already have a newer one.
    if (this.#socket.readyState !== this.#socket.OPEN) {
      return;
    }
    const { database, preparedDatabase, clock, eventBus } = this.#context;
    const { serialNumber, firmware } = this.device;
    if (hello.firmware !== null && hello.firmware !== firmware) {
      await updateFirmware(database, serialNumber, hello.firmware);
    }
    const pairing = await applyHello(this.#context, serialNumber, hello);
    const row = await markConnected(
      preparedDatabase,
      serialNumber,
      this.id,
      clock.now(),
    );
    this.#send({
      type: 'welcome',
      serverTime: clock.now().toISOString(),
      registrationId: row?.applianceId ?? null,
      pairing,
    });
    eventBus.publish({
      type: 'deviceConnected',
      serialNumber,
      openedAtMs: this.openedAtMs,
    });
    if (!row) {
      return;
    }
    const { applianceId, ...record } = row;
    this.#registration = { applianceId, record };
    eventBus.publish({ type: 'statusChanged', applianceId });
    for (const command of await listPendingCommands(preparedDatabase, [
      applianceId,
    ])) {
      this.deliverCommand(createDeviceMessage(command));
    }
  }

  async #handleReport(report: Report): Promise<void> {
    const registration = this.#registration;
    // A report taken under an earlier registration is acknowledged, and never stored.
    if (report.registrationId === registration?.applianceId) {
      registration.record = await this.#ingestReport(
        registration.record,
        report,
      );
    }
    this.#send({ type: 'ack', sequence: report.sequence });
  }
}
