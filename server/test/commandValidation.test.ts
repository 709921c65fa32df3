import { beforeEach, expect, it } from 'vitest';
import {
  createHousehold,
  getStatus,
  sendCommand,
} from './support/factories.ts';
import { startTestServer } from './support/testServer.ts';

const STANDARD = { courseId: 'standard' };
const RESERVATION = { courseId: 'standard', finishAt: '2027-01-11T18:00:00Z' };

let server, household;

async function getRefusalCode(type, payload = {}, target = household) {
  const { body } = await sendCommand(server, target, type, payload);
  return body.code;
}

beforeEach(async () => {
  server = await startTestServer();
  household = await createHousehold(server);
});

it.each([
  ['start', STANDARD, { doorClosed: false }],
  ['start', STANDARD, { remoteEnabled: false }],
  ['start', STANDARD, { doorClosed: 'unknown' }],
  ['reserve', RESERVATION, { remoteEnabled: false }],
  ['resume', {}, { state: 'paused', doorClosed: false }],
])(
  'refuses %s %j with remoteNotReady after a report of %j',
  async (type, payload, report) => {
    await household.device.report(report);

    expect(await getRefusalCode(type, payload)).toBe('remoteNotReady');
  },
);

it.each([
  ['start', STANDARD, 'running'],
  ['start', STANDARD, 'reserved'],
  ['start', STANDARD, 'finished'],
  ['start', STANDARD, 'off'],
  ['changeReserve', { finishAt: RESERVATION.finishAt }, 'running'],
  ['cancelReserve', {}, 'running'],
  ['pause', {}, 'idle'],
  ['resume', {}, 'running'],
  ['stop', {}, 'finished'],
])('refuses %s %j in state %s', async (type, payload, state) => {
  await household.device.report({ state });

  expect(await getRefusalCode(type, payload)).toBe('invalidState');
});

it.each([
  ['pause', 'running'],
  ['resume', 'paused'],
  ['stop', 'running'],
  ['stop', 'paused'],
  ['cancelReserve', 'reserved'],
])('allows %s in state %s', async (type, state) => {
  await household.device.report({ state });

  expect((await sendCommand(server, household, type)).status).toBe(202);
});

it.each([
  ['reserve', RESERVATION],
  ['download', { courseId: 'silk' }],
  ['doseSettings', { detergent: { brandId: null, mlPerLoad: 25 } }],
  ['pause', {}],
])('refuses %s on a model without its feature', async (type, payload) => {
  const basicHousehold = await createHousehold(server, {
    modelCode: 'SW-T300',
  });

  expect(await getRefusalCode(type, payload, basicHousehold)).toBe(
    'unsupportedFeature',
  );
});

it('refuses a command to an offline appliance', async () => {
  await household.device.disconnect();
  await expect
    .poll(() => getStatus(server, household))
    .toMatchObject({ online: false });

  expect(await getRefusalCode('start', STANDARD)).toBe('applianceOffline');
});

it('refuses an option value that only another course allows', async () => {
  expect(
    await getRefusalCode('start', {
      courseId: 'delicates',
      options: { spinMinutes: 12 },
    }),
  ).toBe('invalidOption');
});

it('refuses an unknown option key', async () => {
  expect(
    await getRefusalCode('start', { ...STANDARD, options: { steam: true } }),
  ).toBe('invalidRequest');
});

it('refuses a start that carries a finishAt, which would otherwise run at once', async () => {
  expect(await getRefusalCode('start', RESERVATION)).toBe('invalidRequest');
});

it('refuses a course that the model lacks', async () => {
  const basicHousehold = await createHousehold(server, {
    modelCode: 'SW-T300',
  });

  expect(
    await getRefusalCode(
      'start',
      { courseId: 'auto-wash-dry' },
      basicHousehold,
    ),
  ).toBe('unknownCourse');
});

it('refuses a downloadable course that is not in the slot', async () => {
  await household.device.report({ downloadedCourseId: 'cashmere' });

  expect(await getRefusalCode('start', { courseId: 'silk' })).toBe(
    'courseNotDownloaded',
  );
});

it('starts the downloadable course in the slot', async () => {
  await household.device.report({ downloadedCourseId: 'silk' });

  expect(
    (await sendCommand(server, household, 'start', { courseId: 'silk' }))
      .status,
  ).toBe(202);
});

it('refuses to download a built-in course', async () => {
  expect(await getRefusalCode('download', STANDARD)).toBe('unknownCourse');
});

it('refuses a start during a transfer', async () => {
  await household.device.report({
    download: { courseId: 'silk', state: 'transferring', progressPercent: 40 },
  });

  expect(await getRefusalCode('start', STANDARD)).toBe('transferInProgress');
});

it('requires an Idempotency-Key', async () => {
  const response = await server.request(
    household.owner,
    'POST',
    `${household.path}/commands`,
    { type: 'start', payload: STANDARD },
  );

  expect(response.body.code).toBe('invalidRequest');
});
