import { WebSocket } from 'ws';
import { z } from 'zod';

const PROTOCOL_VERSION = 1;
const REGISTRATION_CHANGED_CLOSE_CODE = 4001;
const HEARTBEAT_INTERVAL_MS = 20_000;
const SILENCE_TIMEOUT_MS = 60_000;
const HANDSHAKE_TIMEOUT_MS = 10_000;
const DEFAULT_BACKOFF = { initialDelayMs: 1000, maxDelayMs: 60_000 };

const serverMessageSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('welcome'),
    registrationId: z.string().nullable(),
    pairing: z.string().nullable(),
  }),
  z.object({ type: z.literal('ack'), sequence: z.number() }),
  z.object({
    type: z.literal('command'),
    commandId: z.string(),
    commandType: z.string(),
    expiresAt: z.string(),
    payload: z.unknown(),
  }),
]);

export type ServerMessage = z.infer<typeof serverMessageSchema>;
export type Backoff = typeof DEFAULT_BACKOFF;

export type ConnectionOptions = {
  /** API addresses; each connection attempt picks one at random. */
  serverUrls: string[];
  backoff?: Backoff;
  /** Source of jitter and of the choice of server, in [0, 1). */
  random?: () => number;
};

type Timer = ReturnType<typeof setTimeout>;

type Peer = {
  serialNumber: string;
  factorySecret: string;
  createHello(): Record<string, unknown>;
  handleMessage(message: ServerMessage): void;
};

/** Exponential backoff with full jitter. */
export function getReconnectDelayMs(
  failureCount: number,
  { initialDelayMs, maxDelayMs }: Backoff,
  randomFraction: number,
): number {
  return (
    randomFraction * Math.min(maxDelayMs, initialDelayMs * 2 ** failureCount)
  );
}

/** Keeps one WebSocket to the server open between `open` and `close`. */
export class DeviceConnection {
  /** `connected` begins with the server's welcome. */
  state: 'closed' | 'connecting' | 'connected' | 'backoff' = 'closed';

  private socket?: WebSocket;
  private failureCount = 0;
  private reconnectTimer?: Timer;
  private heartbeatTimer?: Timer;
  private silenceTimer?: Timer;

  constructor(
    private readonly peer: Peer,
    private readonly options: ConnectionOptions,
  ) {}

  /** Replaces any existing connection or pending retry. */
  open(): void {
    this.close();
    this.state = 'connecting';

    const { serverUrls, random = Math.random } = this.options;
    const serverUrl = serverUrls[Math.floor(random() * serverUrls.length)];
    const socket = new WebSocket(new URL('/device', serverUrl), {
      auth: `${this.peer.serialNumber}:${this.peer.factorySecret}`,
      handshakeTimeout: HANDSHAKE_TIMEOUT_MS,
    });
    this.socket = socket;
    this.restartSilenceTimer();
    socket.on('open', () => this.send('hello', this.peer.createHello()));
    socket.on('message', data => this.handleFrame(data.toString()));
    socket.on('close', code => this.handleClose(code));
    // A close event follows every error and schedules the retry.
    socket.on('error', () => {});
  }

  close(): void {
    clearTimeout(this.reconnectTimer);
    clearTimeout(this.silenceTimer);
    clearInterval(this.heartbeatTimer);
    this.socket?.removeAllListeners('message').removeAllListeners('close');
    this.socket?.terminate();
    this.socket = undefined;
    this.state = 'closed';
  }

  /** Drops the message when the socket is not open. */
  send(type: string, fields: Record<string, unknown> = {}): void {
    if (this.socket?.readyState === WebSocket.OPEN) {
      this.socket.send(
        JSON.stringify({ v: PROTOCOL_VERSION, type, ...fields }),
      );
    }
  }

  private restartSilenceTimer(): void {
    clearTimeout(this.silenceTimer);
    this.silenceTimer = setTimeout(
      () => this.socket?.terminate(),
      SILENCE_TIMEOUT_MS,
    );
  }

  private handleFrame(text: string): void {
    this.restartSilenceTimer();
    // Heartbeat replies and unknown types need no handling.
    const { data: message } = serverMessageSchema.safeParse(JSON.parse(text));
    if (!message) return;

    if (message.type === 'welcome') {
      this.state = 'connected';
      this.failureCount = 0;
      this.heartbeatTimer = setInterval(
        () => this.send('heartbeat'),
        HEARTBEAT_INTERVAL_MS,
      );
    }
    this.peer.handleMessage(message);
  }

  private handleClose(code: number): void {
    if (code === REGISTRATION_CHANGED_CLOSE_CODE) {
      this.open();
      return;
    }
    const { backoff = DEFAULT_BACKOFF, random = Math.random } = this.options;
    const delayMs = getReconnectDelayMs(this.failureCount, backoff, random());
    this.close();
    this.state = 'backoff';
    this.failureCount += 1;
    this.reconnectTimer = setTimeout(() => this.open(), delayMs);
  }
}
