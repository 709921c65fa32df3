import { getLocales, type Locale } from 'expo-localization';

import { buildForecastHours } from '../../../test/support/forecastFactory';
import { getDryingVerdict } from './dryingVerdict';
import { describeVerdict, formatTemperature } from './weatherLabels';

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(),
  getCalendars: () => [{ uses24hourClock: true }],
}));

describe('formatTemperature', () => {
  it.each([
    ['celsius', 21.4, '21°'],
    ['fahrenheit', 21.4, '71°'],
    [null, 21.4, '21°'],
    ['celsius', -0.3, '0°'],
    ['celsius', null, '–'],
  ])(
    'with the unit %s, formats %s as %s',
    (temperatureUnit, tempC, expectedText) => {
      jest.mocked(getLocales).mockReturnValue([{ temperatureUnit } as Locale]);

      expect(formatTemperature(tempC)).toBe(expectedText);
    },
  );
});

describe('describeVerdict', () => {
  it('warns of rain after the drying hours of a good day', () => {
    const hours = buildForecastHours(24, { 18: { precipProb: 60 } });

    expect(describeVerdict(getDryingVerdict(hours), hours)).toMatch(
      /Rain is likely by 18:00/,
    );
  });

  it('names rain as the reason for a fair day', () => {
    const hours = buildForecastHours(24, { 12: { precipProb: 35 } });

    expect(describeVerdict(getDryingVerdict(hours), hours)).toMatch(
      /chance of rain reaches 35%/,
    );
  });

  it('names humidity as the reason for a fair day without rain', () => {
    const hours = buildForecastHours(24).map(hour => ({
      ...hour,
      humidity: 80,
    }));

    expect(describeVerdict(getDryingVerdict(hours), hours)).toMatch(
      /Humidity is about 80%/,
    );
  });
});
