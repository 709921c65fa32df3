import type { ServerContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { findUser } from '../account/repository.ts';
import { TUB_CLEAN_COURSE_ID } from '../catalog/courseIds.ts';
import type {
  ReportingAppliance,
  Transition,
  TransitionHandler,
} from '../status/transitions.ts';
import { createNotifications } from './service.ts';
import {
  describeCanceledReservation,
  describeError,
  describeFinishedRun,
  describeLostReservation,
  describeMissedError,
  describeMovedReservation,
} from './texts.ts';
import { deleteUnloadReminder } from './unloadReminderRepository.ts';
import { scheduleUnloadReminder } from './unloadReminders.ts';

type TransitionOf<Type> = Extract<Transition, { type: Type }>;

async function notifyRunEnd(
  context: ServerContext,
  transaction: Database,
  appliance: ReportingAppliance,
  { runId, courseId, outcome, occurredAt }: TransitionOf<'runEnded'>,
): Promise<void> {
  if (outcome !== 'finished') {
    return;
  }
  const course =
    courseId === null
      ? undefined
      : context.catalog.findCourse(appliance.modelCode, courseId);
  await createNotifications(context, transaction, {
    ...describeFinishedRun(appliance.nickname, course),
    applianceId: appliance.id,
    kind: 'runFinished',
    runId,
    deduplicationKey: runId,
    occurredAt,
  });
  if (courseId === TUB_CLEAN_COURSE_ID) {
    await deleteUnloadReminder(transaction, appliance.id);
  } else {
    await scheduleUnloadReminder(context, transaction, {
      applianceId: appliance.id,
      runId,
      endedAt: occurredAt,
    });
  }
}

async function notifyReservationChange(
  context: ServerContext,
  transaction: Database,
  appliance: ReportingAppliance,
  {
    commandId,
    reservedByUserId,
    actorUserId,
    finishAt,
    occurredAt,
  }: TransitionOf<'reservationChanged'>,
): Promise<void> {
  if (reservedByUserId === null || reservedByUserId === actorUserId) {
    return;
  }
  const actor =
    actorUserId === null ? undefined : await findUser(transaction, actorUserId);
  const actorName = actor?.displayName ?? 'Someone';
  await createNotifications(context, transaction, {
    ...(finishAt
      ? describeMovedReservation(appliance, actorName, finishAt)
      : describeCanceledReservation(appliance.nickname, actorName)),
    applianceId: appliance.id,
    recipientIds: [reservedByUserId],
    kind: 'reservationChanged',
    deduplicationKey: commandId,
    occurredAt,
  });
}

export const createTransitionNotifications: TransitionHandler = async (
  context,
  transaction,
  { appliance, sequence, transition },
) => {
  const reportFields = {
    applianceId: appliance.id,
    deduplicationKey: String(sequence),
    occurredAt: transition.occurredAt,
  };
  switch (transition.type) {
    case 'runEnded':
      return notifyRunEnd(context, transaction, appliance, transition);
    case 'reservationChanged':
      return notifyReservationChange(
        context,
        transaction,
        appliance,
        transition,
      );
    case 'errorEntered':
      return createNotifications(context, transaction, {
        ...reportFields,
        ...describeError(appliance.nickname, transition.errorCode),
        kind: 'applianceError',
      });
    case 'errorMissed':
      return createNotifications(context, transaction, {
        ...reportFields,
        ...describeMissedError(appliance.nickname),
        kind: 'applianceError',
      });
    case 'reservationLost':
      return createNotifications(context, transaction, {
        ...reportFields,
        ...describeLostReservation(appliance.nickname, transition.reason),
        kind: 'reservationLost',
      });
    case 'tankLevelChanged':
      return;
  }
};
