import { createApplianceMemory } from '../../../dev/simulator/applianceMemory.ts';
import {
  applyStatusChange,
  type StatusChange,
} from '../../../dev/simulator/machine/statusChange.ts';
import { SimulatedAppliance } from '../../../dev/simulator/simulatedAppliance.ts';
import { loadCatalog } from '../../../server/src/modules/catalog/catalog.ts';
import type { Household as SeededHousehold } from '../../../server/tools/samples/seed.ts';
import type { Counters } from '../counters.ts';
import { forkRandom, type Random } from '../random.ts';
import type { Client } from './client.ts';
import { ReportFaults } from './reportFaults.ts';

const MODEL_CODE = 'SW-DD900';
/** A 45-minute course takes 3 seconds. */
const RUN_SPEED = 900;
const RECONNECT_BACKOFF = { initialDelayMs: 500, maxDelayMs: 4000 };

export const catalog = loadCatalog();

type HouseholdOptions = {
  seeded: SeededHousehold;
  owner: Client;
  sharedUser: Client;
  serverUrls: string[];
  random: Random;
  counters: Counters;
};

/** A simulated appliance, its two members, and a record of what it did. */
export class Household {
  readonly applianceId: string;
  readonly owner: Client;
  readonly members: Client[];
  readonly appliance: SimulatedAppliance;
  readonly reportFaults: ReportFaults;
  readonly finishedRunIds = new Set<string>();
  /** The command ids that the API returned for each submitted idempotency key. */
  readonly commandIdsByKey = new Map<string, Set<string>>();

  constructor(options: HouseholdOptions) {
    const { seeded, owner, sharedUser, serverUrls, random, counters } = options;
    this.applianceId = seeded.applianceId;
    this.owner = owner;
    this.members = [owner, sharedUser];
    this.reportFaults = new ReportFaults(forkRandom(random), counters);

    const model = catalog.getModel(MODEL_CODE);
    const memory = createApplianceMemory(seeded, model, new Date());
    memory.hasWifiCredentials = true;
    memory.machine.conditions.speed = RUN_SPEED;
    this.appliance = new SimulatedAppliance(memory, {
      catalog,
      serverUrls,
      clock: { now: () => new Date() },
      backoff: RECONNECT_BACKOFF,
      random: () => random.drawUniform(0, 1),
      transformReports: reports =>
        reports.flatMap(report => this.reportFaults.transformReport(report)),
      onMemoryChange: () => {
        const { lastRun } = memory.machine;
        if (lastRun?.outcome === 'finished') {
          this.finishedRunIds.add(lastRun.runId);
        }
      },
    });
  }

  /** True when the appliance is connected and has nothing left to do or to report. */
  get isQuiescent(): boolean {
    const { connection, isSettled, memory } = this.appliance;
    return (
      connection.state === 'connected' &&
      isSettled &&
      memory.machine.state !== 'running' &&
      memory.machine.download === null
    );
  }

  tick(): void {
    const { appliance, reportFaults } = this;
    appliance.tick();
    const isConnected = appliance.connection.state === 'connected';
    if (isConnected && reportFaults.isHoldingReport) appliance.sendReport();
  }

  setStatus(change: StatusChange): void {
    this.appliance.updateMachine(machine =>
      applyStatusChange(catalog, machine, change),
    );
  }

  async registerMembers(): Promise<void> {
    const { code } = await this.owner.fetchBody<{ code: string }>({
      method: 'POST',
      url: `/appliances/${this.applianceId}/invitations`,
      data: {},
    });
    for (const member of this.members.filter(user => user !== this.owner)) {
      await member.fetchBody({
        method: 'POST',
        url: '/invitations/accept',
        data: { code },
      });
    }
    await this.owner.fetchBody({
      method: 'PUT',
      url: '/push-token',
      data: { platform: 'android', token: this.owner.pushToken },
    });
  }
}
