import type { Database } from '../../db/database.ts';
import { runTransaction } from '../../db/transaction.ts';
import { ApiError } from '../../errors.ts';
import { requireAppliance, type MemberAppliance } from '../access/service.ts';
import {
  publishApplianceChange,
  publishUserChange,
} from '../events/messages.ts';
import { deleteSharedMember } from './repository.ts';

/** A shared user may remove only themselves, and the owner anyone else. */
export async function removeMember(
  database: Database,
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

  await runTransaction(database, async transaction => {
    if (!(await deleteSharedMember(transaction, appliance.id, userId))) {
      throw new ApiError('notFound', `User ${userId} is not a member`);
    }
    await publishUserChange(transaction, userId, 'appliances');
    await publishUserChange(transaction, userId, 'notifications');
    await publishApplianceChange(transaction, appliance.id, 'members');
  });
}
