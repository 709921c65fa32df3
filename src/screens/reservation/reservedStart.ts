import { isAfter } from 'date-fns';
import type { ApplianceStatus } from '../../api/generated';
import { formatTimeWithPreposition } from '../../utils/formatTime';

export function hasReservedStartPassed(
  { reservedStartAt }: ApplianceStatus,
  now: Date,
): boolean {
  return reservedStartAt !== null && isAfter(now, reservedStartAt);
}

/** What becomes of a reservation while the app gets no reports about it. */
export function describeUnobservedStart(
  status: ApplianceStatus,
  now: Date,
): string {
  return status.reservedStartAt && hasReservedStartPassed(status, now)
    ? `If the washer had power, the wash started ${formatTimeWithPreposition(status.reservedStartAt, now)}.`
    : 'As long as the washer has power, the wash will still start as reserved.';
}
