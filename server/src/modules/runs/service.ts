import type { Database } from '../../db/database.ts';
import type { Catalog } from '../catalog/catalog.ts';
import type { EndedRun, ReportedRun } from '../device/reportSchema.ts';
import { publishApplianceChange } from '../events/messages.ts';
import {
  createRunSample,
  fitPredictionModel,
  type PredictionModel,
  type RunProgress,
} from '../prediction/predictor.ts';
import type { ReportingAppliance, Transition } from '../status/transitions.ts';
import { endRun, insertRun, listRunSamples } from './repository.ts';

/** Stores the run and returns the model that predicts its finish, if it has one. */
export async function recordRunStart(
  catalog: Catalog,
  transaction: Database,
  appliance: ReportingAppliance,
  run: ReportedRun,
): Promise<PredictionModel | null> {
  await insertRun(transaction, appliance, run);

  const { id: applianceId, modelCode } = appliance;
  const course =
    run.courseId === null
      ? undefined
      : catalog.findCourse(modelCode, run.courseId);
  if (
    !course?.loadDependent ||
    !catalog.getModel(modelCode).features.includes('cloudFinish')
  ) {
    return null;
  }
  return fitPredictionModel(
    await listRunSamples(transaction, { courseId: course.id, applianceId }),
    await listRunSamples(transaction, { courseId: course.id, modelCode }),
  );
}

/** Returns null for a run that had already ended. */
export async function recordRunEnd(
  transaction: Database,
  appliance: ReportingAppliance,
  run: EndedRun,
  progress: RunProgress | null,
): Promise<Transition | null> {
  const { runId, outcome } = run;
  const occurredAt = new Date(run.endedAt);
  const sample =
    outcome === 'finished' && progress
      ? createRunSample(progress, occurredAt)
      : null;
  const storedRun = await endRun(transaction, appliance, run, sample);
  if (!storedRun) {
    return null;
  }
  await publishApplianceChange(transaction, appliance.id, 'runs');
  return {
    type: 'runEnded',
    runId,
    courseId: storedRun.courseId,
    outcome,
    occurredAt,
  };
}
