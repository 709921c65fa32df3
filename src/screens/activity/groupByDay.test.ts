import { groupByDay } from './groupByDay';

const groupInstants = (instants: string[]) =>
  groupByDay(instants, instant => instant);

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-07-14T12:00:00Z') }));
afterEach(() => jest.useRealTimers());

test('a section ends at midnight in the phone’s zone, not in UTC', () => {
  const sections = groupInstants([
    '2027-07-14T08:00:00Z',
    '2027-07-13T23:00:00Z',
    '2027-07-13T22:59:59Z',
  ]);

  expect(sections).toMatchObject([
    { title: 'Today', data: ['2027-07-14T08:00:00Z', '2027-07-13T23:00:00Z'] },
    { title: 'Yesterday', data: ['2027-07-13T22:59:59Z'] },
  ]);
});

test('an older day is titled with its weekday, and with its year when that differs', () => {
  const sections = groupInstants([
    '2027-07-09T08:00:00Z',
    '2026-07-09T08:00:00Z',
  ]);

  expect(sections.map(({ title }) => title)).toEqual([
    'Friday, Jul 9',
    'Thursday, Jul 9, 2026',
  ]);
});
