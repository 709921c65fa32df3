import { searchTimeZones } from './timeZones';

const searchIds = (query: string, pinnedIds: string[] = []) =>
  searchTimeZones(query, pinnedIds).map(({ id }) => id);

it.each([
  ['India', 'Asia/Kolkata'],
  [' sao  PAULO', 'America/Sao_Paulo'],
  ['utc', 'UTC'],
])('the first result for %p is %s', (query, expectedId) => {
  expect(searchIds(query)[0]).toBe(expectedId);
});

it('finds a zone by its abbreviation', () => {
  expect(searchIds('PST united states')).toEqual(['America/Los_Angeles']);
});

it('ignores the region prefix of an id', () => {
  expect(searchIds('pacific')).not.toContain('Pacific/Auckland');
});

it('starts with the pinned zones, including an alias, for an empty query', () => {
  const pinnedIds = ['Asia/Tokyo', 'Asia/Calcutta'];

  expect(searchIds('', pinnedIds).slice(0, 2)).toEqual(pinnedIds);
});
