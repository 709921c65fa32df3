import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../db/transaction.ts';
import { ApiError } from '../../errors.ts';
import type { Session } from '../access/service.ts';
import { unregisterAppliance } from '../appliances/service.ts';
import { hashPassword, verifyPassword } from '../auth/passwords.ts';
import { limitFailures } from '../auth/rateLimits.ts';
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

async function confirmPassword(
  context: ServerContext,
  userId: string,
  password: string,
): Promise<void> {
  await limitFailures(context, [['passwordCheckByUser', userId]], async () => {
    const { passwordHash } = requireUser(
      await findUser(context.database, userId),
    );
    if (!(await verifyPassword(passwordHash, password))) {
      throw new ApiError('wrongPassword', 'The current password is wrong');
    }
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
  await confirmPassword(context, session.userId, currentPassword);
  const passwordHash = await hashPassword(newPassword);
  await runTransaction(context.database, transaction =>
    replacePassword(transaction, session.userId, passwordHash, session.id),
  );
}

/** Unregisters the appliances that the user owns. Foreign keys delete the rest of their data. */
export async function deleteAccount(
  context: ServerContext,
  userId: string,
  password: string,
): Promise<void> {
  await confirmPassword(context, userId, password);
  await runTransaction(context.database, async transaction => {
    requireUser(await lockUser(transaction, userId));
    for (const { applianceId, role } of await listMemberships(
      transaction,
      userId,
    )) {
      if (role === 'owner') {
        await unregisterAppliance(transaction, applianceId);
      } else {
        await publishApplianceChange(transaction, applianceId, 'members');
      }
    }
    await deleteUser(transaction, userId);
    await publishUserChange(transaction, userId, 'account');
  });
}
