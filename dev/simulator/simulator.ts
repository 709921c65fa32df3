import type { ApplianceMemory } from './applianceMemory.ts';
import {
  SimulatedAppliance,
  type ApplianceOptions,
} from './simulatedAppliance.ts';
import { waitUntil } from './waitUntil.ts';

const TICK_INTERVAL_MS = 200;

/** A set of appliances that share a clock, a timer and a set-up address. */
export class Simulator {
  /** The appliance whose network button was pressed last, until it is set up. */
  applianceInSetupMode: SimulatedAppliance | null = null;

  private readonly appliances = new Map<string, SimulatedAppliance>();
  private readonly tickTimer = setInterval(() => this.tick(), TICK_INTERVAL_MS);

  constructor(readonly options: ApplianceOptions) {}

  addAppliance(memory: ApplianceMemory): SimulatedAppliance {
    const appliance = new SimulatedAppliance(memory, this.options);
    this.appliances.set(memory.serialNumber, appliance);
    return appliance;
  }

  findAppliance(serialNumber: string): SimulatedAppliance | undefined {
    return this.appliances.get(serialNumber);
  }

  listAppliances(): SimulatedAppliance[] {
    return [...this.appliances.values()];
  }

  tick(): void {
    for (const appliance of this.appliances.values()) appliance.tick();
  }

  waitUntilSettled(): Promise<void> {
    return waitUntil(
      () => this.listAppliances().every(appliance => appliance.isSettled),
      { description: 'the server to acknowledge every report' },
    );
  }

  close(): void {
    clearInterval(this.tickTimer);
    for (const appliance of this.appliances.values()) {
      appliance.connection.close();
    }
  }
}
