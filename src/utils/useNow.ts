import { addMinutes } from 'date-fns';
import { useMemo, useSyncExternalStore } from 'react';

const TICK_MS = 10_000;

function subscribeToTicks(onTick: () => void) {
  const intervalId = setInterval(onTick, TICK_MS);
  return () => clearInterval(intervalId);
}

function getTickTime() {
  return Math.floor(Date.now() / TICK_MS) * TICK_MS;
}

/** The phone's time plus `offsetMinutes`, rounded down to 10 seconds. Re-renders as it changes. */
export function useNow(offsetMinutes = 0): Date {
  const tickTime = useSyncExternalStore(subscribeToTicks, getTickTime);
  return useMemo(
    () => addMinutes(tickTime, offsetMinutes),
    [offsetMinutes, tickTime],
  );
}
