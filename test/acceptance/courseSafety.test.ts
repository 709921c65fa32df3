import * as fc from 'fast-check';
import type { Course, Goal, Model, RunOptions } from '../../src/api/generated';
import { GOAL_LABELS } from '../../src/screens/guide/searchLabels';
import {
  CARE_SYMBOLS,
  findCareSymbols,
  LAUNDERING_SYMBOL_GROUPS,
} from '../../src/utils/care/careSymbols';
import { searchCourses } from '../../src/utils/care/courseSearch';
import { matchLabel } from '../../src/utils/care/labelMatching';
import { getStack } from '../support/stack/getStack';

// Restated from the symbol numbers, independently of the limits that the app declares.
const MAX_TEMPERATURE_BY_SYMBOL: Record<string, number> = {
  190: 95,
  170: 70,
  160: 60,
  161: 60,
  150: 50,
  151: 50,
  140: 40,
  141: 40,
  142: 40,
  130: 30,
  131: 30,
  132: 30,
  110: 40,
  111: 30,
};
const SYMBOLS_BY_FORBIDDEN_AGITATION = {
  normal: ['161', '151', '141', '131', '142', '132', '110', '111'],
  mild: ['142', '132', '110', '111'],
  veryMild: ['110', '111'],
  handWash: [],
};
const DRIP_DRY_SYMBOLS = ['430', '435', '410', '415'];

const labelArbitrary = fc
  .tuple(
    ...LAUNDERING_SYMBOL_GROUPS.map(group =>
      fc.option(fc.constantFrom(...group.symbols.map(({ id }) => id))),
    ),
  )
  .map(symbolIds => symbolIds.filter(id => id !== null));

async function fetchCoursesOfEveryModel(): Promise<Course[][]> {
  const { api } = await (await getStack()).createUser();
  const { data: models } = await api.get<Model[]>('/models');
  return Promise.all(
    models.map(
      async ({ modelCode }) =>
        (await api.get<Course[]>('/courses', { params: { modelCode } })).data,
    ),
  );
}

function isWithinLabel(
  { care }: Course,
  options: RunOptions,
  symbolIds: string[],
) {
  const hasSymbol = (...ids: string[]) =>
    ids.some(id => symbolIds.includes(id));
  const maxTemperatureC =
    MAX_TEMPERATURE_BY_SYMBOL[symbolIds[0] ?? ''] ?? -Infinity;
  return (
    care !== null &&
    (options.temperatureC ?? Infinity) <= maxTemperatureC &&
    !hasSymbol(...SYMBOLS_BY_FORBIDDEN_AGITATION[care.agitation]) &&
    (!care.usesOxygenBleach || !hasSymbol('200')) &&
    (options.spinMinutes === 0 || !hasSymbol(...DRIP_DRY_SYMBOLS)) &&
    (!options.dryMinutes ||
      hasSymbol('320') ||
      (hasSymbol('310') && care.tumbleHeat === 'low'))
  );
}

function hasAllowedOptions(course: Course, options: RunOptions) {
  return Object.entries(course.options).every(([key, { values }]) =>
    values.some(value => value === options[key as keyof RunOptions]),
  );
}

it("matches no course or option beyond a label's limits, on any model", async () => {
  const catalogs = await fetchCoursesOfEveryModel();

  fc.assert(
    fc.property(
      fc.constantFrom(...catalogs),
      labelArbitrary,
      (courses, symbolIds) => {
        const unsafeMatches = matchLabel(
          courses,
          findCareSymbols(symbolIds),
        ).filter(
          ({ course, options }) =>
            !isWithinLabel(course, options, symbolIds) ||
            !hasAllowedOptions(course, options),
        );
        expect(unsafeMatches).toEqual([]);
      },
    ),
    { seed: 1, numRuns: 5000 },
  );
});

it('matches a course for every washable label, on every model', async () => {
  const washingSymbols = CARE_SYMBOLS.filter(
    ({ id }) => id in MAX_TEMPERATURE_BY_SYMBOL,
  );
  const strictestSymbols = findCareSymbols(['200', '300', '415']);

  for (const courses of await fetchCoursesOfEveryModel()) {
    for (const symbol of washingSymbols) {
      expect(matchLabel(courses, [symbol, ...strictestSymbols])).not.toEqual(
        [],
      );
    }
  }
});

it('finds only cool hand-wash courses without drying for wool, whatever the goal', async () => {
  for (const courses of await fetchCoursesOfEveryModel()) {
    for (const goal of Object.keys(GOAL_LABELS) as Goal[]) {
      const { results } = searchCourses(courses, {
        item: 'wool',
        soilLevel: 'heavy',
        goal,
      });

      expect(results).not.toEqual([]);
      expect(
        results.filter(
          ({ course, options }) => !isWithinLabel(course, options, ['111']),
        ),
      ).toEqual([]);
    }
  }
});
