import type { CommandMessage } from '../device/protocol.ts';
import type { BusMessage } from '../events/messages.ts';
import type { Command } from './schemas.ts';

export function createDeviceMessage({
  id,
  type,
  expiresAt,
  payload,
}: Pick<Command, 'id' | 'type' | 'expiresAt' | 'payload'>): CommandMessage {
  return {
    type: 'command',
    commandId: id,
    commandType: type,
    expiresAt: expiresAt.toISOString(),
    payload,
  };
}

export function createResultMessage(command: Command): BusMessage {
  return {
    type: 'applianceEvent',
    applianceId: command.applianceId,
    event: { type: 'command', command },
  };
}
