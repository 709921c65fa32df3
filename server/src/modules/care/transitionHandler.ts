import { min } from 'date-fns';
import { publishApplianceChange } from '../events/messages.ts';
import type { TransitionHandler } from '../status/transitions.ts';
import { getLocalDate } from './dates.ts';
import { applyCareEdit } from './repository.ts';

const TUB_CLEAN_COURSE_ID = 'tub-clean';

/** A finished tub-clean run counts as an edit made at the end of the run. */
export const handleCareTransition: TransitionHandler = async (
  { clock },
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
  const editedAt = min([transition.occurredAt, clock.now()]);
  await applyCareEdit(
    transaction,
    { applianceId, timeZone, part: 'tub' },
    { lastCleanedAt: getLocalDate(editedAt, timeZone), editedAt },
  );
  await publishApplianceChange(transaction, applianceId, 'careReminders');
};
