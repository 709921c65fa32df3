import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;
const MAX_NAME_LENGTH = 40;
export const RESET_CODE_LENGTH = 8;

function countCodePoints(text: string) {
  return Array.from(text).length;
}

export const emailField = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .min(1, 'Enter your email address')
  .max(MAX_EMAIL_LENGTH, 'That email address is too long')
  .pipe(z.email('Enter an email address like you@example.com'));

export const displayNameField = z
  .string()
  .trim()
  .min(1, 'Enter your name')
  .refine(
    name => countCodePoints(name) <= MAX_NAME_LENGTH,
    `Use ${MAX_NAME_LENGTH} characters or fewer`,
  );

const passwordField = z
  .string()
  .refine(
    password => countCodePoints(password) <= MAX_PASSWORD_LENGTH,
    `Use ${MAX_PASSWORD_LENGTH} characters or fewer`,
  );

export const currentPasswordField = passwordField.min(1, 'Enter your password');

export const newPasswordField = passwordField.refine(
  password => countCodePoints(password) >= MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters`,
);

export const resetCodeField = z
  .string()
  .normalize('NFKC')
  .overwrite(code => code.replace(/[\s-]/g, ''))
  .regex(
    new RegExp(`^\\d{${RESET_CODE_LENGTH}}$`),
    `Enter the ${RESET_CODE_LENGTH} digits from the email`,
  );
