import type { Database } from '../../db/database.ts';
import type { EndedRun, ReportedRun } from '../device/reportSchema.ts';
import { SAMPLE_LIMIT, type RunSample } from '../prediction/predictor.ts';
import type { ReportingAppliance } from '../status/transitions.ts';

function buildRunValues(
  database: Database,
  appliance: ReportingAppliance,
  run: ReportedRun,
) {
  return {
    applianceId: appliance.id,
    id: run.runId,
    modelCode: appliance.modelCode,
    courseId: run.courseId,
    options: run.options,
    startedAt: run.startedAt,
    isRemote: run.commandId !== null,
    startedByUserId: database
      .selectFrom('commands')
      .select('userId')
      .where('id', '=', run.commandId)
      .where('applianceId', '=', appliance.id),
  };
}

export async function insertRun(
  database: Database,
  appliance: ReportingAppliance,
  run: ReportedRun,
): Promise<void> {
  await database
    .insertInto('runs')
    .values(buildRunValues(database, appliance, run))
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

/** Inserts the run if no report showed it active. Returns undefined if it had already ended. */
export function endRun(
  database: Database,
  appliance: ReportingAppliance,
  run: EndedRun,
  predictionSample: RunSample | null,
) {
  const { endedAt, outcome, energyWh, waterLiters } = run;
  const result = { endedAt, outcome, energyWh, waterLiters, predictionSample };
  return database
    .insertInto('runs')
    .values({ ...buildRunValues(database, appliance, run), ...result })
    .onConflict(conflict =>
      conflict
        .columns(['applianceId', 'id'])
        .doUpdateSet(result)
        .where('runs.outcome', 'is', null),
    )
    .returning('courseId')
    .executeTakeFirst();
}

export async function listRunSamples(
  database: Database,
  filter: { courseId: string } & (
    { applianceId: string } | { modelCode: string }
  ),
): Promise<RunSample[]> {
  const rows = await database
    .selectFrom('runs')
    .select('predictionSample')
    .where(builder => builder.and(filter))
    .where('predictionSample', 'is not', null)
    .orderBy('endedAt', 'desc')
    .limit(SAMPLE_LIMIT)
    .execute();
  return rows.flatMap(row => row.predictionSample ?? []);
}
