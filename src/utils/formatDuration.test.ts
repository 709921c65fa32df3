import { formatDuration } from './formatDuration';

it.each([
  [45, '45 min'],
  [65, '1 h 5 min'],
  [180, '3 h'],
  [59.6, '1 h'],
])('formats %d minutes as %s', (durationMinutes, expected) => {
  expect(formatDuration(durationMinutes)).toBe(expected);
});
