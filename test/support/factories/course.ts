import type { Course, CourseCare } from '../../../src/api/generated';

export function createCourseCare(
  overrides: Partial<CourseCare> = {},
): CourseCare {
  return {
    agitation: 'normal',
    tumbleHeat: 'normal',
    usesOxygenBleach: false,
    unsafeItemTags: [],
    ...overrides,
  };
}

export function createCourse(overrides: Partial<Course> = {}): Course {
  return {
    id: 'standard',
    name: 'Standard',
    summary: 'Everyday clothes',
    description: 'The all-around wash.',
    kind: 'builtin',
    icon: 'everyday',
    itemTags: ['everyday'],
    goals: [],
    soilLevels: ['light', 'normal'],
    defaultMinutes: 45,
    reservable: true,
    loadDependent: false,
    phases: ['wash', 'rinse', 'spin'],
    options: {
      temperatureC: { values: [20, 30, 40, 60], default: 40 },
      spinMinutes: { values: [0, 5, 8], default: 8 },
      dryMinutes: { values: [0, 60, 90], default: 0 },
    },
    care: createCourseCare(),
    ...overrides,
  };
}
