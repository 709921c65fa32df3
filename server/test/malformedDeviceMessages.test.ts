import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { beforeEach, expect, it } from 'vitest';
import { CLOSE_CODES } from '../src/modules/device/protocol.ts';
import { openDeviceSocket } from './support/deviceSocket.ts';
import { createHousehold } from './support/factories.ts';
import { createMutations } from './support/oddValues.ts';
import { startTestServer } from './support/testServer.ts';

const SEED = 7;
const TIME = '2027-01-11T09:00:00Z';
const RUN = {
  commandId: randomUUID(),
  courseId: 'standard',
  options: { rinseCount: 2 },
  startedAt: TIME,
};

let server, household, device;

function buildReport(state) {
  return {
    ...RUN,
    takenAt: TIME,
    state,
    runId: randomUUID(),
    lastCommandId: randomUUID(),
    phase: 'wash',
    remainingMin: 30,
    totalMin: 45,
    reservedStartAt: TIME,
    reservedFinishAt: TIME,
    errorCode: 'E01',
    doorClosed: true,
    remoteEnabled: true,
    tankLevels: { detergent: 'empty', softener: 'low' },
    doses: { detergent: { brandId: null, mlPerLoad: 25 } },
    downloadedCourseId: 'silk',
    download: { courseId: 'silk', state: 'transferring', progressPercent: 5 },
    lastRun: {
      ...RUN,
      runId: randomUUID(),
      endedAt: TIME,
      outcome: 'finished',
      energyWh: 300,
      waterLiters: 50,
    },
    lostReservation: {
      commandId: randomUUID(),
      reason: 'powerCut',
      lostAt: TIME,
    },
  };
}

/** Sends `messages` and then a valid report, and resolves with 'ack' or the close code. */
async function getOutcome(messages) {
  const connection = await openDeviceSocket(server, device);
  messages.forEach(connection.send);
  const ack = await connection.exchange(
    { type: 'report', registrationId: randomUUID(), sequence: 0 },
    'ack',
  );
  return ack ? 'ack' : connection.closeCode;
}

beforeEach(async () => {
  server = await startTestServer({
    environment: { REQUESTS_PER_MINUTE: '100000' },
  });
  household = await createHousehold(server);
  device = household.device;
});

it.each(['running', 'reserved', 'finished', 'error'])(
  'stores a %s report whatever one of its fields holds',
  async state => {
    const reports = fc.noShrink(
      fc.constant(state).chain(() => createMutations(buildReport(state))),
    );

    await fc.assert(
      fc.asyncProperty(reports, async report => {
        device.sequence += 1;
        const message = {
          ...report,
          type: 'report',
          registrationId: household.applianceId,
          sequence: device.sequence,
        };

        expect(await device.connection.exchange(message, 'ack')).toMatchObject({
          sequence: device.sequence,
        });
        expect(
          (
            await server.request(
              household.owner,
              'GET',
              `${household.path}/status`,
            )
          ).status,
        ).toBe(200);
      }),
      { seed: SEED, numRuns: 120 },
    );
  },
);

it.each([
  {
    type: 'hello',
    v: 1,
    firmware: '1.0.0',
    pairingToken: 'token',
    factoryReset: false,
  },
  {
    type: 'commandResult',
    v: 1,
    commandId: randomUUID(),
    status: 'rejected',
    reason: 'expired',
  },
  { type: 'report', v: 1, registrationId: randomUUID(), sequence: 1 },
  { type: 'heartbeat', v: 1 },
])(
  'handles or refuses a malformed $type without a server error',
  async validMessage => {
    const precedingMessages =
      validMessage.type === 'hello' ? [] : [{ type: 'hello' }];

    await fc.assert(
      fc.asyncProperty(createMutations(validMessage), async message => {
        expect(await getOutcome([...precedingMessages, message])).toBeOneOf([
          'ack',
          CLOSE_CODES.protocolViolation,
        ]);
      }),
      { seed: SEED, numRuns: 60 },
    );
  },
);
