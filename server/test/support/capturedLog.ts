import { createLogger } from '../../src/logger.ts';

/** The production logger at its most verbose level, writing to `lines`. */
export function createCapturedLog() {
  const lines = [];
  return {
    lines,
    logger: createLogger('debug', { write: line => lines.push(line) }),
  };
}
