import { differenceInMinutes } from 'date-fns';
import type { ApplianceStatus } from '../../api/generated';

// Twice the slowest polling interval.
const MAX_CURRENT_AGE_MINUTES = 2;

/** Why the shown status may be outdated, and when it was last known to be true. */
export type Staleness = {
  cause: 'noConnection' | 'applianceOffline' | 'updating';
  asOf: Date | null;
};

type Inputs = {
  status: ApplianceStatus;
  /** When the server last confirmed `status`. */
  confirmedAt: Date;
  isConnected: boolean;
  isRefetchUnresolved: boolean;
  now: Date;
};

export function getStaleness({
  status,
  confirmedAt,
  isConnected,
  isRefetchUnresolved,
  now,
}: Inputs): Staleness | null {
  const lastSeenAt = status.lastSeenAt ? new Date(status.lastSeenAt) : null;
  const asOf = status.online ? confirmedAt : lastSeenAt;
  if (!isConnected) return { cause: 'noConnection', asOf };
  if (
    isRefetchUnresolved &&
    differenceInMinutes(now, confirmedAt) >= MAX_CURRENT_AGE_MINUTES
  ) {
    return { cause: 'updating', asOf };
  }
  return status.online ? null : { cause: 'applianceOffline', asOf };
}
