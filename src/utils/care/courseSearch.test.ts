import {
  createCourse,
  createCourseCare,
} from '../../../test/support/factories/course';
import { searchCourses } from './courseSearch';

const standard = createCourse({
  itemTags: ['everyday', 'towels', 'sportswear'],
});
const towels = createCourse({
  id: 'towels',
  itemTags: ['towels'],
  soilLevels: ['heavy'],
});
const quick = createCourse({ id: 'quick', goals: ['quick'] });
const wool = createCourse({
  id: 'wool',
  itemTags: ['wool'],
  care: createCourseCare({ agitation: 'handWash' }),
});

function searchCourseIds(...parameters: Parameters<typeof searchCourses>) {
  return searchCourses(...parameters).results.map(({ course }) => course.id);
}

it('lists every wash course in catalog order without criteria', () => {
  const tubClean = createCourse({ id: 'tub-clean', care: null });
  expect(searchCourseIds([standard, tubClean, towels], {})).toEqual([
    'standard',
    'towels',
  ]);
});

it('ranks a course whose main item matches first', () => {
  expect(
    searchCourseIds([standard, quick, towels], { item: 'towels' }),
  ).toEqual(['towels', 'standard']);
});

it('returns only the courses that meet every criterion when one exists', () => {
  expect(
    searchCourseIds([standard, towels], { item: 'towels', soilLevel: 'heavy' }),
  ).toEqual(['towels']);
});

it('ranks the item above the goal when no course meets both', () => {
  const { isExact, results } = searchCourses([quick, towels], {
    item: 'towels',
    goal: 'quick',
  });

  expect(isExact).toBe(false);
  expect(results).toMatchObject([
    { course: towels, unmetCriteria: ['goal'] },
    { course: quick, unmetCriteria: ['item'] },
  ]);
});

it('omits a course that lists the item as unsafe', () => {
  const course = createCourse({
    care: createCourseCare({ unsafeItemTags: ['denim'] }),
  });
  expect(searchCourseIds([course], { item: 'denim' })).toEqual([]);
});

it('turns drying on for the dry goal', () => {
  const { results } = searchCourses([standard], {
    item: 'towels',
    goal: 'dry',
  });
  expect(results).toMatchObject([
    { options: { dryMinutes: 60 }, unmetCriteria: [] },
  ]);
});

it('keeps drying off for wool, even with the dry goal', () => {
  const { isExact, results } = searchCourses([standard, wool], {
    item: 'wool',
    goal: 'dry',
  });

  expect(isExact).toBe(false);
  expect(results).toMatchObject([
    { course: wool, options: { dryMinutes: 0, temperatureC: 30 } },
  ]);
});

it.each([
  ['towels', 60],
  ['sportswear', 40],
] as const)(
  'washes heavily soiled %s at %i °C, the limit for the item',
  (item, temperatureC) => {
    const { results } = searchCourses([standard], { item, soilLevel: 'heavy' });
    expect(results[0]?.options.temperatureC).toBe(temperatureC);
  },
);
