import { min } from 'date-fns';
import { sql, type InferResult, type NotNull } from 'kysely';
import type { Database } from '../../db/database.ts';
import {
  buildPage,
  createCursorFilter,
  type PageQuery,
} from '../../pagination.ts';
import type { Run } from './schemas.ts';

function selectEndedRuns(database: Database, applianceId: string) {
  return (
    database
      .selectFrom('runs')
      // Joined through the membership, so a former member's name is not disclosed.
      .leftJoin('applianceMembers as member', join =>
        join
          .onRef('member.applianceId', '=', 'runs.applianceId')
          .onRef('member.userId', '=', 'runs.startedByUserId'),
      )
      .leftJoin('users', 'users.id', 'member.userId')
      .select([
        'runs.id',
        'runs.applianceId',
        'runs.courseId',
        'runs.options',
        'runs.isRemote',
        'runs.startedAt',
        'runs.endedAt',
        'runs.outcome',
        'runs.energyWh',
        'runs.waterLiters',
        'member.userId',
        'users.displayName',
      ])
      .where('runs.applianceId', '=', applianceId)
      .where('runs.endedAt', 'is not', null)
      .$narrowType<{ endedAt: NotNull; outcome: NotNull }>()
  );
}

type RunRow = InferResult<ReturnType<typeof selectEndedRuns>>[number];

function presentRun({ userId, displayName, ...row }: RunRow): Run {
  return {
    ...row,
    startedBy: userId && displayName ? { userId, displayName } : null,
  };
}

export async function listRuns(
  database: Database,
  applianceId: string,
  { cursor, limit }: PageQuery,
) {
  const rows = await selectEndedRuns(database, applianceId)
    .where(createCursorFilter('runs.endedAt', 'runs.id', cursor))
    .orderBy('runs.endedAt', 'desc')
    .orderBy('runs.id', 'desc')
    .limit(limit + 1)
    .execute();
  return buildPage(rows.map(presentRun), limit, run => run.endedAt);
}

export async function findRun(
  database: Database,
  applianceId: string,
  runId: string,
): Promise<Run | undefined> {
  const row = await selectEndedRuns(database, applianceId)
    .where('runs.id', '=', runId)
    .executeTakeFirst();
  return row && presentRun(row);
}

/** Totals per period, where `periodStarts` is ascending. A period without runs has no row. */
export function sumUsageByPeriod(
  database: Database,
  applianceId: string,
  periodStarts: Date[],
) {
  return database
    .selectFrom('runs')
    .select(builder => [
      sql<number>`width_bucket(ended_at, ${periodStarts}::timestamptz[]) - 1`.as(
        'periodIndex',
      ),
      builder.fn
        .countAll<number>()
        .filterWhere('outcome', '=', 'finished')
        .as('loadCount'),
      builder.fn.sum<number | null>('energyWh').as('energyWh'),
      builder.fn.sum<number | null>('waterLiters').as('waterLiters'),
    ])
    .where('applianceId', '=', applianceId)
    .where('endedAt', '>=', min(periodStarts))
    .groupBy('periodIndex')
    .execute();
}
