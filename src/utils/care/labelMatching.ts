import type { Course } from '../../api/generated';
import { resolveRunOptions } from '../runOptions';
import {
  AGITATION_RANKS,
  fitOptionsToLimits,
  type CareLimits,
  type CourseRecommendation,
} from './careLimits';
import type { CareSymbol } from './careSymbolTypes';

/** A label has at most one symbol per category, so `symbol` replaces the one of its category. */
export function toggleSymbol(
  label: CareSymbol[],
  symbol: CareSymbol,
): CareSymbol[] {
  const otherSymbols = label.filter(
    ({ category }) => category !== symbol.category,
  );
  return label.includes(symbol) ? otherSymbols : [...otherSymbols, symbol];
}

export function getLabelLimits(label: CareSymbol[]): CareLimits {
  // An air-drying symbol rules out the dryer, unless a tumble-drying symbol allows it.
  const baseLimits: CareLimits = label.some(
    ({ category }) => category === 'naturalDrying',
  )
    ? { maxTumbleHeat: 'none' }
    : {};
  return label.reduce(
    (limits, symbol) => ({ ...limits, ...symbol.limits }),
    baseLimits,
  );
}

export function hasWashingSymbol(label: CareSymbol[]): boolean {
  return label.some(({ category }) => category === 'washing');
}

function getAgitationRank({ course }: CourseRecommendation): number {
  return AGITATION_RANKS[course.care?.agitation ?? 'normal'];
}

/**
 * Returns the wash courses that stay within `label`: the most thorough agitation
 * first, then in catalog order. A label without a washing symbol matches nothing.
 */
export function matchLabel(
  courses: Course[],
  label: CareSymbol[],
): CourseRecommendation[] {
  if (!hasWashingSymbol(label)) return [];
  // Drying is proposed only when the label explicitly allows it.
  const limits: CareLimits = {
    maxTumbleHeat: 'none',
    ...getLabelLimits(label),
  };
  return courses
    .filter(course => course.care && course.phases.includes('wash'))
    .flatMap(course => {
      const options = fitOptionsToLimits(
        course,
        resolveRunOptions(course),
        limits,
      );
      return options ? [{ course, options }] : [];
    })
    .sort((left, right) => getAgitationRank(right) - getAgitationRank(left));
}
