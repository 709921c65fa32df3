import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { describe, expect, it, onTestFinished } from 'vitest';
import { MAX_BODY_BYTES } from '../src/app.ts';
import { loadConfig } from '../src/config.ts';
import { createCapturedLog } from './support/capturedLog.ts';
import { openDeviceSocket } from './support/deviceSocket.ts';
import { createHousehold, createUser } from './support/factories.ts';
import {
  createTemporaryDatabase,
  dropDatabase,
  getDatabaseUrl,
} from '../tools/temporaryDatabase.ts';
import { startTestServer } from './support/testServer.ts';

async function runScript(name, argument, environment) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', `scripts/${name}.ts`, argument],
    { env: { ...process.env, ...environment } },
  );
  return stdout;
}

async function runCreateDeviceScript(databaseUrl) {
  return JSON.parse(
    await runScript('createDevice', 'SW-T300', { DATABASE_URL: databaseUrl }),
  );
}

describe('configuration', () => {
  it('names a missing DATABASE_URL', () => {
    expect(() => loadConfig({})).toThrow('DATABASE_URL');
  });

  it('names TRUSTED_PROXIES when it has a host name', () => {
    const environment = {
      DATABASE_URL: 'postgres://localhost/spinwell',
      TRUSTED_PROXIES: '10.0.0.0/8, ::1, proxy.example.com',
    };

    expect(() => loadConfig(environment)).toThrow('TRUSTED_PROXIES[2]');
  });

  it('refuses a gateway URL with credentials', () => {
    const environment = {
      DATABASE_URL: 'postgres://localhost/spinwell',
      PUSH_RELAY_URL: 'https://user:secret@relay.example.com/api/push',
    };

    expect(() => loadConfig(environment)).toThrow(
      'must not contain credentials',
    );
  });

  it('binds to loopback, and trusts no proxy or origin, by default', () => {
    expect(
      loadConfig({ DATABASE_URL: 'postgres://localhost/spinwell' }),
    ).toMatchObject({
      host: '127.0.0.1',
      trustedProxies: [],
      corsOrigins: [],
      metrics: { port: undefined },
    });
  });

  it('allows only the configured CORS origins', async () => {
    const server = await startTestServer({
      environment: { CORS_ORIGINS: 'http://localhost:8081' },
    });

    const getAllowedOrigin = async origin =>
      (await server.request(null, 'GET', '/health/live', undefined, { origin }))
        .headers['access-control-allow-origin'];

    expect(await getAllowedOrigin('http://localhost:8081')).toBe(
      'http://localhost:8081',
    );
    expect(await getAllowedOrigin('http://localhost:9999')).toBeUndefined();
  });
});

describe('limits', () => {
  it('refuses an oversized body', async () => {
    const server = await startTestServer();

    const response = await server.request(null, 'POST', '/auth/sign-in', {
      email: 'x'.repeat(MAX_BODY_BYTES),
    });

    expect(response).toMatchObject({
      status: 413,
      body: { code: 'payloadTooLarge' },
    });
  });

  it('limits the request rate of one user and not of another', async () => {
    const server = await startTestServer({
      environment: { REQUESTS_PER_MINUTE: '1' },
    });
    const user = await createUser(server);
    await server.request(user, 'GET', '/appliances');

    expect((await server.request(user, 'GET', '/models')).body.code).toBe(
      'rateLimited',
    );
    expect(
      (await server.request(await createUser(server), 'GET', '/appliances'))
        .status,
    ).toBe(200);
  });

  it.each([
    ['', 429],
    ['127.0.0.1', 400],
  ])(
    'with TRUSTED_PROXIES %j, answers a second forwarded address with %i',
    async (trustedProxies, expectedStatus) => {
      const server = await startTestServer({
        environment: {
          REQUESTS_PER_MINUTE: '1',
          TRUSTED_PROXIES: trustedProxies,
        },
      });
      const signInFrom = address =>
        server.request(
          null,
          'POST',
          '/auth/sign-in',
          {},
          { 'x-forwarded-for': address },
        );
      await signInFrom('127.0.0.2');

      expect((await signInFrom('127.0.0.3')).status).toBe(expectedStatus);
    },
  );
});

describe('metrics', () => {
  it('are served on their own port', async () => {
    const { lines, logger } = createCapturedLog();
    const server = await startTestServer({
      environment: { METRICS_PORT: '0' },
      logger,
    });
    await createHousehold(server);
    const { url } = lines
      .map(line => JSON.parse(line))
      .find(({ msg }) => msg === 'Serving metrics');

    const response = await fetch(url);

    expect(await response.text()).toContain('spinwell_device_connections 1');
  });

  it('are absent from the public port', async () => {
    const server = await startTestServer({
      environment: { METRICS_PORT: '0' },
    });

    expect((await server.request(null, 'GET', '/metrics')).status).toBe(404);
  });
});

describe('createDevice script', () => {
  it('prints credentials that the server accepts', async () => {
    const server = await startTestServer();

    const credentials = await runCreateDeviceScript(
      server.context.pool.options.connectionString,
    );

    expect((await openDeviceSocket(server, credentials)).isOpen()).toBe(true);
  });

  it('migrates an empty database safely from two processes at once', async () => {
    const databaseName = await createTemporaryDatabase();
    onTestFinished(() => dropDatabase(databaseName));

    const devices = await Promise.all(
      [1, 2].map(() => runCreateDeviceScript(getDatabaseUrl(databaseName))),
    );

    expect(devices).toMatchObject([
      { modelCode: 'SW-T300' },
      { modelCode: 'SW-T300' },
    ]);
  });
});

describe('importPostcodes script', () => {
  it("resolves a relative path against the caller's directory", async () => {
    const server = await startTestServer();
    const directory = await mkdtemp(join(tmpdir(), 'spinwell-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    await writeFile(
      join(directory, 'DE.txt'),
      'DE\t50667\tKöln\t\t\t\t\t\t\t50.94\t6.95\t4',
    );

    const output = await runScript('importPostcodes', 'DE.txt', {
      DATABASE_URL: server.context.pool.options.connectionString,
      INIT_CWD: directory,
    });

    expect(output).toContain('Imported 1 postcodes');
  });
});
