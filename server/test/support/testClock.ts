import { add } from 'date-fns';

/** A clock that moves only when the test moves it. */
export function createTestClock(initialTime = '2027-01-11T10:00:00.000Z') {
  let currentTime = new Date(initialTime);
  return {
    now: () => new Date(currentTime),
    set(time) {
      currentTime = new Date(time);
    },
    /** `duration` is a date-fns duration, such as `{ minutes: 30 }`. */
    advance(duration) {
      currentTime = add(currentTime, duration);
    },
  };
}
