import assert from 'node:assert/strict';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { test, type TestContext } from 'node:test';

import { WebSocketServer } from 'ws';

import { createApplianceMemory } from './applianceMemory.ts';
import { getReconnectDelayMs } from './deviceConnection.ts';
import { formatTime } from './machine/snapshot.ts';
import {
  catalog,
  createReservedMachine,
  getTime,
} from './machine/testFactories.ts';
import { Simulator } from './simulator.ts';
import { waitUntil } from './waitUntil.ts';

/** Connects an appliance to a WebSocket server that welcomes it and records its messages. */
async function connectAppliance(context: TestContext, overrides = {}) {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  const messages: Record<string, unknown>[] = [];
  const state = { time: getTime('10:00'), registrationId: 'registration-1' };
  const sendMessage = (message: object) =>
    server.clients.forEach(socket => socket.send(JSON.stringify(message)));
  server.on('connection', socket =>
    socket.on('message', data => {
      const message = JSON.parse(String(data));
      messages.push(message);
      sendMessage(
        message.type === 'hello'
          ? {
              type: 'welcome',
              registrationId: state.registrationId,
              pairing: null,
            }
          : { type: 'ack', sequence: message.sequence },
      );
    }),
  );

  const clock = { now: () => new Date(state.time) };
  const serverUrls = [
    `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
  ];
  const simulator = new Simulator({ catalog, clock, serverUrls, ...overrides });
  context.after(() => {
    simulator.close();
    server.close();
  });
  const identity = { serialNumber: 'TEST-1', factorySecret: 'secret' };
  const appliance = simulator.addAppliance(
    createApplianceMemory(identity, catalog.getModel('SW-DD900'), clock.now()),
  );
  appliance.joinWifi('pairing-token');
  await simulator.waitUntilSettled();

  return {
    appliance,
    simulator,
    state,
    listMessages: (type: string) =>
      messages.filter(message => message.type === type),
    sendStartCommand: () =>
      sendMessage({
        type: 'command',
        commandId: 'command-1',
        commandType: 'start',
        expiresAt: formatTime(state.time + 30_000),
        payload: { courseId: 'standard', options: {} },
      }),
  };
}

test('a repeated command gets its first result and is executed once', async context => {
  const { appliance, listMessages, sendStartCommand } =
    await connectAppliance(context);

  sendStartCommand();
  sendStartCommand();
  await waitUntil(() => listMessages('commandResult').length === 2);

  assert.deepEqual(
    listMessages('commandResult').map(({ status }) => status),
    ['accepted', 'accepted'],
  );
  assert.equal(
    appliance.memory.commandLog.filter(entry => entry.executedAt).length,
    1,
  );
});

test('a command that is delayed past its expiry is rejected', async context => {
  const { appliance, state, listMessages, sendStartCommand } =
    await connectAppliance(context);
  appliance.setBehavior({ commandMode: 'delay', delayMs: 45_000 });
  sendStartCommand();
  await waitUntil(() => appliance.memory.commandLog.length === 1);

  state.time += 45_000;
  await waitUntil(() => listMessages('commandResult').length === 1);

  assert.equal(listMessages('commandResult')[0]?.reason, 'expired');
  assert.equal(appliance.memory.machine.state, 'idle');
});

test('a reservation runs while offline, and is reported after the reconnect', async context => {
  const { appliance, simulator, state, listMessages } =
    await connectAppliance(context);
  appliance.updateMachine(createReservedMachine);
  await simulator.waitUntilSettled();
  appliance.setNetworkAvailable(false);

  state.time = getTime('19:00');
  appliance.setNetworkAvailable(true);
  await simulator.waitUntilSettled();

  assert.deepEqual(
    listMessages('report').map(report => report.state),
    ['idle', 'reserved', 'running', 'finished', 'finished'],
  );
});

test('a new registration receives no report of the earlier one', async context => {
  const { appliance, simulator, state, listMessages } =
    await connectAppliance(context);
  appliance.setNetworkAvailable(false);
  appliance.updateMachine(createReservedMachine);

  state.registrationId = 'registration-2';
  appliance.setNetworkAvailable(true);
  await simulator.waitUntilSettled();

  assert.deepEqual(
    listMessages('report').map(report => [report.registrationId, report.state]),
    [
      ['registration-1', 'idle'],
      ['registration-2', 'idle'],
    ],
  );
});

test('a factory reset is announced in one hello, after the next set-up', async context => {
  const { appliance, simulator, listMessages } =
    await connectAppliance(context);

  appliance.resetToFactory();
  appliance.joinWifi('second-token');
  await simulator.waitUntilSettled();
  appliance.reconnect();
  await simulator.waitUntilSettled();

  assert.deepEqual(
    listMessages('hello').map(hello => hello.factoryReset),
    [undefined, true, undefined],
  );
});

test('transformReports decides which reports reach the server', async context => {
  const { listMessages } = await connectAppliance(context, {
    transformReports: (reports: unknown[]) => [...reports, ...reports],
  });

  await waitUntil(() => listMessages('report').length === 2);

  assert.deepEqual(listMessages('report')[0], listMessages('report')[1]);
});

test('the reconnect delay doubles up to its limit and is scaled by the jitter', () => {
  const backoff = { initialDelayMs: 1000, maxDelayMs: 4000 };

  const delaysMs = [0, 1, 2, 3].map(count =>
    getReconnectDelayMs(count, backoff, 0.5),
  );

  assert.deepEqual(delaysMs, [500, 1000, 2000, 2000]);
});
