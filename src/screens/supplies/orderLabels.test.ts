import { formatProductName } from './orderLabels';

it.each([
  [
    'Clearbrook Unscented, 50 fl oz',
    'Clearbrook Unscented, 50\u00a0fl\u00a0oz',
  ],
  ['Refill 1.5 L', 'Refill 1.5\u00a0L'],
  ['Formula 3 Lavender', 'Formula 3 Lavender'],
])('only the quantity in %j gets no-break spaces', (name, expectedText) => {
  expect(formatProductName(name)).toBe(expectedText);
});
