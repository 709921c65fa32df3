import { z } from 'zod';

import type { Model } from '../../server/src/modules/catalog/schemas.ts';
import type { CommandLogEntry } from './commandLog.ts';
import { createMachine, type Machine } from './machine/state.ts';
import type { ReportQueueState } from './reportQueue.ts';

export const behaviorChangeSchema = z
  .strictObject({
    commandMode: z.enum(['accept', 'reject', 'delay', 'ignore']),
    rejectReason: z.string(),
    /** Measured on the simulator's clock. */
    delayMs: z.int().nonnegative(),
    downloadMode: z.enum(['succeed', 'fail', 'stall']),
    speed: z.number().positive(),
    loadFactor: z.number().positive(),
  })
  .partial();

export type BehaviorChange = z.infer<typeof behaviorChangeSchema>;

export type CommandBehavior = Required<
  Pick<BehaviorChange, 'commandMode' | 'rejectReason' | 'delayMs'>
>;

/** Everything that an appliance keeps across a restart, as plain JSON. */
export type ApplianceMemory = {
  serialNumber: string;
  factorySecret: string;
  machine: Machine;
  hasWifiCredentials: boolean;
  /** False while its Wi-Fi network is down. */
  isNetworkAvailable: boolean;
  /** Sent in every hello until a welcome answers it. */
  pendingHello: { pairingToken?: string; factoryReset?: true };
  registrationId: string | null;
  reportQueue: ReportQueueState;
  commandLog: CommandLogEntry[];
  commandBehavior: CommandBehavior;
};

export function createApplianceMemory(
  identity: { serialNumber: string; factorySecret: string },
  model: Model,
  now: Date,
): ApplianceMemory {
  return {
    serialNumber: identity.serialNumber,
    factorySecret: identity.factorySecret,
    machine: createMachine(model, now.getTime()),
    hasWifiCredentials: false,
    isNetworkAvailable: true,
    pendingHello: {},
    registrationId: null,
    // Starting at the time keeps sequence numbers increasing when the state
    // file is deleted and the database is not.
    reportQueue: { lastSequence: now.getTime(), reports: [] },
    commandLog: [],
    commandBehavior: {
      commandMode: 'accept',
      rejectReason: 'invalidState',
      delayMs: 10_000,
    },
  };
}
