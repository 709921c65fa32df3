import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listDevProcesses } from './devProcesses.ts';
import { loadDevSettings, SetupError } from './devSettings.ts';
import { selectLanAddress } from './lanAddress.ts';

const lanSettings = loadDevSettings({ LAN_ADDRESS: '192.168.1.20' });

function findExpoProcess(settings: typeof lanSettings) {
  return listDevProcesses(settings).find(({ name }) => name === 'expo');
}

test('everything binds to loopback by default', () => {
  const settings = loadDevSettings({});

  assert.equal(settings.bindHost, '127.0.0.1');
  assert.match(findExpoProcess(settings)?.command ?? '', /--localhost/);
});

test('with a LAN address the app is given that address for the API and the simulator', () => {
  const environment: Record<string, unknown> =
    findExpoProcess(lanSettings)?.env ?? {};

  assert.equal(lanSettings.bindHost, '0.0.0.0');
  assert.deepEqual(
    [environment.EXPO_PUBLIC_API_URL, environment.EXPO_PUBLIC_SETUP_URL],
    ['http://192.168.1.20:3000', 'http://192.168.1.20:3100'],
  );
});

test('with a LAN address the processes still call each other on loopback', () => {
  assert.equal(lanSettings.localUrls.api, 'http://127.0.0.1:3000');
});

test('an invalid variable is named in the error', () => {
  assert.throws(() => loadDevSettings({ API_PORT: 'abc' }), /API_PORT/);
});

test('a DATABASE_URL without a database name is refused', () => {
  assert.throws(
    () => loadDevSettings({ DATABASE_URL: 'postgres://localhost' }),
    /database name/,
  );
});

test('a home network address is preferred to a container bridge', () => {
  const address = selectLanAddress({
    lo: [{ address: '127.0.0.1' }],
    docker0: [{ address: '172.17.0.1' }],
    wlan0: [{ address: 'fe80::1' }, { address: '192.168.1.20' }],
  });

  assert.equal(address, '192.168.1.20');
});

test('a public address is never selected', () => {
  assert.throws(
    () => selectLanAddress({ eth0: [{ address: '203.0.113.5' }] }),
    SetupError,
  );
});
