import type { Clock } from '../../../server/src/clock.ts';

export type TestClock = Clock & {
  setTime(time: Date, isFrozen: boolean): void;
};

/** Starts at the real time. After `setTime` it keeps ticking unless frozen. */
export function createTestClock(): TestClock {
  let offsetMs = 0;
  let frozenTime: Date | null = null;
  return {
    now: () => new Date(frozenTime ?? Date.now() + offsetMs),
    setTime(time, isFrozen) {
      offsetMs = time.getTime() - Date.now();
      frozenTime = isFrozen ? time : null;
    },
  };
}
