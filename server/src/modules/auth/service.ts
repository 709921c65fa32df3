import type { ServerContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { runTransaction } from '../../db/transaction.ts';
import { ApiError } from '../../errors.ts';
import { generateToken, hashToken } from '../../utils/tokens.ts';
import type { Session } from '../access/service.ts';
import {
  findUserByEmail,
  insertUser,
  lockUser,
  updateUser,
} from '../account/repository.ts';
import type { User } from '../account/schemas.ts';
import { publishUserChange } from '../events/messages.ts';
import { hashPassword, verifyPassword } from './passwords.ts';
import { countAttempt, limitFailures, type Counter } from './rateLimits.ts';
import {
  deletePasswordReset,
  deleteSession,
  deleteUserSessions,
  insertSession,
} from './repository.ts';
import type {
  Authentication,
  SignInRequest,
  SignUpRequest,
} from './schemas.ts';

export async function startSession(
  database: Database,
  user: User,
  now: Date,
): Promise<Authentication> {
  const token = generateToken();
  await insertSession(database, {
    userId: user.id,
    tokenHash: hashToken(token),
    createdAt: now,
    lastUsedAt: now,
  });
  return { token, user };
}

export async function signUp(
  context: ServerContext,
  { email, password, displayName }: SignUpRequest,
  clientAddress: string,
): Promise<Authentication> {
  await countAttempt(context, [['signUpByAddress', clientAddress]]);
  const passwordHash = await hashPassword(password);
  const now = context.clock.now();
  return runTransaction(context.database, async transaction => {
    const user = await insertUser(transaction, {
      email,
      displayName,
      passwordHash,
      createdAt: now,
    });
    if (!user) {
      throw new ApiError('emailTaken', 'An account with this email exists');
    }
    return startSession(transaction, user, now);
  });
}

async function authenticateUser(
  { database, clock }: ServerContext,
  { email, password }: SignInRequest,
): Promise<Authentication | undefined> {
  const user = await findUserByEmail(database, email);
  const isMatch = await verifyPassword(user?.passwordHash, password);
  if (!user || !isMatch) {
    return undefined;
  }
  return runTransaction(database, async transaction => {
    // A password change during the verification must not leave a session for the old password.
    const lockedUser = await lockUser(transaction, user.id);
    return lockedUser?.passwordHash === user.passwordHash
      ? startSession(transaction, user, clock.now())
      : undefined;
  });
}

export function signIn(
  context: ServerContext,
  request: SignInRequest,
  clientAddress: string,
): Promise<Authentication> {
  const counters: Counter[] = [
    ['signInByEmailAndAddress', `${request.email} ${clientAddress}`],
    ['signInByAddress', clientAddress],
    ['signInByEmail', request.email],
  ];
  return limitFailures(context, counters, async () => {
    const authentication = await authenticateUser(context, request);
    if (!authentication) {
      throw new ApiError(
        'invalidCredentials',
        'The email or password is wrong',
      );
    }
    return authentication;
  });
}

export async function signOut(
  { database }: ServerContext,
  session: Session,
): Promise<void> {
  await runTransaction(database, async transaction => {
    await deleteSession(transaction, session.id);
    await publishUserChange(transaction, session.userId, 'account');
  });
}

/** Also revokes a pending reset code and every session but `retainedSessionId`. */
export async function replacePassword(
  transaction: Database,
  userId: string,
  passwordHash: string,
  retainedSessionId: string | null,
): Promise<void> {
  await deletePasswordReset(transaction, userId);
  await updateUser(transaction, userId, { passwordHash });
  await deleteUserSessions(transaction, userId, retainedSessionId);
  await publishUserChange(transaction, userId, 'account');
}
