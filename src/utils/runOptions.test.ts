import { createCourse } from '../../test/support/factories/course';
import {
  areDefaultOptions,
  createRunOptionsSchema,
  resolveRunOptions,
} from './runOptions';

const course = createCourse({
  options: {
    rinseCount: { values: [1, 2, 3], default: 2 },
    spinMinutes: { values: [0, 1, 2], default: 1 },
  },
});

it('keeps a requested value that the course allows, including 0', () => {
  expect(resolveRunOptions(course, { spinMinutes: 0 })).toEqual({
    rinseCount: 2,
    spinMinutes: 0,
  });
});

it('replaces a requested value that the course no longer allows with the default', () => {
  expect(resolveRunOptions(course, { rinseCount: 3, spinMinutes: 12 })).toEqual(
    { rinseCount: 3, spinMinutes: 1 },
  );
});

it('drops an option that the course lacks', () => {
  expect(
    resolveRunOptions(course, { dryMinutes: 60 }).dryMinutes,
  ).toBeUndefined();
});

it.each([
  [{ rinseCount: 2 }, true],
  [{ rinseCount: 3 }, false],
])('reports whether %j equals the defaults', (options, expected) => {
  expect(areDefaultOptions(course, options)).toBe(expected);
});

it('rejects a form value outside the allowed values', () => {
  expect(
    createRunOptionsSchema(course).safeParse({ spinMinutes: 12 }).success,
  ).toBe(false);
});
