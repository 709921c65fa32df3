import { addHours, addMinutes } from 'date-fns';
import * as fc from 'fast-check';
import {
  applyPickedTime,
  getFinishTimeError,
  listQuickChoices,
  resolveFinishTime,
} from './finishTime';

const STEP_MS = 15 * 60_000;
const NOW = new Date('2027-01-11T10:00');
const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 500 };
const instants = fc.date({
  min: new Date('2027-01-01'),
  max: new Date('2028-01-01'),
  noInvalidDate: true,
});

function buildWindow(
  now = NOW,
  { durationMinutes = 60, maxReserveHours = 24 } = {},
) {
  return {
    earliestFinishAt: addMinutes(now, durationMinutes).toISOString(),
    latestFinishAt: addHours(now, maxReserveHours).toISOString(),
  };
}

describe('resolveFinishTime', () => {
  it.each([
    ['2027-01-11T18:07', '2027-01-11T18:00'],
    ['2027-01-11T18:08', '2027-01-11T18:15'],
    ['2027-01-11T23:53', '2027-01-12T00:00'],
  ])('rounds %s to %s', (picked, expected) => {
    expect(resolveFinishTime(new Date(picked), NOW)).toEqual(
      new Date(expected),
    );
  });

  it('moves a time of day that has passed to tomorrow', () => {
    expect(resolveFinishTime(new Date('2027-01-11T07:00'), NOW)).toEqual(
      new Date('2027-01-12T07:00'),
    );
  });

  it('keeps the time of day when the clocks go forward overnight', () => {
    const finishAt = resolveFinishTime(
      new Date('2027-03-27T07:00Z'),
      new Date('2027-03-27T22:00Z'),
    );

    expect(finishAt.toISOString()).toBe('2027-03-28T06:00:00.000Z');
  });

  it('returns the nearest multiple of 15 minutes for any future time', () => {
    fc.assert(
      fc.property(instants, fc.nat({ max: 48 * 60 }), (now, offsetMinutes) => {
        const pickedAt = addMinutes(now, offsetMinutes);
        const finishMs = resolveFinishTime(pickedAt, now).getTime();

        expect(finishMs % STEP_MS).toBe(0);
        expect(Math.abs(finishMs - pickedAt.getTime())).toBeLessThanOrEqual(
          STEP_MS / 2,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('applyPickedTime', () => {
  const tomorrowMorning = new Date('2027-01-12T07:00');
  const pickTime = (time: string) =>
    applyPickedTime(new Date(time), tomorrowMorning, buildWindow(), NOW);

  it('takes the earliest finish when the time of day has passed on the picked day', () => {
    expect(pickTime('2027-01-11T07:00')).toEqual(new Date('2027-01-11T11:00'));
  });

  it('moves to today when only today has the picked time of day in the window', () => {
    expect(pickTime('2027-01-12T23:00')).toEqual(new Date('2027-01-11T23:00'));
  });

  it('keeps the day when neither day has the picked time of day in the window', () => {
    expect(pickTime('2027-01-12T10:30')).toEqual(new Date('2027-01-12T10:30'));
  });
});

describe('getFinishTimeError', () => {
  it.each(['2027-01-11T11:00', '2027-01-12T10:00'])(
    'accepts the window bound %s',
    finishAt => {
      expect(
        getFinishTimeError(new Date(finishAt), buildWindow(), NOW),
      ).toBeNull();
    },
  );

  it('names the earliest finish for a time before the window', () => {
    expect(
      getFinishTimeError(new Date('2027-01-11T10:45'), buildWindow(), NOW),
    ).toContain('earliest finish is today at 11:00');
  });

  it('names the latest finish for a time after the window', () => {
    expect(
      getFinishTimeError(new Date('2027-01-12T10:15'), buildWindow(), NOW),
    ).toContain('latest finish is tomorrow at 10:00');
  });
});

describe('listQuickChoices', () => {
  function listLabels(now: Date, lastFinishAt: string | null = null) {
    return listQuickChoices(buildWindow(now), now, lastFinishAt).map(
      choice => choice.label,
    );
  }

  it('offers this evening and tomorrow morning during the day', () => {
    expect(listLabels(NOW)).toEqual(['This evening', 'Tomorrow morning']);
  });

  it('omits this evening when the run cannot finish by then', () => {
    expect(listLabels(new Date('2027-01-11T17:30'))).toEqual([
      'Tomorrow morning',
    ]);
  });

  it('offers this morning after midnight', () => {
    expect(listLabels(new Date('2027-01-11T00:30'))).toEqual([
      'This morning',
      'This evening',
    ]);
  });

  it('offers the next occurrence of the time of day last used', () => {
    expect(
      listQuickChoices(buildWindow(), NOW, '2027-01-04T08:30:00.000Z'),
    ).toContainEqual({
      label: 'Same as last time',
      finishAt: new Date('2027-01-12T08:30'),
    });
  });

  it('does not repeat a time that another choice offers', () => {
    expect(listLabels(NOW, '2027-01-04T18:00:00.000Z')).not.toContain(
      'Same as last time',
    );
  });

  it('offers only times inside any window', () => {
    const limits = fc.record({
      durationMinutes: fc.integer({ min: 10, max: 360 }),
      maxReserveHours: fc.integer({ min: 8, max: 48 }),
    });
    fc.assert(
      fc.property(
        instants,
        instants,
        limits,
        (now, lastFinishAt, windowLimits) => {
          const window = buildWindow(now, windowLimits);

          return listQuickChoices(window, now, lastFinishAt.toISOString())
            .map(choice => choice.finishAt.toISOString())
            .every(
              finishAt =>
                finishAt >= window.earliestFinishAt &&
                finishAt <= window.latestFinishAt,
            );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
