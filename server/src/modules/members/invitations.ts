import { addHours } from 'date-fns';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { runTransaction } from '../../db/transaction.ts';
import { ApiError } from '../../errors.ts';
import { hashToken } from '../../utils/tokens.ts';
import { assertApplianceCapacity } from '../appliances/service.ts';
import { generateCode } from '../auth/codes.ts';
import { limitFailures, type Counter } from '../auth/rateLimits.ts';
import {
  publishApplianceChange,
  publishUserChange,
} from '../events/messages.ts';
import { markRemovalsRead } from '../notifications/readRepository.ts';
import {
  deleteInvitation,
  findOpenInvitation,
  insertInvitation,
  insertSharedMember,
  listMembers,
  listOpenInvitations,
  lockHousehold,
} from './repository.ts';
import type { CreatedInvitation, Member } from './schemas.ts';

/** Includes the owner. */
export const MAX_MEMBER_COUNT = 10;
export const MAX_OPEN_INVITATION_COUNT = 5;

/** Omits 0, O, 1, I and L, which people confuse. */
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
const CODE_LENGTH = 8;
const CODE_LIFETIME_HOURS = 48;

function assertMemberCapacity(members: Member[]): void {
  if (members.length >= MAX_MEMBER_COUNT) {
    throw new ApiError(
      'memberLimitReached',
      `An appliance has at most ${MAX_MEMBER_COUNT} members`,
    );
  }
}

export function createInvitation(
  { database, clock }: ServerContext,
  applianceId: string,
): Promise<CreatedInvitation> {
  const now = clock.now();
  return runTransaction(database, async transaction => {
    if (!(await lockHousehold(transaction, applianceId))) {
      throw new ApiError('notFound', 'Appliance not found');
    }
    assertMemberCapacity(await listMembers(transaction, applianceId));
    const openInvitations = await listOpenInvitations(
      transaction,
      applianceId,
      now,
    );
    if (openInvitations.length >= MAX_OPEN_INVITATION_COUNT) {
      throw new ApiError(
        'invitationLimitReached',
        `An appliance has at most ${MAX_OPEN_INVITATION_COUNT} open invitations`,
      );
    }

    const code = generateCode(CODE_ALPHABET, CODE_LENGTH);
    const invitation = await insertInvitation(transaction, {
      applianceId,
      codeHash: hashToken(code),
      codeSuffix: code.slice(-2),
      createdAt: now,
      expiresAt: addHours(now, CODE_LIFETIME_HOURS),
    });
    return { ...invitation, code: `${code.slice(0, 4)}-${code.slice(4)}` };
  });
}

export function revokeInvitation(
  database: Database,
  applianceId: string,
  invitationId: string,
): Promise<void> {
  return runTransaction(database, async transaction => {
    if (!(await deleteInvitation(transaction, applianceId, invitationId))) {
      throw new ApiError('notFound', `Invitation ${invitationId} not found`);
    }
    await publishApplianceChange(transaction, applianceId, 'members');
  });
}

/** Deletes the invitation and returns its appliance's id, with the household locked. */
async function consumeInvitation(
  transaction: Database,
  code: string,
  now: Date,
): Promise<string> {
  const invitation = await findOpenInvitation(
    transaction,
    hashToken(code),
    now,
  );
  const isConsumed =
    invitation &&
    (await lockHousehold(transaction, invitation.applianceId)) &&
    (await deleteInvitation(
      transaction,
      invitation.applianceId,
      invitation.id,
    ));
  if (!isConsumed) {
    throw new ApiError(
      'invalidInvitation',
      'The code is unknown, used, revoked or expired',
    );
  }
  return invitation.applianceId;
}

/** A refusal rolls back, so the code stays valid. */
async function joinHousehold(
  transaction: Database,
  userId: string,
  code: string,
  now: Date,
): Promise<string> {
  const applianceId = await consumeInvitation(transaction, code, now);
  const members = await listMembers(transaction, applianceId);
  if (members.some(member => member.userId === userId)) {
    throw new ApiError(
      'alreadyMember',
      'The user is already a member of the appliance',
    );
  }
  assertMemberCapacity(members);
  await assertApplianceCapacity(transaction, userId);

  await insertSharedMember(transaction, { applianceId, userId, joinedAt: now });
  await markRemovalsRead(transaction, { userId, applianceId }, now);
  await publishUserChange(transaction, userId, 'appliances');
  await publishUserChange(transaction, userId, 'notifications');
  await publishApplianceChange(transaction, applianceId, 'members');
  return applianceId;
}

/** Returns the id of the appliance that the user joined. */
export function acceptInvitation(
  context: ServerContext,
  userId: string,
  code: string,
  clientAddress: string,
): Promise<string> {
  const counters: Counter[] = [
    ['invitationCodeByUser', userId],
    ['invitationCodeByAddress', clientAddress],
  ];
  return limitFailures(context, counters, () =>
    runTransaction(context.database, transaction =>
      joinHousehold(transaction, userId, code, context.clock.now()),
    ),
  );
}
