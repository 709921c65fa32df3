import { groupByDay } from './groupByDay';

const groupInstants = (instants: string[]) =>
  groupByDay(instants, instant => instant).map(({ data }) => data);

it('a section ends at midnight in the phone’s zone, not in UTC', () => {
  expect(
    groupInstants([
      '2027-07-14T08:00:00Z',
      '2027-07-13T23:00:00Z',
      '2027-07-13T22:59:59Z',
    ]),
  ).toEqual([
    ['2027-07-14T08:00:00Z', '2027-07-13T23:00:00Z'],
    ['2027-07-13T22:59:59Z'],
  ]);
});

it('the 25-hour day of a clock change is one section', () => {
  const instants = ['2027-10-31T23:59:59Z', '2027-10-30T23:00:00Z'];

  expect(groupInstants(instants)).toEqual([instants]);
});
