import { matchesSearch, normalizeSearchText } from './normalizeText';

describe('normalizeSearchText', () => {
  it.each([
    ['case', 'WOOL', 'wool'],
    ['accents', 'São Tomé', 'sao tome'],
    ['apostrophes', "Don’t, don't", 'dont, dont'],
    ['full-width characters', 'ＳＷ－９００', 'sw-900'],
    ['whitespace', '  bed\u3000\tlinen\r\n', 'bed linen'],
  ])('folds %s', (_feature, text, expected) => {
    expect(normalizeSearchText(text)).toBe(expected);
  });
});

describe('matchesSearch', () => {
  it('matches the query words in any order', () => {
    expect(matchesSearch('Auto wash and dry', 'DRY auto')).toBe(true);
  });

  it('requires every query word', () => {
    expect(matchesSearch('Auto wash and dry', 'auto wool')).toBe(false);
  });

  it('matches a blank query', () => {
    expect(matchesSearch('Towels', ' ')).toBe(true);
  });
});
