import type { Database } from '../../db/database.ts';
import type { RunOptions } from '../catalog/schemas.ts';

const HISTORY_LIMIT = 20;

interface CourseUse {
  applianceId: string;
  userId: string;
  courseId: string;
  lastUsedAt: Date;
  lastOptions: RunOptions;
  lastFinishAt: string | undefined;
}

export function listCourseHistory(
  database: Database,
  applianceId: string,
  userId: string,
) {
  return database
    .selectFrom('courseHistory')
    .select(['courseId', 'count', 'lastUsedAt', 'lastOptions', 'lastFinishAt'])
    .where('applianceId', '=', applianceId)
    .where('userId', '=', userId)
    .orderBy('count', 'desc')
    .orderBy('lastUsedAt', 'desc')
    .limit(HISTORY_LIMIT)
    .execute();
}

/** Does nothing for a user who has left the household since sending the command. */
export async function countCourseUse(
  transaction: Database,
  use: CourseUse,
): Promise<void> {
  const { applianceId, userId, lastUsedAt, lastOptions, lastFinishAt } = use;
  const member = await transaction
    .selectFrom('applianceMembers')
    .select('userId')
    .where('applianceId', '=', applianceId)
    .where('userId', '=', userId)
    .forKeyShare()
    .executeTakeFirst();
  if (!member) {
    return;
  }
  await transaction
    .insertInto('courseHistory')
    .values({ ...use, count: 1 })
    .onConflict(conflict =>
      conflict
        .columns(['applianceId', 'userId', 'courseId'])
        .doUpdateSet(builder => ({
          count: builder('courseHistory.count', '+', 1),
          lastUsedAt,
          lastOptions,
          lastFinishAt,
        })),
    )
    .execute();
}
