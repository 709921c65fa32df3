import { parseDose } from './parseDose';

const limits = { minMl: 5, maxMl: 120 };

it.each([
  ['25', 25],
  [' 25 \n', 25],
  ['25ml', 25],
  ['25 mL', 25],
  ['25 milliliters', 25],
  ['２５ｍｌ', 25],
  ['25㎖', 25],
  ['22,5', 23],
  ['22.4 ml', 22],
  ['5', 5],
  ['120', 120],
])('the input %j is a dose of %i ml', (input, mlPerLoad) => {
  expect(parseDose(input, limits)).toEqual({ mlPerLoad });
});

it.each(['4', '121', '0', '9'.repeat(400)])(
  'a dose outside the limits gets an error that names them (%#)',
  input => {
    expect(parseDose(input, limits)).toEqual({
      error: 'This washer can dose 5 to 120 ml a load.',
    });
  },
);

it.each(['1.5 fl oz', '1/2 cap', '30g'])(
  'the other unit in %j gets an error that asks for milliliters',
  input => {
    expect(parseDose(input, limits)).toEqual({
      error: 'Enter the dose in milliliters. 1 fl oz is about 30 ml.',
    });
  },
);

it.each(['', 'ml', '-20', '20-30 ml', '10,000'])(
  'the input %j gets an error that asks for one number',
  input => {
    expect(parseDose(input, limits)).toEqual({
      error: 'Enter one number from 5 to 120 ml.',
    });
  },
);
