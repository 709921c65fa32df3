import type { Insertable } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { PasswordResets, Sessions } from '../../db/schema.generated.ts';

export async function insertSession(
  database: Database,
  session: Insertable<Sessions>,
): Promise<void> {
  await database.insertInto('sessions').values(session).execute();
}

export async function deleteSession(
  database: Database,
  sessionId: string,
): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export async function deleteUserSessions(
  database: Database,
  userId: string,
  retainedSessionId: string | null,
): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', retainedSessionId)
    .execute();
}

export async function deleteIdleSessions(
  database: Database,
  cutoff: Date,
): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('lastUsedAt', '<=', cutoff)
    .execute();
}

/** Replaces the user's earlier code. */
export async function savePasswordReset(
  database: Database,
  reset: Insertable<PasswordResets>,
): Promise<void> {
  await database
    .insertInto('passwordResets')
    .values(reset)
    .onConflict(conflict => conflict.column('userId').doUpdateSet(reset))
    .execute();
}

/** Deletes the matching code and returns its user. One statement serves known and unknown addresses. */
export function consumePasswordReset(
  database: Database,
  email: string,
  codeHash: Buffer,
  now: Date,
) {
  return database
    .deleteFrom('passwordResets')
    .using('users')
    .whereRef('users.id', '=', 'passwordResets.userId')
    .where('users.email', '=', email)
    .where('passwordResets.codeHash', '=', codeHash)
    .where('passwordResets.expiresAt', '>', now)
    .returningAll('users')
    .executeTakeFirst();
}

export async function deletePasswordReset(
  database: Database,
  userId: string,
): Promise<void> {
  await database
    .deleteFrom('passwordResets')
    .where('userId', '=', userId)
    .execute();
}

export async function deleteExpiredPasswordResets(
  database: Database,
  now: Date,
): Promise<void> {
  await database
    .deleteFrom('passwordResets')
    .where('expiresAt', '<=', now)
    .execute();
}
