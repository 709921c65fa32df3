import { useMemo, useSyncExternalStore } from 'react';

const TICK_MS = 10_000;

function subscribeToTicks(onTick: () => void) {
  const intervalId = setInterval(onTick, TICK_MS);
  return () => clearInterval(intervalId);
}

function getTickTime() {
  return Math.floor(Date.now() / TICK_MS) * TICK_MS;
}

/** The current time, rounded down to 10 seconds. Re-renders the component as it changes. */
export function useNow(): Date {
  const tickTime = useSyncExternalStore(subscribeToTicks, getTickTime);
  return useMemo(() => new Date(tickTime), [tickTime]);
}
