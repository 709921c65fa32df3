import { addDaysToDate, countDaysUntil, getLocalDate } from './careDates';

it.each([
  ['Asia/Tokyo', '2027-01-11T14:59:59Z', '2027-01-11'],
  ['Asia/Tokyo', '2027-01-11T15:00:00Z', '2027-01-12'],
  ['America/Los_Angeles', '2027-01-12T07:59:59Z', '2027-01-11'],
  ['America/Los_Angeles', '2027-01-12T08:00:00Z', '2027-01-12'],
])('the date in %s at %s is %s', (timeZone, instant, expectedDate) => {
  expect(getLocalDate(new Date(instant), timeZone)).toBe(expectedDate);
});

it('a time zone that the system lacks gives the date of the phone', () => {
  expect(getLocalDate(new Date('2027-01-11T23:00:00Z'), 'Asia/Unknown')).toBe(
    '2027-01-11',
  );
});

it.each([
  ['2027-03-25', '2027-04-01'],
  ['2027-10-28', '2027-11-04'],
])(
  '%s and %s are 7 days apart across a clock change of the phone',
  (start, end) => {
    expect(addDaysToDate(start, 7)).toBe(end);
    expect(countDaysUntil(end, start)).toBe(7);
  },
);
