import pg from 'pg';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { runTransaction } from '../../db/transaction.ts';
import { ApiError } from '../../errors.ts';
import type { Session } from '../access/service.ts';
import { unregisterAppliance } from '../appliances/service.ts';
import { hashPassword, verifyPassword } from '../auth/passwords.ts';
import { limitFailures } from '../auth/rateLimits.ts';
import { deletePasswordReset } from '../auth/repository.ts';
import { replacePassword } from '../auth/service.ts';
import {
  publishApplianceChange,
  publishUserChange,
} from '../events/messages.ts';
import { listMemberships } from '../members/repository.ts';
import {
  deleteUser,
  findUser,
  lockUser,
  updateUser,
  type UserRow,
} from './repository.ts';

/** The account can be deleted between a request's authentication and its handler. */
export function requireUser(user: UserRow | undefined): UserRow {
  if (!user) {
    throw new ApiError('unauthenticated', 'The account was deleted');
  }
  return user;
}

/** Verifies `password`, then runs `execute` in a transaction that holds the user's lock. */
function runWithPassword<Result>(
  context: ServerContext,
  userId: string,
  password: string,
  execute: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return limitFailures(context, [['passwordCheckByUser', userId]], async () => {
    const { passwordHash } = requireUser(
      await findUser(context.database, userId),
    );
    const isMatch = await verifyPassword(passwordHash, password);
    return runTransaction(context.database, async transaction => {
      // A password reset can commit during the verification.
      const lockedUser = requireUser(await lockUser(transaction, userId));
      if (!isMatch || lockedUser.passwordHash !== passwordHash) {
        throw new ApiError('wrongPassword', 'The current password is wrong');
      }
      return execute(transaction);
    });
  });
}

export function renameUser(
  { database }: ServerContext,
  userId: string,
  displayName: string,
): Promise<UserRow> {
  return runTransaction(database, async transaction => {
    const user = requireUser(
      await updateUser(transaction, userId, { displayName }),
    );
    await publishUserChange(transaction, userId, 'account');
    for (const { applianceId } of await listMemberships(transaction, userId)) {
      await publishApplianceChange(transaction, applianceId, 'members');
    }
    return user;
  });
}

export async function changePassword(
  context: ServerContext,
  session: Session,
  {
    currentPassword,
    newPassword,
  }: { currentPassword: string; newPassword: string },
): Promise<void> {
  const { id: sessionId, userId } = session;
  await runWithPassword(context, userId, currentPassword, async transaction => {
    const passwordHash = await hashPassword(newPassword);
    await replacePassword(transaction, userId, passwordHash, sessionId);
  });
}

function rethrowEmailConflict(error: unknown): never {
  throw error instanceof pg.DatabaseError &&
    error.constraint === 'users_email_key'
    ? new ApiError('emailTaken', 'An account with this email exists')
    : error;
}

/** Also revokes a pending reset code, which went to the previous address. */
export function changeEmail(
  context: ServerContext,
  userId: string,
  { email, password }: { email: string; password: string },
): Promise<UserRow> {
  return runWithPassword(context, userId, password, async transaction => {
    const user = await updateUser(transaction, userId, { email }).catch(
      rethrowEmailConflict,
    );
    await deletePasswordReset(transaction, userId);
    await publishUserChange(transaction, userId, 'account');
    return requireUser(user);
  });
}

/** Unregisters the appliances that the user owns. Foreign keys delete the rest of their data. */
export async function deleteAccount(
  context: ServerContext,
  userId: string,
  password: string,
): Promise<void> {
  await runWithPassword(context, userId, password, async transaction => {
    for (const { applianceId, role } of await listMemberships(
      transaction,
      userId,
    )) {
      if (role === 'owner') {
        await unregisterAppliance(
          context,
          transaction,
          applianceId,
          'unregistered',
        );
      } else {
        await publishApplianceChange(transaction, applianceId, 'members');
      }
    }
    await deleteUser(transaction, userId);
    await publishUserChange(transaction, userId, 'account');
  });
}
