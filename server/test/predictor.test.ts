import { addSeconds } from 'date-fns';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { replayCohort, summarizeErrors } from '../bench/prediction/evaluate.ts';
import {
  createAccurateHousehold,
  createTypicalHousehold,
} from '../bench/prediction/households.ts';
import {
  createRunSample,
  fitPredictionModel,
  predictRemainingMinutes,
  trackRunProgress,
  type ProgressReport,
  type RunProgress,
  type RunSample,
} from '../src/modules/prediction/predictor.ts';

const START_TIME = new Date('2027-01-12T10:00:00Z');

function getTimeAt(minutes: number) {
  return addSeconds(START_TIME, minutes * 60);
}

function createReport(
  minutes: number,
  remainingMin: number,
  overrides: Partial<ProgressReport> = {},
): ProgressReport {
  return {
    state: 'running',
    remainingMin,
    takenAt: getTimeAt(minutes),
    ...overrides,
  };
}

function trackReports(...reports: ProgressReport[]) {
  return reports.reduce<RunProgress | null>(
    trackRunProgress,
    null,
  ) as RunProgress;
}

function createSamples(ratios: number[], firstEstimateMin = 100): RunSample[] {
  return ratios.map(ratio => ({
    firstEstimateMin,
    durationRatios: Array<number>(10).fill(ratio),
  }));
}

function predict({
  applianceSamples = createSamples([1.5, 1.5, 1.5]),
  modelSamples = createSamples([]),
  progress = trackReports(createReport(0, 100)),
}) {
  const model = fitPredictionModel(applianceSamples, modelSamples);
  return model && predictRemainingMinutes(model, progress);
}

describe('createRunSample', () => {
  it('compares the actual remaining time with the reported one at each checkpoint', () => {
    const progress = trackReports(createReport(0, 100), createReport(15, 90));
    expect(createRunSample(progress, getTimeAt(150))).toEqual({
      firstEstimateMin: 100,
      durationRatios: [1.5, 1.5],
    });
  });

  it('excludes paused time', () => {
    const progress = trackReports(
      createReport(0, 100),
      createReport(5, 95, { state: 'paused' }),
      createReport(45, 95),
    );
    expect(createRunSample(progress, getTimeAt(140))?.durationRatios).toEqual([
      1,
    ]);
  });

  it.each([10, 400])(
    'discards a 100 minute run that took %i minutes',
    minutes => {
      expect(
        createRunSample(trackReports(createReport(0, 100)), getTimeAt(minutes)),
      ).toBeNull();
    },
  );
});

describe('predictRemainingMinutes', () => {
  const modelSamples = createSamples(Array<number>(10).fill(2));

  it('is absent without enough samples', () => {
    expect(predict({ applianceSamples: createSamples([1.5, 1.5]) })).toBeNull();
  });

  it("prefers the appliance's samples to the model's", () => {
    expect(predict({ modelSamples })).toBe(150);
  });

  it("uses the model's samples when the appliance has few", () => {
    expect(
      predict({ applianceSamples: createSamples([1.5]), modelSamples }),
    ).toBe(200);
  });

  it('ignores an outlier', () => {
    expect(
      predict({ applianceSamples: createSamples([1.5, 2.9, 1.5, 1.5]) }),
    ).toBe(150);
  });

  it('ignores samples whose first estimate is not comparable', () => {
    expect(
      predict({ applianceSamples: createSamples([1.5, 1.5, 1.5], 45) }),
    ).toBeNull();
  });

  it('keeps the reported time when the bias is within the noise', () => {
    expect(
      predict({ applianceSamples: createSamples([0.8, 0.9, 1.03, 1.1, 1.2]) }),
    ).toBe(100);
  });

  it('keeps the finish constant while the countdown holds', () => {
    const progress = trackReports(
      createReport(0, 100),
      createReport(5, 95),
      createReport(20, 95),
    );
    expect(predict({ progress })).toBe(130);
  });

  it('follows an estimate that the appliance extends past the prediction', () => {
    expect(
      predict({
        progress: trackReports(createReport(0, 100), createReport(5, 170)),
      }),
    ).toBe(170);
  });

  it('moves the finish by less than 90 s between whole-minute reports', () => {
    let progress: RunProgress | null = null;
    const finishMinutes = Array.from({ length: 440 }, (_, index) => {
      const minutes = index / 3;
      progress = trackRunProgress(
        progress,
        createReport(minutes, Math.ceil(100 - minutes / 1.5)),
      );
      return minutes + (predict({ progress }) ?? NaN);
    });
    expect(
      Math.max(...finishMinutes) - Math.min(...finishMinutes),
    ).toBeLessThan(1.5);
  });

  it('never predicts a finish in the past', () => {
    const countdownsArbitrary = fc.array(fc.integer({ min: 0, max: 200 }), {
      maxLength: 50,
    });
    const ratioArbitrary = fc.double({ min: 0.1, max: 5, noNaN: true });
    fc.assert(
      fc.property(countdownsArbitrary, ratioArbitrary, (countdowns, ratio) => {
        const progress = trackReports(
          ...[100, ...countdowns].map((remainingMin, index) =>
            createReport(index * 10, remainingMin),
          ),
        );
        const applianceSamples = createSamples([ratio, ratio, ratio]);
        expect(predict({ applianceSamples, progress })).toBeGreaterThanOrEqual(
          1,
        );
      }),
      { seed: 1 },
    );
  });
});

describe('simulated households after five runs', () => {
  const seeds = Array.from({ length: 60 }, (_, index) => 2_000_001 + index);

  it.each([
    ['typical', createTypicalHousehold, 0.5],
    ['accurate', createAccurateHousehold, 1.1],
  ])(
    'keeps the error of %s households within its target',
    (_, createHousehold, maxRatio) => {
      const errors = replayCohort(
        { createHousehold, courseIds: ['auto-wash-dry'] },
        seeds,
      );
      const { predictedMaeMinutes, applianceMaeMinutes } = summarizeErrors(
        errors,
        5,
      );
      expect(predictedMaeMinutes / applianceMaeMinutes).toBeLessThanOrEqual(
        maxRatio,
      );
    },
  );
});
