import type { ServerContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { runTransaction } from '../../db/transaction.ts';
import { ApiError } from '../../errors.ts';
import { lockUser } from '../account/repository.ts';
import {
  createCareReminders,
  rescheduleCareNotifications,
} from '../care/service.ts';
import {
  publishApplianceChange,
  publishOnCommit,
  publishUserChange,
} from '../events/messages.ts';
import { deleteSharedMembers, listMemberships } from '../members/repository.ts';
import { notifyAccessLost } from '../notifications/removals.ts';
import { lockPairing, updatePairing } from '../pairing/repository.ts';
import { isOnline } from '../status/presenter.ts';
import { insertInitialStatus } from '../status/repository.ts';
import {
  deleteApplianceRow,
  lockApplianceForDeletion,
  insertAppliance,
  listApplianceRows,
  updateApplianceRow,
} from './repository.ts';
import type { Appliance, ApplianceChanges, Registration } from './schemas.ts';

export const MAX_APPLIANCES_PER_USER = 10;

export async function listAppliances(
  { database, catalog, clock }: ServerContext,
  userId: string,
): Promise<Appliance[]> {
  const rows = await listApplianceRows(database, userId);
  return rows.map(row => {
    const model = catalog.getModel(row.modelCode);
    return {
      ...row,
      model,
      family: model.family,
      online: isOnline(row, clock.now()),
    };
  });
}

export async function getAppliance(
  context: ServerContext,
  userId: string,
  applianceId: string,
): Promise<Appliance> {
  const appliances = await listAppliances(context, userId);
  const appliance = appliances.find(({ id }) => id === applianceId);
  if (!appliance) {
    throw new ApiError('notFound', 'Appliance not found');
  }
  return appliance;
}

/** Locks the user, so that concurrent transactions cannot pass the limit together. */
export async function assertApplianceCapacity(
  transaction: Database,
  userId: string,
): Promise<void> {
  await lockUser(transaction, userId);
  const memberships = await listMemberships(transaction, userId);
  if (memberships.length >= MAX_APPLIANCES_PER_USER) {
    throw new ApiError(
      'applianceLimitReached',
      `A user can be a member of at most ${MAX_APPLIANCES_PER_USER} appliances`,
    );
  }
}

/** Returns the appliance's id. A repeat with the same pairing returns the same id. */
export function registerAppliance(
  { database, catalog, clock }: ServerContext,
  userId: string,
  { pairingId, nickname, timeZone }: Registration,
): Promise<string> {
  return runTransaction(database, async transaction => {
    const pairing = await lockPairing(transaction, { id: pairingId, userId });
    // Read after the lock: a hello that held it may have just expired this pairing.
    const now = clock.now();
    if (!pairing) {
      throw new ApiError('notFound', `Pairing ${pairingId} not found`);
    }
    const {
      applianceId: existingId,
      status,
      serialNumber,
      modelCode,
      expiresAt,
    } = pairing;
    if (existingId) {
      return existingId;
    }
    if (!serialNumber || !modelCode || expiresAt <= now) {
      throw new ApiError(
        'pairingNotConnected',
        `Pairing ${pairingId} has no connected device or has expired`,
      );
    }
    await assertApplianceCapacity(transaction, userId);
    const values = {
      serialNumber,
      modelCode,
      ownerUserId: userId,
      nickname,
      timeZone,
      registeredAt: now,
    };
    const applianceId =
      status === 'connected' && (await insertAppliance(transaction, values));
    if (!applianceId) {
      throw new ApiError(
        'otherHousehold',
        'The device is registered to another household',
      );
    }
    await insertInitialStatus(transaction, applianceId);
    if (catalog.getModel(modelCode).features.includes('careNotice')) {
      await createCareReminders(transaction, { applianceId, timeZone, now });
    }
    await updatePairing(transaction, pairingId, { applianceId });
    await publishOnCommit(transaction, {
      type: 'registrationChanged',
      serialNumber,
    });
    await publishUserChange(transaction, userId, 'appliances');
    return applianceId;
  });
}

export function updateAppliance(
  database: Database,
  applianceId: string,
  changes: ApplianceChanges,
): Promise<void> {
  return runTransaction(database, async transaction => {
    await updateApplianceRow(transaction, applianceId, changes);
    if (changes.timeZone) {
      await rescheduleCareNotifications(transaction, {
        applianceId,
        timeZone: changes.timeZone,
      });
    }
    await publishApplianceChange(transaction, applianceId, 'appliances');
  });
}

export async function unregisterAppliance(
  context: ServerContext,
  transaction: Database,
  applianceId: string,
  cause: 'unregistered' | 'factoryReset',
): Promise<void> {
  await lockApplianceForDeletion(transaction, applianceId);
  // Not left to the cascade: the recipients must be exact when a user joins or leaves concurrently.
  const sharedUserIds = await deleteSharedMembers(transaction, applianceId);
  const deleted = await deleteApplianceRow(transaction, applianceId);
  if (!deleted) {
    return;
  }
  await publishOnCommit(transaction, {
    type: 'registrationChanged',
    serialNumber: deleted.serialNumber,
  });
  await notifyAccessLost(context, transaction, deleted, {
    recipientIds: sharedUserIds,
    cause,
  });
  for (const userId of [deleted.ownerUserId, ...sharedUserIds]) {
    await publishUserChange(transaction, userId, 'appliances');
    await publishUserChange(transaction, userId, 'notifications');
  }
}
