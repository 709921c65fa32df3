import { z } from 'zod';
import { createTextSchema, instantSchema } from '../../schemas.ts';

const MAX_PASSWORD_LENGTH = 128;

export const emailSchema = z
  .string()
  .overwrite(email => email.normalize('NFKC').trim().toLowerCase())
  .max(254, { abort: true })
  .check(z.email({ pattern: z.regexes.html5Email }));

export const newPasswordSchema = z.string().min(8).max(MAX_PASSWORD_LENGTH);

/** Has no minimum beyond one character, so that a short guess is a wrong password like any other. */
export const currentPasswordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);

export const displayNameSchema = createTextSchema(40);

export const userSchema = z
  .object({
    id: z.uuid(),
    accountId: z
      .uuid()
      .describe('Identifies the member account to the retailer'),
    email: z.string(),
    displayName: z.string(),
    createdAt: instantSchema,
  })
  .meta({ id: 'User' });

export const updateAccountSchema = z.object({ displayName: displayNameSchema });

export const changePasswordSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export const changeEmailSchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
});

export const deleteAccountSchema = z.object({
  password: currentPasswordSchema,
});

export type User = z.infer<typeof userSchema>;
