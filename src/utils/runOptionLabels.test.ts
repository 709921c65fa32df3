import { summarizeRunOptions } from './runOptionLabels';

it('lists the known options in a fixed order', () => {
  expect(
    summarizeRunOptions({
      dryMinutes: 90,
      rinseCount: 2,
      waterLevel: 'medium',
    }),
  ).toBe('Medium water · 2 rinses · 1 h 30 min drying');
});

it('mentions a skipped spin but not skipped drying', () => {
  expect(summarizeRunOptions({ spinMinutes: 0, dryMinutes: 0 })).toBe(
    'No spin',
  );
});

it('returns an empty string for unknown options', () => {
  expect(summarizeRunOptions(null)).toBe('');
});
