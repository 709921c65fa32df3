import { z } from 'zod';
import {
  rejectionReasonSchema,
  type CommandPayload,
} from '../commands/schemas.ts';
import type { CommandType } from '../status/schemas.ts';
import { reportSchema } from './reportSchema.ts';

export const PROTOCOL_VERSION = 1;
export const MAX_MESSAGE_BYTES = 8_192;
export const MESSAGE_RATE_LIMIT = { messageCount: 200, windowMs: 10_000 };
/** Messages that wait for the database. Firmware keeps at most 20 reports unacknowledged. */
export const MAX_PENDING_MESSAGE_COUNT = 100;
/** Replies that a device has not read. */
export const MAX_BUFFERED_BYTES = 64 * 1_024;
export const SILENCE_TIMEOUT_MS = 60_000;

export const CLOSE_CODES = {
  shutdown: 1001,
  serverError: 1011,
  registrationChanged: 4001,
  replaced: 4002,
  silent: 4003,
  protocolViolation: 4004,
  rateLimited: 4005,
} as const;

export type CloseReason = keyof typeof CLOSE_CODES;

const v = z.literal(PROTOCOL_VERSION);

const helloSchema = z.object({
  v,
  type: z.literal('hello'),
  firmware: z
    .string()
    .regex(/^[ -~]{1,32}$/)
    .nullable()
    .catch(null),
  // A device repeats its hello until a welcome, so refusing one would lock it out.
  pairingToken: z.string().nullable().catch(null),
  factoryReset: z.boolean().catch(false),
});

const commandResultSchema = z.object({
  v,
  type: z.literal('commandResult'),
  commandId: z.uuid(),
  status: z.enum(['accepted', 'rejected']),
  reason: rejectionReasonSchema.catch('unknown'),
});

const knownMessageSchema = z.discriminatedUnion('type', [
  helloSchema,
  reportSchema.extend({ v, type: z.literal('report') }),
  commandResultSchema,
  z.object({ v, type: z.literal('heartbeat') }),
]);

const KNOWN_TYPES = new Set<string>(
  knownMessageSchema.options.map(option => option.shape.type.value),
);

/** A type that newer firmware added. It is ignored. */
const unknownMessageSchema = z
  .object({ v, type: z.string().refine(type => !KNOWN_TYPES.has(type)) })
  .transform(() => ({ type: 'unknown' as const }));

export const deviceMessageSchema = knownMessageSchema.or(unknownMessageSchema);

export type DeviceMessage = z.infer<typeof deviceMessageSchema>;
export type HelloMessage = z.infer<typeof helloSchema>;
export type CommandResultMessage = z.infer<typeof commandResultSchema>;

export type PairingResult = 'accepted' | 'invalidToken' | 'otherHousehold';

export interface CommandMessage {
  type: 'command';
  commandId: string;
  commandType: CommandType;
  expiresAt: string;
  payload: CommandPayload;
}

/** Each is sent with `v: PROTOCOL_VERSION`. */
export type ServerMessage =
  | {
      type: 'welcome';
      serverTime: string;
      registrationId: string | null;
      pairing: PairingResult | null;
    }
  | { type: 'ack'; sequence: number }
  | { type: 'heartbeat'; serverTime: string }
  | CommandMessage;
