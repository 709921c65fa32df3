import fc from 'fast-check';

const ODD_STRINGS = [
  '',
  ' ',
  '\u0000',
  'a\u0000b',
  '\ud800',
  '\r\n',
  '%',
  '\\',
  "'; drop table users; --",
  '__proto__',
  'constructor',
  '１２３',
  'x'.repeat(3_000),
  '1e999',
  '0000-01-01',
  '2027-02-30',
  '9999-12-31',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-23:59',
  '2027-02-30T25:61:00Z',
  '00000000-0000-0000-0000-000000000000',
  'FFFFFFFF-FFFF-4FFF-BFFF-FFFFFFFFFFFF',
];
const ODD_NUMBERS = [-1, 0, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308];

export const oddValues = fc.oneof(
  { weight: 6, arbitrary: fc.constantFrom(...ODD_STRINGS) },
  { weight: 2, arbitrary: fc.constantFrom(...ODD_NUMBERS) },
  fc.constantFrom(undefined, null, true, [], {}),
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
);

function listPaths(value) {
  if (value?.constructor !== Object) {
    return [];
  }
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map(path => [key, ...path]),
  ]);
}

function replaceAtPath(value, [key, ...rest], replacement) {
  return {
    ...value,
    [key]:
      rest.length > 0
        ? replaceAtPath(value[key], rest, replacement)
        : replacement,
  };
}

/** Copies of a valid `value` with one field, at any depth, replaced by an odd value. */
export function createMutations(value) {
  return fc
    .tuple(fc.constantFrom(...listPaths(value)), oddValues)
    .map(([path, replacement]) => replaceAtPath(value, path, replacement));
}
