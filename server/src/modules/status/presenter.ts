import type { Model } from '../catalog/schemas.ts';
import { getCommandAvailability } from '../commands/availability.ts';
import { SILENCE_TIMEOUT_MS } from '../device/protocol.ts';
import type { StoredStatus } from './record.ts';
import type { ApplianceStatus } from './schemas.ts';

/** The timeout also covers a connection whose server instance died without clearing it. */
export function isOnline(
  {
    connectionId,
    lastSeenAt,
  }: Pick<StoredStatus, 'connectionId' | 'lastSeenAt'>,
  now: Date,
): boolean {
  return (
    connectionId !== null &&
    lastSeenAt !== null &&
    now.getTime() - lastSeenAt.getTime() < SILENCE_TIMEOUT_MS
  );
}

function presentReservedBy(
  stored: StoredStatus,
): ApplianceStatus['reservedBy'] {
  const {
    snapshot,
    reservedByUserId: userId,
    reservedByName: displayName,
    reservedAt,
  } = stored;
  if (snapshot.state !== 'reserved' || !userId || !displayName || !reservedAt) {
    return null;
  }
  return { userId, displayName, reservedAt: reservedAt.toISOString() };
}

export function presentStatus(
  applianceId: string,
  stored: StoredStatus,
  model: Model,
  now: Date,
): ApplianceStatus {
  const { snapshot, version, lastSeenAt } = stored;
  const { predictedFinishAt } = snapshot;
  const online = isOnline(stored, now);
  const isPredictionAhead =
    predictedFinishAt !== null && Date.parse(predictedFinishAt) > now.getTime();
  // `Object.assign` is several times faster here than a spread followed by new keys.
  return Object.assign({}, snapshot, {
    applianceId,
    version,
    online,
    lastSeenAt: lastSeenAt?.toISOString() ?? null,
    predictedFinishAt: isPredictionAhead ? predictedFinishAt : null,
    reservedBy: presentReservedBy(stored),
    commandAvailability: getCommandAvailability(model, snapshot, online),
  });
}
