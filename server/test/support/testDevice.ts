import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { createDevice } from '../../src/modules/device/repository.ts';
import { openDeviceSocket } from './deviceSocket.ts';

export const IDLE_REPORT = {
  state: 'idle',
  doorClosed: true,
  remoteEnabled: true,
  tankLevels: { detergent: 'ok', softener: 'ok' },
};

/** A scripted device: it sends only what the test tells it to. */
export async function createTestDevice(
  initialServer,
  modelCode = 'SW-DD900',
  initialFields = {},
) {
  const credentials = {
    serialNumber: `SW-${randomUUID()}`,
    factorySecret: randomUUID(),
  };
  await createDevice(
    initialServer.database,
    { ...credentials, modelCode },
    initialServer.clock.now(),
  );
  let server = initialServer;
  let fields = { ...IDLE_REPORT, ...initialFields };

  const device = {
    ...credentials,
    connection: null,
    registrationId: null,
    sequence: 0,

    /** Resolves with the welcome. */
    async connect(hello = {}, instance = server) {
      server = instance;
      device.connection = await openDeviceSocket(server, credentials);
      const welcome = await device.connection.exchange(
        { type: 'hello', firmware: '1.0.0', ...hello },
        'welcome',
      );
      // A change of registration can close the connection before its welcome.
      if (!welcome) {
        return device.connect(hello, instance);
      }
      device.registrationId = welcome.registrationId;
      return welcome;
    },

    async disconnect() {
      device.connection.socket.close();
      await device.connection.closeCode;
    },

    /** Sends exactly `message` as a report and waits for the ack, reconnecting if necessary. */
    async sendReport(message) {
      const report = {
        type: 'report',
        registrationId: device.registrationId,
        ...message,
      };
      if (!(await device.connection.exchange(report, 'ack'))) {
        await device.connect();
        expect(await device.connection.exchange(report, 'ack')).toBeDefined();
      }
      return report;
    },

    /** Merges `changes` into the previous report's fields and sends them with the next sequence number. */
    report(changes = {}) {
      fields = { ...fields, ...changes };
      device.sequence += 1;
      return device.sendReport({
        sequence: device.sequence,
        takenAt: server.clock.now().toISOString(),
        ...fields,
      });
    },

    listCommands: () =>
      device.connection.messages.filter(({ type }) => type === 'command'),

    async waitForCommand(commandId) {
      const findCommand = () =>
        device.listCommands().find(command => command.commandId === commandId);
      await expect.poll(findCommand).toBeDefined();
      return findCommand();
    },

    sendResult(commandId, result = { status: 'accepted' }) {
      device.connection.send({ type: 'commandResult', commandId, ...result });
    },

    /** Accepts the command, then reports `changes` as its effect. */
    async executeCommand(commandId, changes = {}) {
      await device.waitForCommand(commandId);
      device.sendResult(commandId);
      return device.report({ lastCommandId: commandId, ...changes });
    },

    startRun(changes = {}) {
      return device.report({
        state: 'running',
        runId: randomUUID(),
        commandId: null,
        courseId: 'standard',
        options: { rinseCount: 2 },
        phase: 'wash',
        remainingMin: 45,
        totalMin: 45,
        startedAt: server.clock.now().toISOString(),
        ...changes,
      });
    },

    /** Ends the current run. `lastRun` overrides its outcome (default `finished`) and its other fields. */
    endRun(lastRun = {}, changes = {}) {
      const { runId, commandId, courseId, options, startedAt } = fields;
      const endedAt = server.clock.now().toISOString();
      return device.report({
        state: 'finished',
        phase: null,
        remainingMin: null,
        lastRun: {
          runId,
          commandId,
          courseId,
          options,
          startedAt,
          endedAt,
          outcome: 'finished',
          ...lastRun,
        },
        ...changes,
      });
    },
  };
  return device;
}
