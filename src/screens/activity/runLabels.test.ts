import { formatEnergy, formatRunDuration, formatStarter } from './runLabels';

it.each([
  ['2027-01-12T10:00:00Z', '1 h 5 min'],
  ['2027-01-12T11:04:40Z', 'Under 1 min'],
  ['2027-01-12T11:30:00Z', null],
  [null, null],
])(
  'a run from %s to 11:05 has the duration %s',
  (startedAt, expectedDuration) => {
    expect(
      formatRunDuration({ startedAt, endedAt: '2027-01-12T11:05:00Z' }),
    ).toBe(expectedDuration);
  },
);

it.each([
  [{ isRemote: false, startedBy: null }, 'At the washer'],
  [{ isRemote: true, startedBy: null }, 'By a former member'],
  [
    { isRemote: true, startedBy: { userId: 'self', displayName: 'Alex' } },
    'By you',
  ],
  [
    { isRemote: true, startedBy: { userId: 'other', displayName: 'Sam' } },
    'By Sam',
  ],
])('the starter of %j is "%s"', (run, expectedLabel) => {
  expect(formatStarter(run, 'self')).toBe(expectedLabel);
});

it.each([
  [0, '0 kWh'],
  [74, '0.07 kWh'],
  [12_460, '12.5 kWh'],
])('%i Wh is formatted as "%s"', (energyWh, expectedLabel) => {
  expect(formatEnergy(energyWh)).toBe(expectedLabel);
});
