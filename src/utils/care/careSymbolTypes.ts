import type { CareLimits } from './careLimits';

export type CareCategory =
  | 'washing'
  | 'bleaching'
  | 'tumbleDrying'
  | 'naturalDrying'
  | 'ironing'
  | 'dryCleaning'
  | 'wetCleaning';

/** What is drawn on the base shape of the symbol's category. */
export interface CareMarks {
  text?: string;
  barCount?: number;
  dotCount?: number;
  verticalLineCount?: number;
  horizontalLineCount?: number;
  hasHand?: boolean;
  hasDiagonals?: boolean;
  hasShade?: boolean;
  hasCrossedSteam?: boolean;
  isCrossed?: boolean;
}

export interface CareSymbol {
  /** The symbol's number in JIS L 0001:2024. */
  id: string;
  category: CareCategory;
  shortLabel: string;
  meaning: string;
  advice: string;
  marks: CareMarks;
  limits?: CareLimits;
}
