import { createLogger } from '../../../server/src/logger.ts';

let isMuted = false;

export const logger = createLogger('error', {
  write(line) {
    if (!isMuted) process.stderr.write(line);
  },
});

/** Requests that are in flight while the stack is torn down fail, which is not an error of the server. */
export function setErrorLogMuted(value: boolean): void {
  isMuted = value;
}
