import pLimit, { type LimitFunction } from 'p-limit';
import type { Pool } from 'pg';

export type TaskLimiter = <Result>(
  task: () => Promise<Result>,
) => Promise<Result>;

/**
 * Queues tasks outside the pool and runs them on `share` of its connections. A burst of
 * thousands would otherwise fill the pool's own queue, where API requests time out.
 */
export function createPoolLimiter(pool: Pool, share: number): LimitFunction {
  return pLimit(Math.ceil(pool.options.max * share));
}
