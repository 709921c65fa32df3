import { z } from 'zod';
import {
  currentPasswordSchema,
  displayNameSchema,
  emailSchema,
  newPasswordSchema,
  userSchema,
} from '../account/schemas.ts';
import { typedCodeSchema } from './codes.ts';

export const signUpSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  displayName: displayNameSchema,
});

export const signInSchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
});

export const requestPasswordResetSchema = z.object({ email: emailSchema });

export const confirmPasswordResetSchema = z.object({
  email: emailSchema,
  code: typedCodeSchema,
  password: newPasswordSchema,
});

export const authenticationSchema = z
  .object({
    token: z
      .string()
      .describe('Bearer token; expires after 90 days without use'),
    user: userSchema,
  })
  .meta({ id: 'Authentication' });

export type SignUpRequest = z.infer<typeof signUpSchema>;
export type SignInRequest = z.infer<typeof signInSchema>;
export type PasswordResetConfirmation = z.infer<
  typeof confirmPasswordResetSchema
>;
export type Authentication = z.infer<typeof authenticationSchema>;
