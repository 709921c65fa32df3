import { randomUUID } from 'node:crypto';
import type { WebSocket } from '@fastify/websocket';
import type { ServerContext } from '../../context.ts';
import { createDeviceMessage } from '../commands/messages.ts';
import { listPendingCommands } from '../commands/repository.ts';
import { recordCommandResult } from '../commands/service.ts';
import { applyHello } from '../pairing/service.ts';
import type { StatusRecord } from '../status/record.ts';
import { ingestReport } from '../status/service.ts';
import { MessageRateLimiter } from './messageRateLimiter.ts';
import { markConnected } from './presence.ts';
import {
  CLOSE_CODES,
  deviceMessageSchema,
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

/** Bounds how many connections use the database at once. */
export type TaskLimiter = (task: () => Promise<void>) => Promise<void>;

/** One device's WebSocket. Its registration is fixed: a change closes it, and the device reconnects. */
export class DeviceConnection {
  readonly id = randomUUID();
  readonly device: Device;
  lastSeenAt: Date;
  readonly #context: ServerContext;
  readonly #socket: WebSocket;
  readonly #limitTask: TaskLimiter;
  readonly #rateLimiter = new MessageRateLimiter();
  #hasReceivedHello = false;
  #registration: { applianceId: string; record: StatusRecord } | undefined;
  #queue = Promise.resolve();

  constructor(
    context: ServerContext,
    socket: WebSocket,
    device: Device,
    limitTask: TaskLimiter,
  ) {
    this.#context = context;
    this.#socket = socket;
    this.device = device;
    this.#limitTask = limitTask;
    this.lastSeenAt = context.clock.now();
    socket.on('message', (data: Buffer) => this.#receive(data));
  }

  /** Undefined before the welcome and while the device is unregistered. */
  get applianceId(): string | undefined {
    return this.#registration?.applianceId;
  }

  get #isOpen(): boolean {
    return this.#socket.readyState === this.#socket.OPEN;
  }

  /** Resolves when the messages received so far have been handled. */
  waitUntilIdle(): Promise<void> {
    return this.#queue;
  }

  close(reason: CloseReason): void {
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

  #receive(data: Buffer): void {
    if (!this.#isOpen) {
      return;
    }
    if (!this.#rateLimiter.acceptMessage()) {
      return this.close('rateLimited');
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
    this.#queue = this.#queue.then(() =>
      this.#limitTask(() => this.#handleMessage(message)),
    );
  }

  async #handleMessage(
    message: Exclude<DeviceMessage, { type: 'heartbeat' }>,
  ): Promise<void> {
    try {
      // After a failure, storing a later report would drop the resent earlier one as outdated.
      if (!this.#isOpen) {
        return;
      }
      if (message.type === 'hello') {
        await this.#handleHello(message);
      } else if (message.type === 'report') {
        await this.#handleReport(message);
      } else if (this.applianceId) {
        await recordCommandResult(this.#context, this.applianceId, message);
      }
    } catch (err) {
      const { serialNumber } = this.device;
      this.#context.logger.error(
        { err, serialNumber, messageType: message.type },
        'Device message failed',
      );
      this.close('serverError');
    }
  }

  async #handleHello(hello: HelloMessage): Promise<void> {
    const { database, clock, eventBus } = this.#context;
    const { serialNumber, firmware } = this.device;
    if (hello.firmware !== null && hello.firmware !== firmware) {
      await updateFirmware(database, serialNumber, hello.firmware);
    }
    const pairing = await applyHello(this.#context, serialNumber, hello);
    const row = await markConnected(
      database,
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
      connectionId: this.id,
    });
    if (!row) {
      return;
    }
    const { applianceId, ...record } = row;
    this.#registration = { applianceId, record };
    eventBus.publish({ type: 'statusChanged', applianceId });
    for (const command of await listPendingCommands(database, [applianceId])) {
      this.deliverCommand(createDeviceMessage(command));
    }
  }

  async #handleReport(report: Report): Promise<void> {
    const registration = this.#registration;
    // A report taken under an earlier registration is acknowledged, and never stored.
    if (report.registrationId === registration?.applianceId) {
      registration.record = await ingestReport(
        this.#context,
        registration.record,
        report,
      );
    }
    this.#send({ type: 'ack', sequence: report.sequence });
  }
}
