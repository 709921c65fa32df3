import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import type { ServerContext } from '../../context.ts';
import type { MemberRole } from '../../db/schema.generated.ts';
import { ApiError } from '../../errors.ts';
import type { Feature, Model } from '../catalog/schemas.ts';
import { presentStatus } from '../status/presenter.ts';
import type { ApplianceStatus } from '../status/schemas.ts';
import { touchSession } from './repository.ts';

export const SESSION_IDLE_TIMEOUT_MS = 90 * millisecondsInDay;
/** `last_used_at` is written at most this often, so that reads stay reads. */
const SESSION_TOUCH_INTERVAL_MS = millisecondsInHour;

export interface Session {
  id: string;
  userId: string;
  tokenHash: Buffer;
}

/** An appliance as one of its members sees it. */
export interface MemberAppliance {
  id: string;
  role: MemberRole;
  serialNumber: string;
  timeZone: string;
  model: Model;
  status: ApplianceStatus;
}

export interface Grant {
  session: Session;
  /** Null when the user is not a member of the requested appliance. */
  appliance: MemberAppliance | null;
}

interface ApplianceRequirement {
  access: 'member' | 'owner';
  feature?: Feature;
}

/** Returns null for an unknown or expired token. Nothing is cached. */
export async function findGrant(
  { accessLoader, database, clock, catalog }: ServerContext,
  tokenHash: Buffer,
  applianceId: string | null,
): Promise<Grant | null> {
  const row = await accessLoader.load({ tokenHash, applianceId });
  if (!row) {
    return null;
  }
  const now = clock.now();
  const idleMs = now.getTime() - row.lastUsedAt.getTime();
  if (idleMs >= SESSION_IDLE_TIMEOUT_MS) {
    return null;
  }
  if (idleMs >= SESSION_TOUCH_INTERVAL_MS) {
    await touchSession(database, row.sessionId, now);
  }
  const session = { id: row.sessionId, userId: row.userId, tokenHash };
  if (row.applianceId === null) {
    return { session, appliance: null };
  }
  const { applianceId: id, role, serialNumber, timeZone } = row;
  const model = catalog.getModel(row.modelCode);
  const status = presentStatus(id, row, model, now);
  return {
    session,
    appliance: { id, role, serialNumber, timeZone, model, status },
  };
}

/** A non-member gets `notFound`, so that the reply does not reveal that the appliance exists. */
export function requireAppliance(
  appliance: MemberAppliance | null | undefined,
  { access, feature }: ApplianceRequirement,
): MemberAppliance {
  if (!appliance) {
    throw new ApiError('notFound', 'Appliance not found');
  }
  if (access === 'owner' && appliance.role !== 'owner') {
    throw new ApiError(
      'ownerOnly',
      `Role "${appliance.role}" may not perform this operation`,
    );
  }
  if (feature && !appliance.model.features.includes(feature)) {
    throw new ApiError(
      'unsupportedFeature',
      `Model ${appliance.model.modelCode} lacks feature "${feature}"`,
    );
  }
  return appliance;
}
