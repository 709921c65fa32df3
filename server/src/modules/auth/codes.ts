import { randomInt } from 'node:crypto';
import { z } from 'zod';

export function generateCode(alphabet: string, length: number): string {
  return Array.from({ length }, () =>
    alphabet.charAt(randomInt(alphabet.length)),
  ).join('');
}

/** A code as a person types or pastes it. */
export const typedCodeSchema = z
  .string()
  .max(64, { abort: true })
  .overwrite(code =>
    code
      .normalize('NFKC')
      .toUpperCase()
      .replace(/[^A-Z0-9]/g, ''),
  )
  .describe(
    'Letter case, spaces, hyphens and full-width characters do not matter',
  );
