import { randomUUID } from 'node:crypto';

import { addMinutes, subDays } from 'date-fns';

import type { ServerContext } from '../../server/src/context.ts';
import {
  createRunSample,
  trackRunProgress,
  type RunProgress,
} from '../../server/src/modules/prediction/predictor.ts';

const COURSE_ID = 'auto-wash-dry';
const ESTIMATE_MINUTES = 165;
/** Each run's actual duration divided by the appliance's estimate. */
const DURATION_RATIOS = [1.1, 1.12, 1.15];

/** The progress of a run whose countdown is steadily too fast by `durationRatio`. */
function createRunProgress(startedAt: Date, durationRatio: number) {
  const trackMinute = (previous: RunProgress | null, minute: number) =>
    trackRunProgress(previous, {
      state: 'running',
      remainingMin: ESTIMATE_MINUTES - minute,
      takenAt: addMinutes(startedAt, minute * durationRatio),
    });
  let progress = trackMinute(null, 0);
  for (let minute = 1; minute < ESTIMATE_MINUTES; minute += 1) {
    progress = trackMinute(progress, minute);
  }
  return progress;
}

/** Inserts enough earlier runs for a predicted finish. Sped-up runs give no samples. */
export async function insertSampleRuns(
  { database, clock }: ServerContext,
  appliance: { applianceId: string; modelCode: string },
) {
  const runs = DURATION_RATIOS.map((durationRatio, index) => {
    const startedAt = subDays(clock.now(), 2 * (index + 1));
    const endedAt = addMinutes(startedAt, ESTIMATE_MINUTES * durationRatio);
    const progress = createRunProgress(startedAt, durationRatio);
    return {
      ...appliance,
      id: randomUUID(),
      courseId: COURSE_ID,
      isRemote: false,
      startedAt,
      endedAt,
      outcome: 'finished' as const,
      energyWh: Math.round(1400 * durationRatio),
      waterLiters: 60,
      predictionSample: createRunSample(progress, endedAt),
    };
  });
  await database.insertInto('runs').values(runs).execute();
}
