import { getLocales, type Locale } from 'expo-localization';

import { buildForecastHours } from '../../../test/support/forecastFactory';
import { getDryingVerdict } from './dryingVerdict';
import {
  getDryingAdvice,
  formatTemperature,
  formatVerdictReason,
} from './weatherLabels';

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

describe('getDryingAdvice', () => {
  it('warns of rain after the drying hours of a good day', () => {
    const hours = buildForecastHours(24, { 18: { precipProb: 60 } });

    expect(getDryingAdvice(getDryingVerdict(hours), hours)).toMatch(
      /Rain is likely by 18:00/,
    );
  });

  it('names rain as the reason for a fair day', () => {
    const hours = buildForecastHours(24, { 12: { precipProb: 35 } });

    expect(getDryingAdvice(getDryingVerdict(hours), hours)).toMatch(/showers/);
  });

  it('names humidity as the reason for a fair day without rain', () => {
    const hours = buildForecastHours(24).map(hour => ({
      ...hour,
      humidity: 80,
    }));

    expect(getDryingAdvice(getDryingVerdict(hours), hours)).toMatch(/humid/);
  });
});

describe('formatVerdictReason', () => {
  it('keeps the humidity of a good day below 70%', () => {
    expect(
      formatVerdictReason({
        rating: 'good',
        maxPrecipProb: 20,
        meanHumidity: 69.9,
      }),
    ).toBe('Drying hours: 20% rain · 69% humidity');
  });
});
