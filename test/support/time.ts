import { add, type Duration } from 'date-fns';

import { getStack } from './stack/getStack';

const RealDate = Date;

// Not `afterEach`: the clock must not go back while the previous test's app is unmounting.
beforeEach(() => {
  globalThis.Date = RealDate;
});

// Jest's fake Date stands still, or drifts from the server's clock when it advances by itself.
function setAppTime(time: Date) {
  const offsetMs = time.getTime() - RealDate.now();
  const now = () => RealDate.now() + offsetMs;
  globalThis.Date = new Proxy(RealDate, {
    construct: (target, args, newTarget) =>
      Reflect.construct(target, args.length > 0 ? args : [now()], newTarget),
    get: (target, key) => (key === 'now' ? now : Reflect.get(target, key)),
  });
}

/** Sets the ticking clock of the app, the server and the simulator. While the app runs, move it forward only. */
export async function setTime(time: Date | string): Promise<void> {
  const stack = await getStack();
  await stack.setTime(new Date(time));
  setAppTime(new Date(time));
}

export function advanceTime(duration: Duration): Promise<void> {
  return setTime(add(new Date(), duration));
}
