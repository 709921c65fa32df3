import { preventLineBreaks } from './preventLineBreaks';
import { summarizeRunOptions } from './runOptionLabels';

it('lists the known options in a fixed order, breaking lines only between them', () => {
  const summary = summarizeRunOptions({
    dryMinutes: 90,
    rinseCount: 2,
    waterLevel: 'medium',
  });

  expect(summary.split(' · ')).toEqual(
    ['Medium water', '2 rinses', '1 h 30 min drying'].map(preventLineBreaks),
  );
});

it('mentions a skipped spin but not skipped drying', () => {
  expect(summarizeRunOptions({ spinMinutes: 0, dryMinutes: 0 })).toMatch(
    /^No\sspin$/,
  );
});

it('returns an empty string for unknown options', () => {
  expect(summarizeRunOptions(null)).toBe('');
});
