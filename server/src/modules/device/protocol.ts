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
  pairingToken: z.string().max(128).nullish(),
  factoryReset: z.boolean().nullish(),
});

const commandResultSchema = z.object({
  v,
  type: z.literal('commandResult'),
  commandId: z.uuid(),
  status: z.enum(['accepted', 'rejected']),
  reason: rejectionReasonSchema.catch('unknown'),
});

export const deviceMessageSchema = z.discriminatedUnion('type', [
  helloSchema,
  reportSchema.extend({ v, type: z.literal('report') }),
  commandResultSchema,
  z.object({ v, type: z.literal('heartbeat') }),
]);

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
