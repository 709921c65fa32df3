import { z } from 'zod';

const MAX_NICKNAME_LENGTH = 20;

// Hermes has no Intl.Segmenter. This matches a flag, or a character with its marks, skin tone,
// tags and joined emoji, as the server counts them.
const GRAPHEME_PATTERN =
  /\p{Regional_Indicator}{2}|.(?:\p{Mark}|\p{Emoji_Modifier}|[\u{E0020}-\u{E007F}]|\u200D.)*/gu;

const countGraphemes = (text: string) =>
  text.match(GRAPHEME_PATTERN)?.length ?? 0;

export const NICKNAME_HINT = `Up to ${MAX_NICKNAME_LENGTH} characters`;

export const nicknameFormSchema = z.object({
  nickname: z
    .string()
    .normalize('NFC')
    .trim()
    .min(1, 'Enter a nickname.')
    .refine(
      nickname => countGraphemes(nickname) <= MAX_NICKNAME_LENGTH,
      `Use ${MAX_NICKNAME_LENGTH} characters or fewer.`,
    ),
});
