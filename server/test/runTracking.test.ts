import { beforeEach, describe, expect, it } from 'vitest';
import {
  createHousehold,
  getStatus,
  sendCommand,
} from './support/factories.ts';
import { startTestServer } from './support/testServer.ts';

let server, household;

const listRuns = () => server.database.selectFrom('runs').selectAll().execute();

beforeEach(async () => {
  server = await startTestServer();
  household = await createHousehold(server);
});

describe('stored run', () => {
  it('has the starter, the times, the outcome and the consumption', async () => {
    const { body } = await sendCommand(server, household, 'start', {
      courseId: 'standard',
    });
    await household.device.startRun({ commandId: body.id });
    server.clock.advance({ minutes: 50 });

    await household.device.endRun({ energyWh: 310, waterLiters: 52.4 });

    expect(await listRuns()).toMatchObject([
      {
        courseId: 'standard',
        options: { rinseCount: 2 },
        startedByUserId: household.owner.id,
        startedAt: new Date('2027-01-11T10:00:00Z'),
        endedAt: new Date('2027-01-11T10:50:00Z'),
        outcome: 'finished',
        energyWh: 310,
        waterLiters: 52,
      },
    ]);
  });

  it('has no starter when it began at the panel', async () => {
    await household.device.startRun();

    expect(await listRuns()).toMatchObject([
      { isRemote: false, startedByUserId: null },
    ]);
  });

  it('ends on the finished state alone', async () => {
    await household.device.startRun();

    await household.device.report({ state: 'finished' });

    expect(await listRuns()).toMatchObject([{ outcome: 'finished' }]);
  });

  it('ends on the finished state while lastRun still names the previous run', async () => {
    await household.device.startRun();
    await household.device.endRun({ outcome: 'stopped' }, { state: 'idle' });
    const { runId } = await household.device.startRun();

    await household.device.report({ state: 'finished' });

    expect(await listRuns()).toContainEqual(
      expect.objectContaining({ id: runId, outcome: 'finished' }),
    );
  });

  it('keeps its first outcome', async () => {
    await household.device.startRun();
    await household.device.endRun();

    await household.device.endRun({ outcome: 'error' }, { state: 'error' });

    expect(await listRuns()).toMatchObject([{ outcome: 'finished' }]);
  });
});

describe('predicted finish', () => {
  async function completeSlowRuns(
    { device },
    runCount,
    { courseId = 'standard', outcome = 'finished' } = {},
  ) {
    for (let index = 0; index < runCount; index += 1) {
      await device.startRun({ courseId, remainingMin: 40 });
      server.clock.advance({ minutes: 60 });
      await device.endRun({ outcome }, { state: 'idle' });
    }
  }

  async function getPredictedMinutes(target) {
    await target.device.startRun({ remainingMin: 40 });
    const { predictedFinishAt } = await getStatus(server, target);
    return (
      predictedFinishAt &&
      (Date.parse(predictedFinishAt) - server.clock.now()) / 60_000
    );
  }

  it("follows the appliance's earlier runs", async () => {
    await completeSlowRuns(household, 5);

    expect(await getPredictedMinutes(household)).toBeCloseTo(60, 0);
  });

  it("follows the model's runs for a new appliance", async () => {
    await completeSlowRuns(household, 10);

    expect(
      await getPredictedMinutes(await createHousehold(server)),
    ).toBeCloseTo(60, 0);
  });

  it('is absent without enough runs', async () => {
    await completeSlowRuns(household, 1);

    expect(await getPredictedMinutes(household)).toBeNull();
  });

  it('ignores stopped runs', async () => {
    await completeSlowRuns(household, 5, { outcome: 'stopped' });

    expect(await getPredictedMinutes(household)).toBeNull();
  });

  it('is absent on a model without cloudFinish', async () => {
    const basicHousehold = await createHousehold(server, {
      modelCode: 'SW-T300',
    });
    await completeSlowRuns(basicHousehold, 5);

    expect(await getPredictedMinutes(basicHousehold)).toBeNull();
  });

  it('is absent for a run without a runId', async () => {
    await completeSlowRuns(household, 5);

    await household.device.startRun({ runId: null, courseId: 'quick' });

    expect(await getStatus(server, household)).toMatchObject({
      predictedFinishAt: null,
    });
  });

  it('is absent once it has passed', async () => {
    await completeSlowRuns(household, 5);
    await household.device.startRun({ remainingMin: 40 });

    server.clock.advance({ minutes: 90 });

    expect(await getStatus(server, household)).toMatchObject({
      predictedFinishAt: null,
    });
  });
});
