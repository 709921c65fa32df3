import { isDeepStrictEqual } from 'node:util';

import type { Catalog } from '../../server/src/modules/catalog/catalog.ts';
import type { ApplianceMemory, BehaviorChange } from './applianceMemory.ts';
import {
  appendEntry,
  findResultWithoutExecution,
  listDueEntries,
  type CommandLogEntry,
  type CommandResult,
} from './commandLog.ts';
import {
  DeviceConnection,
  type ConnectionOptions,
  type ServerMessage,
} from './deviceConnection.ts';
import { executeCommand } from './machine/commands.ts';
import {
  createSnapshot,
  formatTime,
  type Snapshot,
} from './machine/snapshot.ts';
import {
  clearHouseholdData,
  createMachine,
  getActiveRun,
  type Machine,
} from './machine/state.ts';
import { advanceMachine, cutPower, restorePower } from './machine/time.ts';
import { ReportQueue, type QueuedReport } from './reportQueue.ts';

const FIRMWARE_VERSION = '1.4.2';
const RUN_REPORT_INTERVAL_MS = 20_000;

export type ApplianceOptions = ConnectionOptions & {
  catalog: Catalog;
  clock: { now(): Date };
  /** Called whenever `memory` has changed in a way that must survive a restart. */
  onMemoryChange?: () => void;
  /** Fault injection: duplicates, reorders or holds back outgoing reports. */
  transformReports?: (reports: QueuedReport[]) => QueuedReport[];
};

function omitCountdown({ remainingMin: _remainingMin, ...fields }: Snapshot) {
  return fields;
}

/** The firmware: joins a machine to the server. Its owner calls `tick`. */
export class SimulatedAppliance {
  readonly connection: DeviceConnection;
  private readonly reportQueue: ReportQueue;
  private lastReportTime = 0;

  constructor(
    readonly memory: ApplianceMemory,
    private readonly options: ApplianceOptions,
  ) {
    this.reportQueue = new ReportQueue(memory.reportQueue);
    this.connection = new DeviceConnection(
      {
        serialNumber: memory.serialNumber,
        factorySecret: memory.factorySecret,
        createHello: () => ({
          firmware: FIRMWARE_VERSION,
          ...memory.pendingHello,
        }),
        handleMessage: message => this.handleMessage(message),
      },
      options,
    );
    this.reconnect();
  }

  /** True when the server has stored every report, or cannot be reached. */
  get isSettled(): boolean {
    const { state } = this.connection;
    return state === 'connected'
      ? this.reportQueue.isEmpty
      : state !== 'connecting';
  }

  /** Brings the appliance up to the clock's time. */
  tick(): void {
    const time = this.options.clock.now().getTime();
    for (const machine of advanceMachine(this.memory.machine, time)) {
      this.setMachine(machine);
    }
    if (!this.memory.machine.hasPower) return;
    for (const entry of listDueEntries(this.memory.commandLog, time)) {
      this.handleCommand(entry);
    }
    const isReportDue =
      this.connection.state === 'connected' &&
      getActiveRun(this.memory.machine) &&
      time - this.lastReportTime >= RUN_REPORT_INTERVAL_MS;
    if (isReportDue) this.sendReport();
    this.flushReports();
  }

  updateMachine(update: (machine: Machine) => Machine): void {
    this.tick();
    this.setMachine(update(this.memory.machine));
  }

  /** `overrides` replaces report fields unchecked, in this report only. */
  sendReport(overrides: Record<string, unknown> = {}): void {
    const { machine, registrationId } = this.memory;
    if (!registrationId || !machine.hasPower) return;
    this.reportQueue.add({
      registrationId,
      takenAt: formatTime(machine.time),
      ...createSnapshot(machine),
      ...overrides,
    });
    this.lastReportTime = machine.time;
    this.options.onMemoryChange?.();
    this.flushReports();
  }

  setBehavior(change: BehaviorChange): void {
    const { commandMode, rejectReason, delayMs, ...conditions } = {
      ...this.memory.commandBehavior,
      ...change,
    };
    this.memory.commandBehavior = { commandMode, rejectReason, delayMs };
    this.updateMachine(machine => ({
      ...machine,
      conditions: { ...machine.conditions, ...conditions },
    }));
    this.options.onMemoryChange?.();
  }

