import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { Users } from '../../db/schema.generated.ts';

/** Includes the password hash, which the response schemas leave out. */
export type UserRow = Selectable<Users>;

/** Returns undefined when the email address is taken. */
export function insertUser(
  database: Database,
  user: Insertable<Users>,
): Promise<UserRow | undefined> {
  return database
    .insertInto('users')
    .values(user)
    .onConflict(conflict => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
}

export function findUser(
  database: Database,
  userId: string,
): Promise<UserRow | undefined> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirst();
}

export function findUserByEmail(
  database: Database,
  email: string,
): Promise<UserRow | undefined> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
}

/** Blocks password changes, new sessions and new memberships until the transaction ends. */
export function lockUser(
  transaction: Database,
  userId: string,
): Promise<UserRow | undefined> {
  return transaction
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export function lockUserByEmail(
  transaction: Database,
  email: string,
): Promise<UserRow | undefined> {
  return transaction
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export function updateUser(
  database: Database,
  userId: string,
  changes: Updateable<Users>,
): Promise<UserRow | undefined> {
  return database
    .updateTable('users')
    .set(changes)
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirst();
}

export async function deleteUser(
  database: Database,
  userId: string,
): Promise<void> {
  await database.deleteFrom('users').where('id', '=', userId).execute();
}
