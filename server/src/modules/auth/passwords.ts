import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in how they compose accented characters.
const NORMALIZATION_FORM = 'NFKC';

/** The library's defaults are Argon2id with 19 MiB, 2 passes and 1 lane. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize(NORMALIZATION_FORM));
}

const unmatchableHash = hashPassword(randomUUID());

/** Takes as long without a `passwordHash`, so timing does not show whether an account exists. */
export async function verifyPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  return verify(
    passwordHash ?? (await unmatchableHash),
    password.normalize(NORMALIZATION_FORM),
  );
}
