import { createStatus } from '../../../test/support/factories/status';
import { getDialContent } from './dialContent';

const NOW = new Date('2027-01-12T10:00:00Z');

function getRunningDial(overrides = {}, now = NOW) {
  const status = createStatus({
    state: 'running',
    remainingMin: 30,
    totalMin: 60,
    estimatedFinishAt: '2027-01-12T10:30:00Z',
    ...overrides,
  });
  return getDialContent(status, false, now);
}

it('shows the estimated finish without a prediction', () => {
  expect(getRunningDial()).toMatchObject({
    value: '10:30',
    detail: '30 min left',
    progress: 0.5,
  });
});

it('prefers the predicted finish to the estimate', () => {
  expect(
    getRunningDial({ predictedFinishAt: '2027-01-12T10:42:00Z' }),
  ).toMatchObject({
    value: '10:42',
    detail: '42 min left',
  });
});

it('shows the same remaining time when the clock of the phone is past the finish', () => {
  expect(getRunningDial({}, new Date('2027-01-12T11:00:00Z'))).toMatchObject({
    value: '10:30',
    detail: '30 min left',
  });
});

it.each([
  { doorClosed: false },
  { remoteEnabled: false },
  { doorClosed: null },
])('does not call an idle appliance ready with %j', overrides => {
  expect(getDialContent(createStatus(overrides), false, NOW).value).toBe(
    'Idle',
  );
});

it('names the day of a finish after midnight', () => {
  expect(
    getRunningDial({ estimatedFinishAt: '2027-01-13T00:15:00Z' }).caption,
  ).toBe('Done tomorrow');
});

it('does not say yesterday for a run that passes its finish at midnight', () => {
  const dial = getRunningDial(
    { remainingMin: 1, estimatedFinishAt: '2027-01-12T23:59:30Z' },
    new Date('2027-01-13T00:00:10Z'),
  );

  expect(dial.caption).toBe('Done about');
});

it('stays running when the countdown reaches zero', () => {
  const dial = getRunningDial({
    remainingMin: 0,
    estimatedFinishAt: '2027-01-12T09:58:00Z',
  });

  expect(dial).toMatchObject({ value: 'Running', detail: 'Almost done' });
  expect(dial.progress).toBeLessThan(1);
});

it('shows no time for a run whose remaining time is unknown', () => {
  expect(
    getRunningDial({ remainingMin: null, estimatedFinishAt: null }),
  ).toEqual({
    caption: 'Washer is',
    value: 'Running',
  });
});
