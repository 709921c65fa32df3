import { differenceInMilliseconds } from 'date-fns';
import { millisecondsInMinute } from 'date-fns/constants';
import { estimateDurationRatio } from './durationRatio.ts';

export const SAMPLE_LIMIT = 20;

const CHECKPOINT_COUNT = 10;
const MIN_APPLIANCE_SAMPLE_COUNT = 3;
const MIN_MODEL_SAMPLE_COUNT = 10;
/** Keeps runs with drying from predicting runs of the same course without it. */
const MAX_COMPARABLE_ESTIMATE_RATIO = 1.5;
/** A run this many times longer or shorter than estimated is a fault, not a sample. */
const MAX_PLAUSIBLE_DURATION_RATIO = 3;

export interface ProgressReport {
  state: 'running' | 'paused';
  remainingMin: number;
  takenAt: Date;
}

interface Checkpoint {
  activeMinutes: number;
  remainingMin: number;
}

export interface RunProgress extends Checkpoint {
  state: ProgressReport['state'];
  takenAt: string;
  firstEstimateMin: number;
  /** One entry each time the countdown passed another tenth of `firstEstimateMin`. */
  checkpoints: Checkpoint[];
}

export interface RunSample {
  firstEstimateMin: number;
  /** Actual remaining time divided by the reported one, per checkpoint. */
  durationRatios: number[];
}

export interface PredictionModel {
  applianceSamples: RunSample[];
  modelSamples: RunSample[];
}

function getActiveMinutesAt(progress: RunProgress, time: Date): number {
  if (progress.state === 'paused') {
    return progress.activeMinutes;
  }
  const elapsedMs = Math.max(
    0,
    differenceInMilliseconds(time, progress.takenAt),
  );
  return progress.activeMinutes + elapsedMs / millisecondsInMinute;
}

function isWithinRatio(left: number, right: number, maxRatio: number): boolean {
  return left <= right * maxRatio && right <= left * maxRatio;
}

export function trackRunProgress(
  previous: RunProgress | null,
  report: ProgressReport,
): RunProgress {
  // A countdown can rest at 0 before the run ends, and ratios divide by it.
  const remainingMin = Math.max(1, report.remainingMin);
  const firstEstimateMin = previous?.firstEstimateMin ?? remainingMin;
  const activeMinutes = previous
    ? getActiveMinutesAt(previous, report.takenAt)
    : 0;
  const checkpointIndex = Math.floor(
    (CHECKPOINT_COUNT * (firstEstimateMin - remainingMin)) / firstEstimateMin,
  );
  const checkpoints = [...(previous?.checkpoints ?? [])];
  while (checkpoints.length <= checkpointIndex) {
    checkpoints.push({ activeMinutes, remainingMin });
  }
  return {
    state: report.state,
    takenAt: report.takenAt.toISOString(),
    firstEstimateMin,
    activeMinutes,
    remainingMin,
    checkpoints,
  };
}

/** Call only for a run whose outcome is `finished`. */
export function createRunSample(
  progress: RunProgress,
  endedAt: Date,
): RunSample | null {
  const { firstEstimateMin, checkpoints } = progress;
  const totalMinutes = getActiveMinutesAt(progress, endedAt);
  if (
    !isWithinRatio(totalMinutes, firstEstimateMin, MAX_PLAUSIBLE_DURATION_RATIO)
  ) {
    return null;
  }
  return {
    firstEstimateMin,
    durationRatios: checkpoints.map(
      ({ activeMinutes, remainingMin }) =>
        (totalMinutes - activeMinutes) / remainingMin,
    ),
  };
}

/** Both arguments hold samples of one course, newest first. */
export function fitPredictionModel(
  applianceSamples: RunSample[],
  modelSamples: RunSample[],
): PredictionModel | null {
  const hasEnoughSamples =
    applianceSamples.length >= MIN_APPLIANCE_SAMPLE_COUNT ||
    modelSamples.length >= MIN_MODEL_SAMPLE_COUNT;
  return hasEnoughSamples ? { applianceSamples, modelSamples } : null;
}

function selectComparableRatios(
  samples: RunSample[],
  progress: RunProgress,
): number[] {
  return samples
    .filter(sample =>
      isWithinRatio(
        sample.firstEstimateMin,
        progress.firstEstimateMin,
        MAX_COMPARABLE_ESTIMATE_RATIO,
      ),
    )
    .flatMap(
      sample => sample.durationRatios[progress.checkpoints.length - 1] ?? [],
    );
}

function findDurationRatio(
  model: PredictionModel,
  progress: RunProgress,
): number | null {
  const applianceRatios = selectComparableRatios(
    model.applianceSamples,
    progress,
  );
  if (applianceRatios.length >= MIN_APPLIANCE_SAMPLE_COUNT) {
    return estimateDurationRatio(applianceRatios);
  }
  const modelRatios = selectComparableRatios(model.modelSamples, progress);
  return modelRatios.length >= MIN_MODEL_SAMPLE_COUNT
    ? estimateDurationRatio(modelRatios)
    : null;
}

/** Returns at least 1, counted from the latest report, or null without enough comparable samples. */
export function predictRemainingMinutes(
  model: PredictionModel,
  progress: RunProgress,
): number | null {
  const checkpoint = progress.checkpoints.at(-1);
  const ratio = findDurationRatio(model, progress);
  if (!checkpoint || ratio === null) {
    return null;
  }

  // Counting down from the checkpoint keeps the finish time constant until the next one.
  const minutesSinceCheckpoint =
    progress.activeMinutes - checkpoint.activeMinutes;
  const predictedMinutes =
    checkpoint.remainingMin * ratio - minutesSinceCheckpoint;
  // The appliance can extend its own estimate between checkpoints.
  const lowerBoundMinutes = progress.remainingMin * Math.min(1, ratio);
  return Math.max(1, predictedMinutes, lowerBoundMinutes);
}
