import { buildForecastHours } from '../../../test/support/forecastFactory';
import { splitForecastDays } from './forecastDays';

describe('splitForecastDays', () => {
  it('moves on a day when a cached forecast passes midnight', () => {
    const days = splitForecastDays(
      buildForecastHours(72),
      new Date('2027-01-13T00:10:00+09:00'),
    );

    expect(days?.today[0]?.localTime).toBe('2027-01-13T00:00');
    expect(days?.tomorrow.at(-1)?.localTime).toBe('2027-01-14T23:00');
  });

  it('has no hours for tomorrow on the last day of a forecast', () => {
    const days = splitForecastDays(
      buildForecastHours(24),
      new Date('2027-01-12T23:59:00+09:00'),
    );

    expect(days).toMatchObject({
      currentHour: { localHour: 23 },
      tomorrow: [],
    });
  });

  it('returns null once the last hour has ended', () => {
    expect(
      splitForecastDays(
        buildForecastHours(24),
        new Date('2027-01-13T00:00:00+09:00'),
      ),
    ).toBeNull();
  });
});
