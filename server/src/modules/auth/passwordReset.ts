import { addMinutes } from 'date-fns';
import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../db/transaction.ts';
import { ApiError } from '../../errors.ts';
import type { MailMessage } from '../../gateways/mailer.ts';
import type { Queue } from '../../jobs/jobQueue.ts';
import { hashToken } from '../../utils/tokens.ts';
import { lockUserByEmail } from '../account/repository.ts';
import { generateCode } from './codes.ts';
import { hashPassword } from './passwords.ts';
import {
  countAttempt,
  limitFailures,
  resetCounter,
  type Counter,
} from './rateLimits.ts';
import { consumePasswordReset, savePasswordReset } from './repository.ts';
import type { Authentication, PasswordResetConfirmation } from './schemas.ts';
import { replacePassword, startSession } from './service.ts';

const CODE_ALPHABET = '0123456789';
const CODE_LENGTH = 8;
const CODE_LIFETIME_MINUTES = 15;

export const PASSWORD_RESET_QUEUE: Queue = {
  name: 'sendPasswordReset',
  retryLimit: 3,
  retryDelaySeconds: 10,
};

export interface PasswordResetJob {
  email: string;
}

/** Never reads the account, so neither the reply nor its timing shows whether one exists. */
export async function requestPasswordReset(
  context: ServerContext,
  email: string,
  clientAddress: string,
): Promise<void> {
  const { database, gateways, jobQueue } = context;
  if (!gateways.mailer.isAvailable) {
    throw new ApiError(
      'mailUnavailable',
      'SMTP_URL and MAIL_FROM are not configured',
    );
  }
  await countAttempt(context, [
    ['resetRequestByAddress', clientAddress],
    ['resetRequestByEmail', email],
  ]);
  await resetCounter(database, ['resetCodeByEmail', email]);
  await jobQueue.enqueue(database, PASSWORD_RESET_QUEUE, {
    email,
  } satisfies PasswordResetJob);
}

/** Contains no user-supplied text: anyone can create an account with another person's address. */
function createResetMessage(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: 'Your Spinwell password reset code',
    text: [
      'Enter this code in the Spinwell app to choose a new password:',
      code,
      `It works once, for ${CODE_LIFETIME_MINUTES} minutes.`,
      "If you didn't ask for it, you can ignore this email. Your password stays the same.",
    ].join('\n\n'),
  };
}

/** The code is created here, so that the job's data never holds it. */
export async function sendPasswordReset(
  { database, clock, gateways }: ServerContext,
  { email }: PasswordResetJob,
): Promise<void> {
  const code = generateCode(CODE_ALPHABET, CODE_LENGTH);
  const hasAccount = await runTransaction(database, async transaction => {
    // Without the lock, a code for the previous address could outlive an email change.
    const user = await lockUserByEmail(transaction, email);
    if (!user) {
      return false;
    }
    await savePasswordReset(transaction, {
      userId: user.id,
      codeHash: hashToken(code),
      expiresAt: addMinutes(clock.now(), CODE_LIFETIME_MINUTES),
    });
    return true;
  });
  if (hasAccount) {
    await gateways.mailer.sendMail(createResetMessage(email, code));
  }
}

export function confirmPasswordReset(
  context: ServerContext,
  { email, code, password }: PasswordResetConfirmation,
  clientAddress: string,
): Promise<Authentication> {
  const counters: Counter[] = [
    ['resetCodeByAddress', clientAddress],
    ['resetCodeByEmail', email],
  ];
  return limitFailures(context, counters, async () => {
    const passwordHash = await hashPassword(password);
    const now = context.clock.now();
    return runTransaction(context.database, async transaction => {
      const user = await consumePasswordReset(
        transaction,
        email,
        hashToken(code),
        now,
      );
      if (!user) {
        throw new ApiError(
          'invalidResetCode',
          'The code is wrong, used or expired',
        );
      }
      await replacePassword(transaction, user.id, passwordHash, null);
      return startSession(transaction, user, now);
    });
  });
}
