import { getLocales, type Locale } from 'expo-localization';
import { createCourse } from '../../test/support/factories/course';
import {
  formatWashTemperature,
  summarizeChangedOptions,
  summarizeRunOptions,
} from './runOptionLabels';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

const normalizeSpaces = (text: string) => text.replaceAll(/\s/g, ' ');

describe('formatWashTemperature', () => {
  it.each([
    ['celsius', '40°C'],
    ['fahrenheit', '104°F'],
    [null, '40°C'],
  ])(
    'formats 40 for the temperatureUnit %s as %s',
    (temperatureUnit, expected) => {
      jest.mocked(getLocales).mockReturnValue([{ temperatureUnit } as Locale]);

      expect(formatWashTemperature(40)).toBe(expected);
    },
  );
});

describe('summarizeRunOptions', () => {
  it('lists the known options in a fixed order, breaking lines only after a separator', () => {
    const summary = summarizeRunOptions({
      dryMinutes: 90,
      rinseCount: 2,
      waterLevel: 'medium',
    });

    expect(summary.split(' ').map(normalizeSpaces)).toEqual([
      'Medium water ·',
      '2 rinses ·',
      '1 h 30 min drying',
    ]);
  });

  it('mentions a skipped spin but not skipped drying', () => {
    const summary = summarizeRunOptions({ spinMinutes: 0, dryMinutes: 0 });

    expect(normalizeSpaces(summary)).toBe('No spin');
  });

  it('returns an empty string for unknown options', () => {
    expect(summarizeRunOptions(null)).toBe('');
  });
});

describe('summarizeChangedOptions', () => {
  const course = createCourse({
    options: {
      rinseCount: { values: [2, 3], default: 2 },
      dryMinutes: { values: [0, 60], default: 60 },
      autoDose: { values: [true, false], default: true },
    },
  });

  it.each([
    [{ rinseCount: 2, dryMinutes: 60, autoDose: true }, ''],
    [{ rinseCount: 3, dryMinutes: 60, autoDose: true }, '3 rinses'],
    [
      { rinseCount: 2, dryMinutes: 0, autoDose: false },
      'No drying · Manual dosing',
    ],
  ])('summarizes %j as "%s"', (options, expected) => {
    expect(normalizeSpaces(summarizeChangedOptions(course, options))).toBe(
      expected,
    );
  });
});
