import { getCalendars } from 'expo-localization';
import {
  formatDay,
  formatTime,
  formatTimestamp,
  getPhoneZoneLabel,
} from './formatTime';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

const NOW = new Date('2027-01-11T10:00');

function setCalendar(overrides = {}) {
  jest.mocked(getCalendars).mockReturnValue([
    {
      calendar: null,
      firstWeekday: null,
      timeZone: 'Europe/London',
      uses24hourClock: true,
      ...overrides,
    },
  ]);
}

beforeEach(() => setCalendar());

it.each([
  [true, '18:05'],
  [false, '6:05 PM'],
])(
  'formats a time with uses24hourClock %s as %s',
  (uses24hourClock, expected) => {
    setCalendar({ uses24hourClock });

    expect(formatTime('2027-01-11T18:05')).toBe(expected);
  },
);

it.each([
  ['2027-01-11T23:59', 'today'],
  ['2027-01-12T00:00', 'tomorrow'],
  ['2027-01-10T23:59', 'yesterday'],
  ['2027-01-04T10:00', 'Jan 4'],
  ['2026-12-31T10:00', 'Dec 31, 2026'],
])('names the day of %s as %s', (instant, expected) => {
  expect(formatDay(instant, NOW)).toBe(expected);
});

it.each([
  ['2027-01-11T08:42', '08:42'],
  ['2027-01-04T08:42', 'Jan 4 at 08:42'],
])('stamps %s as %s', (instant, expected) => {
  expect(formatTimestamp(instant, NOW)).toBe(expected);
});

it('names the zone of the phone when the appliance is in another', () => {
  setCalendar({ timeZone: 'America/New_York' });

  expect(getPhoneZoneLabel('Europe/London')).toBe('New York time');
});

it('names no zone when the phone and the appliance share one', () => {
  expect(getPhoneZoneLabel('Europe/London')).toBeNull();
});

it('names no zone when two zones show the same time', () => {
  setCalendar({ timeZone: 'Europe/Paris' });

  expect(getPhoneZoneLabel('Europe/Berlin')).toBeNull();
});

it('names the zone of the phone when the system does not know the other', () => {
  expect(getPhoneZoneLabel('Mars/Olympus')).toBe('London time');
});
