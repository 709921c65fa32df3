import {
  displayNameField,
  emailField,
  invitationCodeField,
  newPasswordField,
  resetCodeField,
} from './accountFields';

describe('emailField', () => {
  it.each([' Sam@Example.COM\n', 'ｓａｍ＠ｅｘａｍｐｌｅ．ｃｏｍ'])(
    'normalizes %p',
    email => {
      expect(emailField.parse(email)).toBe('sam@example.com');
    },
  );

  it.each(['sam', 'sam@example', 'sam @example.com'])(
    'rejects %p with an example',
    email => {
      expect(emailField.safeParse(email).error?.issues[0]?.message).toContain(
        'you@example.com',
      );
    },
  );
});

describe('newPasswordField', () => {
  it('preserves leading and trailing spaces', () => {
    expect(newPasswordField.parse(' secret ')).toBe(' secret ');
  });

  it.each([
    [7, false],
    [8, true],
    [128, true],
    [129, false],
  ])('validates a length of %d as %p', (length, expected) => {
    expect(newPasswordField.safeParse('x'.repeat(length)).success).toBe(
      expected,
    );
  });
});

describe('displayNameField', () => {
  it('rejects a name of whitespace only', () => {
    expect(displayNameField.safeParse('  ').success).toBe(false);
  });

  it('counts a joined emoji as one character', () => {
    expect(displayNameField.safeParse('👩‍👧'.repeat(40)).success).toBe(true);
  });
});

describe('resetCodeField', () => {
  it.each(['1234 5678', '1234-5678\n', '１２３４５６７８'])(
    'normalizes %p',
    code => {
      expect(resetCodeField.parse(code)).toBe('12345678');
    },
  );

  it('rejects an incomplete code', () => {
    expect(resetCodeField.safeParse('1234').success).toBe(false);
  });
});

describe('invitationCodeField', () => {
  it.each([' k7qm 3xpd\n', 'Ｋ７ＱＭ－３ＸＰＤ', 'spinwell://join/K7QM-3XPD'])(
    'normalizes %p',
    code => {
      expect(invitationCodeField.parse(code)).toBe('K7QM3XPD');
    },
  );

  it('rejects an incomplete code', () => {
    expect(invitationCodeField.safeParse('K7QM-3XP').success).toBe(false);
  });
});
