import type { Environment } from '../environment/environment.ts';

type StoredNotification = {
  id: string;
  userId: string;
  kind: string;
  runId: string | null;
};

async function listNotifications({ pool }: Environment) {
  const { rows } = await pool.query<StoredNotification>(
    'select id, user_id as "userId", kind, run_id as "runId" from notifications',
  );
  return rows;
}

export async function findWrongNotificationCounts(environment: Environment) {
  const notifications = (await listNotifications(environment)).filter(
    ({ kind }) => kind === 'runFinished',
  );
  const expectedPairs = environment.households.flatMap(household =>
    [...household.finishedRunIds].flatMap(runId =>
      household.members.map(({ userId }) => ({ runId, userId })),
    ),
  );
  const violations = expectedPairs.flatMap(({ runId, userId }) => {
    const { length: count } = notifications.filter(
      stored => stored.runId === runId && stored.userId === userId,
    );
    return count === 1
      ? []
      : `Run ${runId} has ${count} notifications for user ${userId}; expected 1`;
  });
  if (notifications.length !== expectedPairs.length) {
    violations.push(
      `${notifications.length} runFinished notifications are stored; expected ${expectedPairs.length}`,
    );
  }
  return violations;
}

/** Covers every kind of notification. A push may be delivered more than once. */
export async function findMissingPushes(environment: Environment) {
  const { households, pushRelay } = environment;
  const tokensByUserId = new Map(
    households.map(({ owner }) => [owner.userId, owner.pushToken]),
  );
  const tokensByNotificationId = new Map(
    pushRelay.deliveries.map(push => [push.notificationId, push.token]),
  );
  return (await listNotifications(environment))
    .filter(
      ({ id, userId }) =>
        tokensByNotificationId.get(id) !== tokensByUserId.get(userId),
    )
    .map(({ id, kind }) => `Notification ${id} (${kind}) was not pushed`);
}
