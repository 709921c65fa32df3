import { buildForecastHours } from '../../../test/support/forecastFactory';
import { getDryingVerdict, getNextDryingDay } from './dryingVerdict';
import { splitForecastDays } from './forecastDays';

describe('getDryingVerdict', () => {
  it.each([
    [20, 'good'],
    [21, 'fair'],
    [49, 'fair'],
    [50, 'indoor'],
  ])(
    'rates a maximum rain probability of %i%% as %s',
    (precipProb, expectedRating) => {
      const hours = buildForecastHours(24, { 12: { precipProb } });

      expect(getDryingVerdict(hours)).toMatchObject({
        rating: expectedRating,
        maxPrecipProb: precipProb,
      });
    },
  );

  it('rates a mean humidity of exactly 70% as fair', () => {
    const hours = buildForecastHours(24).map(hour => ({
      ...hour,
      humidity: 70,
    }));

    expect(getDryingVerdict(hours).rating).toBe('fair');
  });

  it('does not round a mean humidity just under 70%', () => {
    const hours = buildForecastHours(24).map(hour => ({
      ...hour,
      humidity: hour.localHour === 9 ? 69 : 70,
    }));

    expect(getDryingVerdict(hours).rating).toBe('good');
  });

  it.each([
    [8, 'good'],
    [9, 'indoor'],
    [15, 'indoor'],
    [16, 'good'],
  ])(
    'rates a day with rain only at hour %i as %s',
    (localHour, expectedRating) => {
      const hours = buildForecastHours(24, {
        [localHour]: { precipProb: 100 },
      });

      expect(getDryingVerdict(hours).rating).toBe(expectedRating);
    },
  );

  it.each(['precipProb', 'humidity', 'tempC'])(
    'gives no verdict when %s is null in a drying hour',
    field => {
      const hours = buildForecastHours(24, { 11: { [field]: null } });

      expect(getDryingVerdict(hours).rating).toBe('unknown');
    },
  );

  it.each([0, 15])('gives no verdict for a day of only %i hours', hourCount => {
    expect(getDryingVerdict(buildForecastHours(hourCount)).rating).toBe(
      'unknown',
    );
  });

  it('rates a day with null values as indoor when a known hour reaches 50%', () => {
    const hours = buildForecastHours(24, {
      10: { precipProb: null },
      14: { precipProb: 50 },
    });

    expect(getDryingVerdict(hours).rating).toBe('indoor');
  });
});

describe("a location in another time zone than the phone's", () => {
  it("uses the location's date and drying hours", () => {
    const hours = buildForecastHours(72, { 33: { precipProb: 80 } });

    // Still January 11 on the phone, and 08:00 on January 12 in Tokyo.
    const days = splitForecastDays(hours, new Date('2027-01-11T23:00:00Z'))!;

    expect(getDryingVerdict(days.today).rating).toBe('good');
    expect(getDryingVerdict(days.tomorrow).rating).toBe('indoor');
  });

  it.each([
    ['2027-01-12T14:59:00+09:00', 'today'],
    ['2027-01-12T15:01:00+09:00', 'tomorrow'],
    ['2027-01-13T00:01:00+09:00', 'today'],
  ])('at %s, the next drying day is %s', (now, expectedDayName) => {
    const days = splitForecastDays(buildForecastHours(72), new Date(now))!;

    expect(getNextDryingDay(days)).toBe(expectedDayName);
  });
});
