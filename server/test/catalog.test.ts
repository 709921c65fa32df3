import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { loadCatalog } from '../src/modules/catalog/catalog.ts';
import { CATALOG_DIRECTORY } from '../src/modules/catalog/dataFiles.ts';
import { planRun } from '../src/modules/catalog/runPlan.ts';

const catalog = loadCatalog();

function listModelCodesWithCourse(courseId: string) {
  return catalog.models
    .map(model => model.modelCode)
    .filter(modelCode => catalog.findCourse(modelCode, courseId));
}

function createCatalogDirectory(fileName: string, overrides: object) {
  const directory = mkdtempSync(join(tmpdir(), 'spinwell-catalog-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  cpSync(CATALOG_DIRECTORY, directory, { recursive: true });
  const path = join(directory, fileName);
  const definition = JSON.parse(readFileSync(path, 'utf8')) as object;
  writeFileSync(path, JSON.stringify({ ...definition, ...overrides }));
  return directory;
}

describe('loadCatalog', () => {
  it('has a model in each of the four families', () => {
    expect(new Set(catalog.models.map(model => model.family)).size).toBe(4);
  });

  it('offers a course set only on the models that list it', () => {
    expect(listModelCodesWithCourse('mud-soak')).toEqual([
      'SW-T650',
      'SW-TD750',
    ]);
  });

  it('omits a course that is hotter than the model can heat', () => {
    expect(catalog.findCourse('SW-T500', 'hot-sanitize')).toBeUndefined();
  });

  it('removes the temperatures that the model cannot reach', () => {
    const course = catalog.findCourse('SW-T300', 'standard');
    expect(course?.options.temperatureC?.values).toEqual([20, 30, 40]);
  });

  it('never lists a non-reservable course as reservable', () => {
    const { reservableCourseIds } = catalog.getModel('SW-DD900');
    expect(reservableCourseIds).toContain('standard');
    expect(reservableCourseIds).not.toContain('tub-clean');
  });

  describe.each(catalog.models)(
    'model $modelCode',
    ({ modelCode, family, features }) => {
      const courses = catalog.listCourses(modelCode);

      it('offers drying only if it is a washer-dryer', () => {
        expect(courses.some(course => course.options.dryMinutes)).toBe(
          family.endsWith('Dryer'),
        );
      });

      it('offers exactly what its features include', () => {
        expect({
          appCourses: courses.some(course => course.kind === 'appOnly'),
          download: courses.some(course => course.kind === 'downloadable'),
          autoDose: courses.some(course => course.options.autoDose),
          reserve: courses.some(course => course.reservable),
        }).toEqual({
          appCourses: features.includes('appCourses'),
          download: features.includes('download'),
          autoDose: features.includes('autoDose'),
          reserve: features.includes('reserve'),
        });
      });

      it('has a course for indoor drying', () => {
        expect(
          courses.some(course => course.goals.includes('indoorDrying')),
        ).toBe(true);
      });
    },
  );

  it.each([
    ['courses/quick.json', { id: 'fast' }, 'must equal the file name'],
    ['courses/quick.json', { reserveable: true }, 'reserveable'],
    ['courses/quick.json', { itemTags: ['wool'] }, 'must be disjoint'],
    [
      'courses/rinse-spin.json',
      { options: { rinseCount: { values: [1], default: 2 } } },
      'must be one of its values',
    ],
    ['courses/dry-only.json', { options: {} }, 'care.tumbleHeat'],
    ['models/SW-DD900.json', { doseLimits: null }, 'doseLimits'],
  ])(
    'rejects %s with %j and names the file',
    (fileName, overrides, expectedMessage) => {
      const directory = createCatalogDirectory(fileName, overrides);
      expect(() => loadCatalog(directory)).toThrow(fileName);
      expect(() => loadCatalog(directory)).toThrow(expectedMessage);
    },
  );
});

describe('planRun', () => {
  it('fills omitted options with the defaults', () => {
    const { options } = planRun(catalog, 'SW-T300', 'standard', {
      rinseCount: 3,
    });
    expect(options).toEqual({
      waterLevel: 'auto',
      temperatureC: 30,
      rinseCount: 3,
      spinMinutes: 8,
    });
  });

  it('adds the effect of each option to its phase', () => {
    const plan = planRun(catalog, 'SW-DD900', 'standard', {
      waterLevel: 'high',
      temperatureC: 60,
      rinseCount: 3,
      spinMinutes: 12,
      dryMinutes: 30,
    });
    expect(plan.phases).toEqual([
      { phase: 'wash', minutes: 44 },
      { phase: 'rinse', minutes: 24 },
      { phase: 'spin', minutes: 12 },
      { phase: 'dry', minutes: 30 },
    ]);
    expect(plan.durationMinutes).toBe(110);
  });

  it('omits a phase whose option is 0', () => {
    const { phases } = planRun(catalog, 'SW-DD900', 'delicates', {
      spinMinutes: 0,
    });
    expect(phases.map(({ phase }) => phase)).toEqual(['wash', 'rinse']);
  });

  it.each([
    [
      'a value of another course',
      'SW-DD900',
      'delicates',
      { spinMinutes: 12 },
      'invalidOption',
    ],
    [
      'an option that the model lacks',
      'SW-T300',
      'standard',
      { dryMinutes: 30 },
      'invalidOption',
    ],
    [
      'a course of another model',
      'SW-T300',
      'auto-wash-dry',
      {},
      'unknownCourse',
    ],
  ])('rejects %s', (_, modelCode, courseId, options, code) => {
    expect(() => planRun(catalog, modelCode, courseId, options)).toThrow(
      expect.objectContaining({ code }),
    );
  });
});
