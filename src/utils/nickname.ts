import { z } from 'zod';

import { createTextField } from './createTextField';

const MAX_NICKNAME_LENGTH = 20;

export const NICKNAME_HINT = `Up to ${MAX_NICKNAME_LENGTH} characters.`;

export const nicknameFormSchema = z.object({
  nickname: createTextField(MAX_NICKNAME_LENGTH, 'Enter a nickname.'),
});
