import { CARE_SYMBOLS, searchCareSymbols } from './careSymbols';

function searchSymbolIds(query: string) {
  return searchCareSymbols(query).flatMap(group =>
    group.symbols.map(symbol => symbol.id),
  );
}

it('has 43 symbols with distinct ids, meanings and drawings', () => {
  const countDistinct = (values: string[]) => new Set(values).size;

  expect(countDistinct(CARE_SYMBOLS.map(({ id }) => id))).toBe(43);
  expect(countDistinct(CARE_SYMBOLS.map(({ meaning }) => meaning))).toBe(43);
  expect(
    countDistinct(
      CARE_SYMBOLS.map(
        ({ category, marks }) => category + JSON.stringify(marks),
      ),
    ),
  ).toBe(43);
});

it('returns every symbol for a blank query', () => {
  expect(searchSymbolIds('  ')).toHaveLength(43);
});

it.each([
  ['  MACHINE  40 ', ['140', '141', '142']],
  ['９５', ['190']],
  ['triangle', ['220', '210', '200']],
  ["don't iron", ['500']],
  ['don’t tumble', ['300']],
  ['don’t bleach', ['200']],
  ['95c', ['190']],
  ['95 degrees', ['190']],
  ['crossed tub', ['100']],
  ['handwash', ['110', '111']],
])('finds symbols for the query "%s"', (query, expectedIds) => {
  expect(searchSymbolIds(query)).toEqual(expectedIds);
});

it('returns no group when nothing matches', () => {
  expect(searchCareSymbols('microwave')).toEqual([]);
});
