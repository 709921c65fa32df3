import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';

import { systemClock } from '../../server/src/clock.ts';
import { createApplianceMemory } from './applianceMemory.ts';
import { buildSimulatorApp } from './httpApp.ts';
import { catalog } from './machine/testFactories.ts';
import { Simulator } from './simulator.ts';
import { SIMULATED_WIFI } from './wifi.ts';

/** Serves one appliance whose Wi-Fi is down, so that it opens no connection. */
async function createClient(context: TestContext) {
  const simulator = new Simulator({
    catalog,
    clock: systemClock,
    serverUrls: [],
  });
  context.after(() => simulator.close());
  const identity = { serialNumber: 'TEST-1', factorySecret: 'secret' };
  simulator.addAppliance({
    ...createApplianceMemory(
      identity,
      catalog.getModel('SW-DD900'),
      systemClock.now(),
    ),
    isNetworkAvailable: false,
  });
  const app = await buildSimulatorApp(simulator, []);
  const sendPost = (url: string, payload: object) =>
    app.inject({ method: 'POST', url, payload });

  return {
    runAction: (name: string, body: object) =>
      sendPost(`/appliances/TEST-1/${name}`, body),
    sendCredentials: (overrides = {}) =>
      sendPost('/setup', {
        ...SIMULATED_WIFI,
        pairingToken: 'token',
        ...overrides,
      }),
  };
}

test('set-up answers only between the network button and the first success', async context => {
  const { runAction, sendCredentials } = await createClient(context);

  const beforeButton = await sendCredentials();
  await runAction('button', { button: 'network' });
  const responses = [
    beforeButton,
    await sendCredentials(),
    await sendCredentials(),
  ];

  assert.deepEqual(
    responses.map(response => response.statusCode),
    [503, 204, 503],
  );
});

test('a wrong password is refused and leaves set-up mode on', async context => {
  const { runAction, sendCredentials } = await createClient(context);
  await runAction('button', { button: 'network' });

  const response = await sendCredentials({ password: 'wrong' });

  assert.deepEqual(
    [response.statusCode, response.json()],
    [422, { code: 'wrongPassword' }],
  );
  assert.equal((await sendCredentials()).statusCode, 204);
});

test('an SSID in another letter case is not found', async context => {
  const { runAction, sendCredentials } = await createClient(context);
  await runAction('button', { button: 'network' });

  const response = await sendCredentials({
    ssid: SIMULATED_WIFI.ssid.toLowerCase(),
  });

  assert.deepEqual(response.json(), { code: 'networkNotFound' });
});

test('an unknown status field gets 400 and is named', async context => {
  const { runAction } = await createClient(context);

  const response = await runAction('status', { doorOpen: true });

  assert.equal(response.statusCode, 400);
  assert.match(response.json().message, /doorOpen/);
});

test('a button that the state rules out gets 409', async context => {
  const { runAction } = await createClient(context);

  assert.equal(
    (await runAction('button', { button: 'pause' })).statusCode,
    409,
  );
});
