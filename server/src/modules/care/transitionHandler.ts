import { TUB_CLEAN_COURSE_ID } from '../catalog/courseIds.ts';
import type { TransitionHandler } from '../status/transitions.ts';
import { getLocalDate } from './dates.ts';
import { applyCareEdit } from './service.ts';

/** A finished tub-clean run counts as an edit made at the end of the run. */
export const handleCareTransition: TransitionHandler = async (
  _context,
  transaction,
  { appliance: { id: applianceId, timeZone }, transition },
) => {
  if (
    transition.type !== 'runEnded' ||
    transition.outcome !== 'finished' ||
    transition.courseId !== TUB_CLEAN_COURSE_ID
  ) {
    return;
  }
  const editedAt = transition.occurredAt;
  await applyCareEdit(
    transaction,
    { applianceId, timeZone, part: 'tub' },
    { lastCleanedAt: getLocalDate(editedAt, timeZone), editedAt },
  );
};
