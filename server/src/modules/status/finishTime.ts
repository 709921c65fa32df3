import { millisecondsInMinute } from 'date-fns/constants';

const MAX_IGNORED_SHIFT_MS = 90_000;

/**
 * Returns `takenAt` plus `remainingMinutes`, or `previousFinishAt` while that is still ahead
 * and within 90 s of it. Whole-minute countdowns would otherwise move the time on each report.
 */
export function stabilizeFinishTime(
  previousFinishAt: string | null,
  takenAt: Date,
  remainingMinutes: number | null,
): string | null {
  if (remainingMinutes === null) {
    return null;
  }
  const finishMs = takenAt.getTime() + remainingMinutes * millisecondsInMinute;
  if (previousFinishAt !== null) {
    const previousMs = Date.parse(previousFinishAt);
    if (
      previousMs > takenAt.getTime() &&
      Math.abs(finishMs - previousMs) <= MAX_IGNORED_SHIFT_MS
    ) {
      return previousFinishAt;
    }
  }
  return new Date(finishMs).toISOString();
}
