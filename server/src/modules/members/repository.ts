import type { Insertable } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { Invitations } from '../../db/schema.generated.ts';
import type { Invitation, Member } from './schemas.ts';

const INVITATION_COLUMNS = [
  'id',
  'codeSuffix',
  'createdAt',
  'expiresAt',
] as const;

/** Serializes changes to a household, so that its limits hold. False if the appliance is gone. */
export async function lockHousehold(
  transaction: Database,
  applianceId: string,
): Promise<boolean> {
  const appliance = await transaction
    .selectFrom('appliances')
    .select('id')
    .where('id', '=', applianceId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return appliance !== undefined;
}

/** The owner comes first. */
export function listMembers(
  database: Database,
  applianceId: string,
): Promise<Member[]> {
  return database
    .selectFrom('applianceMembers')
    .innerJoin('users', 'users.id', 'applianceMembers.userId')
    .select(['userId', 'displayName', 'role', 'joinedAt'])
    .where('applianceId', '=', applianceId)
    .orderBy('role')
    .orderBy('joinedAt')
    .orderBy('userId')
    .execute();
}

export function listMemberships(database: Database, userId: string) {
  return database
    .selectFrom('applianceMembers')
    .select(['applianceId', 'role'])
    .where('userId', '=', userId)
    .execute();
}

export async function insertSharedMember(
  database: Database,
  member: { applianceId: string; userId: string; joinedAt: Date },
): Promise<void> {
  await database
    .insertInto('applianceMembers')
    .values({ ...member, role: 'shared' })
    .execute();
}

/** Foreign keys delete the member's preferences, history and notifications for the appliance. */
export async function deleteSharedMember(
  database: Database,
  applianceId: string,
  userId: string,
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('applianceMembers')
    .where('applianceId', '=', applianceId)
    .where('userId', '=', userId)
    .where('role', '=', 'shared')
    .executeTakeFirst();
  return numDeletedRows > 0;
}

/** Returns the ids of the removed users. */
export async function deleteSharedMembers(
  database: Database,
  applianceId: string,
): Promise<string[]> {
  const members = await database
    .deleteFrom('applianceMembers')
    .where('applianceId', '=', applianceId)
    .where('role', '=', 'shared')
    .returning('userId')
    .execute();
  return members.map(({ userId }) => userId);
}

export function listOpenInvitations(
  database: Database,
  applianceId: string,
  now: Date,
): Promise<Invitation[]> {
  return database
    .selectFrom('invitations')
    .select(INVITATION_COLUMNS)
    .where('applianceId', '=', applianceId)
    .where('expiresAt', '>', now)
    .orderBy('createdAt', 'desc')
    .execute();
}

export function findOpenInvitation(
  database: Database,
  codeHash: Buffer,
  now: Date,
) {
  return database
    .selectFrom('invitations')
    .select(['id', 'applianceId'])
    .where('codeHash', '=', codeHash)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
}

export function insertInvitation(
  database: Database,
  invitation: Insertable<Invitations>,
): Promise<Invitation> {
  return database
    .insertInto('invitations')
    .values(invitation)
    .returning(INVITATION_COLUMNS)
    .executeTakeFirstOrThrow();
}

export async function deleteInvitation(
  database: Database,
  applianceId: string,
  invitationId: string,
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('invitations')
    .where('applianceId', '=', applianceId)
    .where('id', '=', invitationId)
    .executeTakeFirst();
  return numDeletedRows > 0;
}

export async function deleteExpiredInvitations(
  database: Database,
  now: Date,
): Promise<void> {
  await database
    .deleteFrom('invitations')
    .where('expiresAt', '<=', now)
    .execute();
}
