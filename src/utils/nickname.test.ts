import { nicknameFormSchema } from './nickname';

const isValid = nickname => nicknameFormSchema.safeParse({ nickname }).success;

it.each(['a', 'e\u0301', '🧺', '👍🏽', '🇯🇵', '👨‍👩‍👧‍👦', '1️⃣'])(
  '%s counts as one character',
  character => {
    expect(isValid(character.repeat(20))).toBe(true);
    expect(isValid(character.repeat(21))).toBe(false);
  },
);

it('a nickname of only spaces is invalid', () => {
  expect(isValid(' \u3000 ')).toBe(false);
});
