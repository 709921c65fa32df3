import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

/** One line of required text, measured in graphemes as on the server, so that an emoji counts once. */
export function createTextField(maxLength: number, emptyMessage: string) {
  return z
    .string()
    .overwrite(text => text.replace(/\s+/g, ' ').trim())
    .min(1, emptyMessage)
    .refine(
      text => countGraphemes(text) <= maxLength,
      `Use ${maxLength} characters or fewer.`,
    );
}
