import { getCalendars } from 'expo-localization';

import { formatNotificationBody } from './formatNotificationBody';

function createNotification(timeZone: string) {
  const text = 'Jan 11 at 2:00 PM (somewhere)';
  return {
    body: `Moved to ${text}.`,
    bodyTime: { text, instant: '2027-01-11T19:00:00.000Z', timeZone },
  };
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-11T10:00:00Z') }));
afterEach(() => jest.useRealTimers());

it('formats the time for a phone with a 12-hour clock', () => {
  jest
    .mocked(getCalendars)
    .mockReturnValueOnce([{ ...getCalendars()[0], uses24hourClock: false }]);

  expect(formatNotificationBody(createNotification('Europe/London'))).toBe(
    'Moved to Jan 11 at 7:00 PM.',
  );
});

it("names the phone's zone when the appliance is in another", () => {
  expect(formatNotificationBody(createNotification('America/New_York'))).toBe(
    'Moved to Jan 11 at 19:00 (London time).',
  );
});
