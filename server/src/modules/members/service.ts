import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../db/transaction.ts';
import { ApiError } from '../../errors.ts';
import { requireAppliance, type MemberAppliance } from '../access/service.ts';
import { getAppliance } from '../appliances/service.ts';
import {
  publishApplianceChange,
  publishUserChange,
} from '../events/messages.ts';
import { notifyAccessLost } from '../notifications/removals.ts';
import { deleteSharedMember } from './repository.ts';

/** A shared user may remove only themselves, and the owner anyone else. */
export async function removeMember(
  context: ServerContext,
  appliance: MemberAppliance,
  { requesterId, userId }: { requesterId: string; userId: string },
): Promise<void> {
  if (userId !== requesterId) {
    requireAppliance(appliance, { access: 'owner' });
  } else if (appliance.role === 'owner') {
    throw new ApiError(
      'ownerCannotLeave',
      'The owner can only unregister the appliance',
    );
  }

  const formerAppliance = await getAppliance(
    context,
    requesterId,
    appliance.id,
  );
  await runTransaction(context.database, async transaction => {
    if (!(await deleteSharedMember(transaction, appliance.id, userId))) {
      throw new ApiError('notFound', `User ${userId} is not a member`);
    }
    if (userId !== requesterId) {
      await notifyAccessLost(context, transaction, formerAppliance, {
        recipientIds: [userId],
        cause: 'removed',
      });
    }
    await publishUserChange(transaction, userId, 'appliances');
    await publishUserChange(transaction, userId, 'notifications');
    await publishApplianceChange(transaction, appliance.id, 'members');
  });
}
