import { buildForecastHours } from '../../../test/support/forecastFactory';
import type { Course } from '../../api/generated';
import { proposeFinish, selectWeatherCourse } from './washPlan';

function buildCourse(overrides: Partial<Course>): Course {
  return {
    kind: 'builtin',
    itemTags: ['everyday'],
    goals: [],
    phases: ['wash', 'rinse', 'spin'],
    ...overrides,
  } as Course;
}

describe('selectWeatherCourse', () => {
  const standard = buildCourse({ id: 'standard' });
  const indoorRack = buildCourse({ id: 'indoor-dry', goals: ['indoorDrying'] });
  const dryOnly = buildCourse({
    id: 'dry-only',
    goals: ['dry'],
    phases: ['dry'],
  });
  const washAndDry = buildCourse({
    id: 'auto-wash-dry',
    goals: ['dry'],
    phases: ['wash', 'rinse', 'spin', 'dry'],
  });

  it.each(['good', 'fair'] as const)(
    'selects a wash without drying for a %s day',
    rating => {
      expect(selectWeatherCourse([washAndDry, standard], rating)).toBe(
        standard,
      );
    },
  );

  it('selects a course that washes and dries for an indoor day', () => {
    expect(
      selectWeatherCourse(
        [standard, indoorRack, dryOnly, washAndDry],
        'indoor',
      ),
    ).toBe(washAndDry);
  });

  it('selects an indoor-drying course on a model without a dryer', () => {
    expect(selectWeatherCourse([standard, indoorRack], 'indoor')).toBe(
      indoorRack,
    );
  });

  it('does not select a course that needs a download', () => {
    expect(
      selectWeatherCourse(
        [standard, { ...indoorRack, kind: 'downloadable' }],
        'indoor',
      ),
    ).toBe(standard);
  });
});

describe('proposeFinish', () => {
  const parseTokyoTime = (time: string) => new Date(`2027-01-${time}:00+09:00`);

  function proposeFinishBetween(earliestTime: string, latestTime: string) {
    const reservationWindow = {
      earliestFinishAt: parseTokyoTime(earliestTime).toISOString(),
      latestFinishAt: parseTokyoTime(latestTime).toISOString(),
    };
    return proposeFinish(buildForecastHours(24), reservationWindow, 24);
  }

  it("proposes 09:00 on the location's clock", () => {
    expect(proposeFinishBetween('11T21:00', '12T20:00')).toEqual({
      type: 'finish',
      finishAt: parseTokyoTime('12T09:00'),
    });
  });

  it('proposes the earliest finish once the drying hours have begun', () => {
    expect(proposeFinishBetween('12T11:15', '13T10:15')).toEqual({
      type: 'finish',
      finishAt: parseTokyoTime('12T11:15'),
    });
  });

  it('proposes the latest finish when the window ends shortly before the drying hours', () => {
    expect(proposeFinishBetween('11T08:00', '12T07:00')).toEqual({
      type: 'finish',
      finishAt: parseTokyoTime('12T07:00'),
    });
  });

  it('returns the time to reserve from when the window ends long before the drying hours', () => {
    expect(proposeFinishBetween('11T02:00', '12T01:00')).toEqual({
      type: 'tooEarly',
      reservableFrom: parseTokyoTime('11T09:00'),
    });
  });

  it('proposes nothing when a wash would finish after the drying hours', () => {
    expect(proposeFinishBetween('12T15:15', '13T14:15')).toEqual({
      type: 'tooLate',
    });
  });
});
