import { createHash, randomBytes } from 'node:crypto';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** SHA-256 suits random tokens only. Passwords are hashed with Argon2id. */
export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}
