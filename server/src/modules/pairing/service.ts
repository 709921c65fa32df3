import { addMinutes } from 'date-fns';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import type { PairingStatus } from '../../db/schema.generated.ts';
import { runTransaction } from '../../db/transaction.ts';
import { ApiError } from '../../errors.ts';
import { generateToken, hashToken } from '../../utils/tokens.ts';
import { findApplianceBySerialNumber } from '../appliances/repository.ts';
import { unregisterAppliance } from '../appliances/service.ts';
import type { HelloMessage, PairingResult } from '../device/protocol.ts';
import { listMembers } from '../members/repository.ts';
import { notifyFactoryReset } from '../notifications/removals.ts';
import {
  expireDevicePairings,
  findPairing,
  insertPairing,
  lockPairing,
  updatePairing,
} from './repository.ts';
import type { Pairing } from './schemas.ts';

const TOKEN_LIFETIME_MINUTES = 10;
/** The time that the user has to choose a nickname after the device connected. */
const REGISTRATION_TIMEOUT_MINUTES = 30;

export async function createPairing(
  { database, clock }: ServerContext,
  userId: string,
) {
  const token = generateToken();
  const expiresAt = addMinutes(clock.now(), TOKEN_LIFETIME_MINUTES);
  const pairing = await insertPairing(database, {
    userId,
    tokenHash: hashToken(token),
    expiresAt,
  });
  return { ...pairing, token };
}

export async function getPairing(
  { database, clock }: ServerContext,
  userId: string,
  id: string,
): Promise<Pairing> {
  const pairing = await findPairing(database, { id, userId });
  if (!pairing) {
    throw new ApiError('notFound', `Pairing ${id} not found`);
  }
  return pairing.expiresAt <= clock.now()
    ? { ...pairing, status: 'expired' }
    : pairing;
}

async function applyFactoryReset(
  context: ServerContext,
  transaction: Database,
  serialNumber: string,
): Promise<void> {
  await expireDevicePairings(transaction, serialNumber, context.clock.now());
  const appliance = await findApplianceBySerialNumber(
    transaction,
    serialNumber,
  );
  if (appliance) {
    await unregisterAppliance(
      context,
      transaction,
      appliance.id,
      'factoryReset',
    );
    await notifyFactoryReset(context, transaction, appliance);
  }
}

async function classifyPairing(
  transaction: Database,
  serialNumber: string,
  userId: string,
): Promise<{ status: PairingStatus; applianceId?: string }> {
  const appliance = await findApplianceBySerialNumber(
    transaction,
    serialNumber,
  );
  if (!appliance) {
    return { status: 'connected' };
  }
  const members = await listMembers(transaction, appliance.id);
  return members.some(member => member.userId === userId)
    ? { status: 'reconnected', applianceId: appliance.id }
    : { status: 'otherHousehold' };
}

function getPairingResult(status: PairingStatus): PairingResult {
  return status === 'otherHousehold' ? 'otherHousehold' : 'accepted';
}

/** Applies a hello's factory reset and pairing token. Returns null if it has no token. */
export async function applyHello(
  context: ServerContext,
  serialNumber: string,
  { pairingToken, factoryReset }: HelloMessage,
): Promise<PairingResult | null> {
  if (!pairingToken && !factoryReset) {
    return null;
  }
  const now = context.clock.now();
  return runTransaction(context.database, async transaction => {
    const pairing = pairingToken
      ? await lockPairing(transaction, { tokenHash: hashToken(pairingToken) })
      : undefined;
    // A hello repeated after a lost welcome must not reset the registration that it led to.
    if (pairing?.serialNumber === serialNumber) {
      return getPairingResult(pairing.status);
    }
    if (factoryReset) {
      await applyFactoryReset(context, transaction, serialNumber);
    }
    if (pairing?.status !== 'waiting' || pairing.expiresAt <= now) {
      return pairingToken ? 'invalidToken' : null;
    }
    await expireDevicePairings(transaction, serialNumber, now);
    const outcome = await classifyPairing(
      transaction,
      serialNumber,
      pairing.userId,
    );
    const expiresAt = addMinutes(now, REGISTRATION_TIMEOUT_MINUTES);
    await updatePairing(transaction, pairing.id, {
      ...outcome,
      serialNumber,
      expiresAt,
    });
    return getPairingResult(outcome.status);
  });
}
