import { z } from 'zod';

import { createTextField } from './createTextField';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;
const MAX_NAME_LENGTH = 40;
export const RESET_CODE_LENGTH = 8;
const INVITATION_CODE_LENGTH = 8;
const INVITATION_LINK_PATTERN = /spinwell:\/\/join\/(\S+)/;

const EMAIL_FORMAT_MESSAGE = 'Enter an email address like you@example.com.';

export const emailField = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .min(1, 'Enter your email address.')
  .max(MAX_EMAIL_LENGTH, {
    error: 'That email address is too long.',
    abort: true,
  })
  .regex(z.regexes.html5Email, EMAIL_FORMAT_MESSAGE)
  // The HTML pattern accepts a domain without a dot, which is nearly always a typo.
  .regex(/@.+\./, EMAIL_FORMAT_MESSAGE);

export const displayNameField = createTextField(
  MAX_NAME_LENGTH,
  'Enter your name.',
);

const passwordField = z
  .string()
  .max(MAX_PASSWORD_LENGTH, `Use ${MAX_PASSWORD_LENGTH} characters or fewer.`);

export const currentPasswordField = passwordField.min(
  1,
  'Enter your password.',
);

export const newPasswordField = passwordField.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);

export const resetCodeField = z
  .string()
  .normalize('NFKC')
  .overwrite(code => code.replace(/[\s-]/g, ''))
  .regex(
    new RegExp(`^\\d{${RESET_CODE_LENGTH}}$`),
    `Enter the ${RESET_CODE_LENGTH} digits from the email.`,
  );

/** Also takes a whole pasted invitation, because chat apps copy a message as a unit. */
export const invitationCodeField = z
  .string()
  .normalize('NFKC')
  .overwrite(text => INVITATION_LINK_PATTERN.exec(text)?.[1] ?? text)
  .toUpperCase()
  .overwrite(code => code.replace(/[^A-Z0-9]/g, ''))
  .min(1, 'Enter the code from your invitation.')
  .length(
    INVITATION_CODE_LENGTH,
    `Enter the code’s ${INVITATION_CODE_LENGTH} letters and digits, such as ABCD-EFGH.`,
  );