  setNetworkAvailable(isAvailable: boolean): void {
    this.tick();
    this.memory.isNetworkAvailable = isAvailable;
    this.reconnect();
  }

  setPower(hasPower: boolean): void {
    this.updateMachine(hasPower ? restorePower : cutPower);
    this.reconnect();
  }

  joinWifi(pairingToken: string): void {
    this.memory.hasWifiCredentials = true;
    this.memory.pendingHello.pairingToken = pairingToken;
    this.reconnect();
  }

  /** The server learns of the reset when the appliance is set up again. */
  resetToFactory(): void {
    const { model } = this.memory.machine;
    this.memory.machine = createMachine(
      model,
      this.options.clock.now().getTime(),
    );
    this.memory.hasWifiCredentials = false;
    this.memory.pendingHello = { factoryReset: true };
    this.memory.registrationId = null;
    this.reportQueue.clear();
    this.reconnect();
  }

  /** Drops the connection, and opens a new one at once if that is possible. */
  reconnect(): void {
    const { machine, hasWifiCredentials, isNetworkAvailable } = this.memory;
    if (machine.hasPower && hasWifiCredentials && isNetworkAvailable) {
      this.connection.open();
    } else {
      this.connection.close();
    }
    this.options.onMemoryChange?.();
  }

  private setMachine(machine: Machine): void {
    const previous = createSnapshot(this.memory.machine);
    const next = createSnapshot(machine);
    this.memory.machine = machine;
    // Countdown steps would push transitions out of the queue while offline.
    const isUnchanged =
      this.connection.state === 'connected'
        ? isDeepStrictEqual(previous, next)
        : isDeepStrictEqual(omitCountdown(previous), omitCountdown(next));
    if (!isUnchanged) this.sendReport();
  }

  private flushReports(): void {
    if (this.connection.state !== 'connected') return;
    const reports = this.reportQueue.takeSendable(performance.now());
    for (const report of this.options.transformReports?.(reports) ?? reports) {
      this.connection.send('report', report);
    }
  }

  private handleMessage(message: ServerMessage): void {
    switch (message.type) {
      case 'welcome':
        return this.handleWelcome(message.registrationId);
      case 'ack':
        this.reportQueue.acknowledge(message.sequence);
        return this.flushReports();
      case 'command':
        return this.receiveCommand(message);
    }
  }

  private handleWelcome(registrationId: string | null): void {
    const { memory } = this;
    if (registrationId !== memory.registrationId) {
      this.reportQueue.clear();
      if (registrationId) memory.machine = clearHouseholdData(memory.machine);
    }
    memory.registrationId = registrationId;
    memory.pendingHello = {};
    this.reportQueue.markAllUnsent();
    this.tick();
    this.sendReport();
    this.options.onMemoryChange?.();
  }

  private receiveCommand({
    commandId,
    commandType,
    payload,
    expiresAt,
  }: Extract<ServerMessage, { type: 'command' }>): void {
    const { commandMode, delayMs } = this.memory.commandBehavior;
    const receivedAt = this.options.clock.now().getTime();
    const dueAt = commandMode === 'delay' ? receivedAt + delayMs : receivedAt;
    this.memory.commandLog = appendEntry(this.memory.commandLog, {
      commandId,
      commandType,
      payload,
      expiresAt: Date.parse(expiresAt),
      receivedAt,
      dueAt: commandMode === 'ignore' ? null : dueAt,
      executedAt: null,
      result: null,
    });
    this.tick();
  }

  private handleCommand(entry: CommandLogEntry): void {
    const { commandLog, commandBehavior, machine } = this.memory;
    const reply = (result: CommandResult) => {
      entry.dueAt = null;
      entry.result = result;
      this.connection.send('commandResult', {
        commandId: entry.commandId,
        ...result,
      });
    };

    const result = findResultWithoutExecution(commandLog, entry, machine.time);
    if (result) return reply(result);
    if (commandBehavior.commandMode === 'reject') {
      return reply({
        status: 'rejected',
        reason: commandBehavior.rejectReason,
      });
    }
    const execution = executeCommand(this.options.catalog, machine, entry);
    if (execution.status === 'rejected') return reply(execution);

    entry.executedAt = machine.time;
    reply({ status: 'accepted' });
    this.setMachine(execution.machine);
  }
}
