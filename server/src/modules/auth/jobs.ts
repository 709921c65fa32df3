import { subMilliseconds } from 'date-fns';
import { millisecondsInHour } from 'date-fns/constants';
import type { ServerContext } from '../../context.ts';
import { SESSION_IDLE_TIMEOUT_MS } from '../access/service.ts';
import { deleteExpiredInvitations } from '../members/repository.ts';
import {
  PASSWORD_RESET_QUEUE,
  sendPasswordReset,
  type PasswordResetJob,
} from './passwordReset.ts';
import { deleteExpiredCounters } from './rateLimits.ts';
import {
  deleteExpiredPasswordResets,
  deleteIdleSessions,
} from './repository.ts';

async function deleteExpiredCredentials({
  database,
  clock,
}: ServerContext): Promise<void> {
  const now = clock.now();
  await deleteIdleSessions(
    database,
    subMilliseconds(now, SESSION_IDLE_TIMEOUT_MS),
  );
  await deleteExpiredPasswordResets(database, now);
  await deleteExpiredInvitations(database, now);
  await deleteExpiredCounters(database, now);
}

export function registerAuthJobs(context: ServerContext): void {
  context.jobQueue.addWorker<PasswordResetJob>(PASSWORD_RESET_QUEUE, job =>
    sendPasswordReset(context, job),
  );
  context.jobQueue.addPeriodicTask({
    name: 'deleteExpiredCredentials',
    intervalMs: millisecondsInHour,
    run: () => deleteExpiredCredentials(context),
  });
}
