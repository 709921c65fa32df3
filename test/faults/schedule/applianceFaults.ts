import { setTimeout as sleep } from 'node:timers/promises';

import type { CommandLogEntry } from '../../../dev/simulator/commandLog.ts';
import type { SimulatedAppliance } from '../../../dev/simulator/simulatedAppliance.ts';
import type { Counters } from '../counters.ts';
import type { Household } from '../environment/household.ts';
import { drawItem, sleepBetween } from '../random.ts';
import { submitCommand } from './commandWorkload.ts';
import type { Fault } from './infrastructureFaults.ts';
import { waitForOutcome } from './waitForOutcome.ts';

const COMMAND_TIMEOUT_MS = 30_000;
const REDELIVERY_DELAY_MS = 2000;

/** Makes the appliance delay commands, and returns the next one that it receives. */
async function delayNextCommand(
  appliance: SimulatedAppliance,
  delayMs: number,
  requestCommand?: () => Promise<void>,
): Promise<CommandLogEntry> {
  const { memory } = appliance;
  const knownIds = new Set(memory.commandLog.map(entry => entry.commandId));
  const findNewEntry = () =>
    memory.commandLog.find(entry => !knownIds.has(entry.commandId));
  appliance.setBehavior({ commandMode: 'delay', delayMs });
  await waitForOutcome(`a command to ${memory.serialNumber}`, async () => {
    await requestCommand?.();
    return findNewEntry() !== undefined;
  });
  return findNewEntry()!;
}

export function createDisconnectFault(households: Household[]): Fault {
  return {
    name: 'appliance.disconnect',
    async inject(random) {
      const appliances = households
        .filter(() => random.drawBoolean(0.25))
        .concat(drawItem(random, households))
        .map(household => household.appliance);
      appliances.forEach(appliance => appliance.setNetworkAvailable(false));
      await sleepBetween(random, 500, 8000);
      appliances.forEach(appliance => appliance.setNetworkAvailable(true));
    },
  };
}

/** Reconnecting with a pending command makes the server deliver it again. */
export function createRedeliveryFault(households: Household[]): Fault {
  return {
    name: 'appliance.reconnectDuringCommand',
    async inject(random) {
      const { appliance } = drawItem(random, households);
      await delayNextCommand(appliance, REDELIVERY_DELAY_MS);
      appliance.setBehavior({ commandMode: 'accept' });
      appliance.reconnect();
    },
  };
}

/** `household` must have no other workload, so that only the expiry prevents the start. */
export function createExpiryFault(
  household: Household,
  counters: Counters,
): Fault {
  const { appliance } = household;
  return {
    name: 'appliance.stallPastExpiry',
    async inject(random) {
      const entry = await delayNextCommand(
        appliance,
        COMMAND_TIMEOUT_MS,
        async () => {
          await submitCommand(household, 'start', random, counters);
          await sleepBetween(random, 200, 1000);
        },
      );
      await sleep(Math.max(0, entry.expiresAt - Date.now()));
    },
  };
}
