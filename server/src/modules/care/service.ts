import { addHours, min } from 'date-fns';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { runTransaction } from '../../db/transaction.ts';
import { ApiError } from '../../errors.ts';
import { publishApplianceChange } from '../events/messages.ts';
import { addDaysToDate, getLocalDate, getNotificationTime } from './dates.ts';
import {
  insertCareReminders,
  listCareReminders,
  lockCareReminders,
  updateCareReminderRow,
} from './repository.ts';
import {
  carePartSchema,
  type CareEdit,
  type CarePart,
  type CareReminder,
} from './schemas.ts';

const DEFAULT_INTERVAL_DAYS: Record<CarePart, number> = {
  tub: 30,
  drainFilter: 7,
};
const EARLIEST_DATE = '2000-01-01';
/** Around midnight, a phone whose clock is fast already has tomorrow's date. */
const CLOCK_TOLERANCE_HOURS = 1;

interface ApplianceZone {
  applianceId: string;
  timeZone: string;
}

type CareTarget = ApplianceZone & { part: CarePart };

export async function createCareReminders(
  transaction: Database,
  { applianceId, timeZone, now }: ApplianceZone & { now: Date },
): Promise<void> {
  const lastCleanedAt = getLocalDate(now, timeZone);
  const rows = carePartSchema.options.map(part => {
    const intervalDays = DEFAULT_INTERVAL_DAYS[part];
    const nextDueAt = addDaysToDate(lastCleanedAt, intervalDays);
    const notifyAt = getNotificationTime(nextDueAt, timeZone);
    return {
      applianceId,
      part,
      intervalDays,
      lastCleanedAt,
      isCleaningAssumed: true,
      notifyAt,
    };
  });
  await insertCareReminders(transaction, rows);
}

function isLatestEdit(editedAt: Date, previousEditedAt: Date | null): boolean {
  return previousEditedAt === null || editedAt >= previousEditedAt;
}

/** Applies each field unless a later edit of that field is stored. */
export async function applyCareEdit(
  transaction: Database,
  { applianceId, timeZone, part }: CareTarget,
  {
    lastCleanedAt,
    isCleaningAssumed = false,
    intervalDays,
    editedAt,
  }: CareEdit & { editedAt: Date },
): Promise<void> {
  const rows = await lockCareReminders(transaction, applianceId);
  const row = rows.find(reminder => reminder.part === part);
  if (!row) {
    return;
  }

  const cleaning =
    lastCleanedAt !== undefined &&
    isLatestEdit(editedAt, row.lastCleanedEditedAt)
      ? { lastCleanedAt, isCleaningAssumed, lastCleanedEditedAt: editedAt }
      : { lastCleanedAt: row.lastCleanedAt };
  const interval =
    intervalDays !== undefined && isLatestEdit(editedAt, row.intervalEditedAt)
      ? { intervalDays, intervalEditedAt: editedAt }
      : { intervalDays: row.intervalDays };
  const nextDueAt = addDaysToDate(
    cleaning.lastCleanedAt,
    interval.intervalDays,
  );
  const notifyAt =
    nextDueAt === row.nextDueAt
      ? row.notifyAt
      : getNotificationTime(nextDueAt, timeZone);

  await updateCareReminderRow(transaction, row, {
    ...cleaning,
    ...interval,
    notifyAt,
  });
  await publishApplianceChange(transaction, applianceId, 'careReminders');
}

function assertValidCleaningDate(
  lastCleanedAt: string,
  now: Date,
  timeZone: string,
): void {
  const latestDate = getLocalDate(
    addHours(now, CLOCK_TOLERANCE_HOURS),
    timeZone,
  );
  if (lastCleanedAt < EARLIEST_DATE || lastCleanedAt > latestDate) {
    throw new ApiError(
      'invalidCareDate',
      `lastCleanedAt is ${lastCleanedAt}; expected ${EARLIEST_DATE} to ${latestDate}`,
    );
  }
}

/** Returns the reminders of all parts. */
export async function updateCareReminder(
  { database, clock }: ServerContext,
  target: CareTarget,
  edit: CareEdit,
): Promise<CareReminder[]> {
  const now = clock.now();
  if (edit.lastCleanedAt) {
    assertValidCleaningDate(edit.lastCleanedAt, now, target.timeZone);
  }
  // An `editedAt` in the future would override every edit until then.
  const editedAt = min([edit.editedAt ?? now, now]);
  return runTransaction(database, async transaction => {
    await applyCareEdit(transaction, target, { ...edit, editedAt });
    return listCareReminders(transaction, target.applianceId);
  });
}

/** Moves unsent notifications to 09:00 in the appliance's new `timeZone`. */
export async function rescheduleCareNotifications(
  transaction: Database,
  { applianceId, timeZone }: ApplianceZone,
): Promise<void> {
  for (const row of await lockCareReminders(transaction, applianceId)) {
    if (row.notifyAt !== null) {
      await updateCareReminderRow(transaction, row, {
        notifyAt: getNotificationTime(row.nextDueAt, timeZone),
      });
    }
  }
  await publishApplianceChange(transaction, applianceId, 'careReminders');
}
