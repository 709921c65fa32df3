import {
  createCourse,
  createCourseCare,
} from '../../../test/support/factories/course';
import { findCareViolations } from './careLimits';
import { findCareSymbols } from './careSymbols';
import { getLabelLimits, matchLabel, toggleSymbol } from './labelMatching';

const mildCourse = createCourse({
  id: 'mild',
  care: createCourseCare({ agitation: 'mild' }),
});

function matchCourseIds(
  courses: Parameters<typeof matchLabel>[0],
  symbolIds: string[],
) {
  return matchLabel(courses, findCareSymbols(symbolIds)).map(
    ({ course }) => course.id,
  );
}

describe('matchLabel', () => {
  it('ranks the most thorough allowed agitation first', () => {
    expect(matchCourseIds([mildCourse, createCourse()], ['140'])).toEqual([
      'standard',
      'mild',
    ]);
  });

  it('omits a course that agitates more than the label allows', () => {
    expect(matchCourseIds([createCourse(), mildCourse], ['141'])).toEqual([
      'mild',
    ]);
  });

  it("lowers the temperature to the label's limit", () => {
    const [match] = matchLabel([createCourse()], findCareSymbols(['130']));
    expect(match?.options.temperatureC).toBe(30);
  });

  it('does not raise the temperature above the default', () => {
    const [match] = matchLabel([createCourse()], findCareSymbols(['190']));
    expect(match?.options.temperatureC).toBe(40);
  });

  it('turns the spin off for a drip-dry label', () => {
    const [match] = matchLabel(
      [createCourse()],
      findCareSymbols(['140', '430']),
    );
    expect(match?.options.spinMinutes).toBe(0);
  });

  it('offers a course that always dries only when a symbol allows its heat', () => {
    const courses = [
      createCourse({ options: { dryMinutes: { values: [90], default: 90 } } }),
    ];

    expect(matchCourseIds(courses, ['140'])).toEqual([]);
    expect(matchCourseIds(courses, ['140', '310'])).toEqual([]);
    expect(matchCourseIds(courses, ['140', '320'])).toEqual(['standard']);
  });

  it.each([
    ['forbids washing', ['100']],
    ['has no washing symbol', ['320']],
  ])('matches nothing when the label %s', (_, symbolIds) => {
    expect(matchCourseIds([createCourse()], symbolIds)).toEqual([]);
  });
});

describe('getLabelLimits', () => {
  function findDryingViolations(symbolIds: string[]) {
    const limits = getLabelLimits(findCareSymbols(symbolIds));
    return findCareViolations(createCourse(), { dryMinutes: 60 }, limits);
  }

  it('forbids tumble drying when the label shows only air drying', () => {
    expect(findDryingViolations(['140', '420'])).toEqual(['tumbleDrying']);
  });

  it('allows tumble drying when the label shows both kinds of drying', () => {
    expect(findDryingViolations(['140', '320', '440'])).toEqual([]);
  });
});

describe('toggleSymbol', () => {
  const label = findCareSymbols(['140', '300']);

  it.each([
    ['replaces the symbol of the same category', '130', ['300', '130']],
    ['removes a selected symbol', '140', ['300']],
  ])('%s', (_, symbolId, expectedIds) => {
    const result = findCareSymbols([symbolId]).reduce(toggleSymbol, label);
    expect(result.map(({ id }) => id)).toEqual(expectedIds);
  });
});
