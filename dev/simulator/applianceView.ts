import { createSnapshot } from './machine/snapshot.ts';
import type { SimulatedAppliance } from './simulatedAppliance.ts';
import type { Simulator } from './simulator.ts';

export type ApplianceView = ReturnType<typeof createApplianceView>;

/** What the control API shows of an appliance. It omits the factory secret. */
export function createApplianceView(
  simulator: Simulator,
  appliance: SimulatedAppliance,
) {
  const { memory, connection } = appliance;
  const { machine } = memory;
  return {
    serialNumber: memory.serialNumber,
    model: machine.model,
    registrationId: memory.registrationId,
    connectionState: connection.state,
    isSettled: appliance.isSettled,
    isInSetupMode: simulator.applianceInSetupMode === appliance,
    isNetworkAvailable: memory.isNetworkAvailable,
    hasPower: machine.hasPower,
    behavior: { ...memory.commandBehavior, ...machine.conditions },
    status: createSnapshot(machine),
  };
}
