import { addMinutes } from 'date-fns';
import { sql } from 'kysely';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { ApiError } from '../../errors.ts';
import { hashToken } from '../../utils/tokens.ts';

export const RATE_LIMITS = {
  signUpByAddress: { maxAttemptCount: 100, windowMinutes: 60 },
  signInByAddress: { maxAttemptCount: 100, windowMinutes: 15 },
  // The tight limit includes the address, so that one stranger cannot lock an account out.
  signInByEmailAndAddress: { maxAttemptCount: 10, windowMinutes: 15 },
  signInByEmail: { maxAttemptCount: 100, windowMinutes: 60 },
  passwordCheckByUser: { maxAttemptCount: 10, windowMinutes: 15 },
  resetRequestByAddress: { maxAttemptCount: 30, windowMinutes: 60 },
  resetRequestByEmail: { maxAttemptCount: 5, windowMinutes: 60 },
  resetCodeByAddress: { maxAttemptCount: 50, windowMinutes: 15 },
  resetCodeByEmail: { maxAttemptCount: 5, windowMinutes: 15 },
  invitationCodeByAddress: { maxAttemptCount: 50, windowMinutes: 60 },
  invitationCodeByUser: { maxAttemptCount: 10, windowMinutes: 60 },
} as const;

type RateLimitName = keyof typeof RATE_LIMITS;

/** A limit and the subject that it counts, such as an email address. */
export type Counter = [name: RateLimitName, subject: string];

function hashCounter(counter: Counter): Buffer {
  return hashToken(JSON.stringify(counter));
}

/** Counts one attempt on each counter in order, and throws at the first that is exhausted. */
export async function countAttempt(
  { database, clock }: ServerContext,
  counters: Counter[],
): Promise<void> {
  const now = clock.now();
  const isExpired = sql`rate_limits.expires_at <= ${now}`;
  for (const counter of counters) {
    const [name] = counter;
    const { maxAttemptCount, windowMinutes } = RATE_LIMITS[name];
    const { attemptCount, expiresAt } = await database
      .insertInto('rateLimits')
      .values({
        keyHash: hashCounter(counter),
        attemptCount: 1,
        expiresAt: addMinutes(now, windowMinutes),
      })
      .onConflict(conflict =>
        conflict.column('keyHash').doUpdateSet({
          attemptCount: sql`case when ${isExpired} then 1 else rate_limits.attempt_count + 1 end`,
          expiresAt: sql`case when ${isExpired} then excluded.expires_at else rate_limits.expires_at end`,
        }),
      )
      .returning(['attemptCount', 'expiresAt'])
      .executeTakeFirstOrThrow();
    if (attemptCount > maxAttemptCount) {
      throw new ApiError(
        'rateLimited',
        `More than ${maxAttemptCount} attempts in ${windowMinutes} minutes; retry at ${expiresAt.toISOString()}`,
      );
    }
  }
}

/** Counts before `action` and refunds a success, so that concurrent guesses cannot pass the limit. */
export async function limitFailures<Result>(
  context: ServerContext,
  counters: Counter[],
  action: () => Promise<Result>,
): Promise<Result> {
  await countAttempt(context, counters);
  const result = await action();
  // One statement per row: concurrent multi-row updates could deadlock.
  for (const counter of counters) {
    await context.database
      .updateTable('rateLimits')
      .set({ attemptCount: sql`greatest(attempt_count - 1, 0)` })
      .where('keyHash', '=', hashCounter(counter))
      .execute();
  }
  return result;
}

export async function resetCounter(
  database: Database,
  counter: Counter,
): Promise<void> {
  await database
    .deleteFrom('rateLimits')
    .where('keyHash', '=', hashCounter(counter))
    .execute();
}

export async function deleteExpiredCounters(
  database: Database,
  now: Date,
): Promise<void> {
  await database
    .deleteFrom('rateLimits')
    .where('expiresAt', '<=', now)
    .execute();
}
