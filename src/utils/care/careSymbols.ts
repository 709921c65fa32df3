import { matchesSearch } from '../normalizeText';
import type { CareCategory, CareSymbol } from './careSymbolTypes';
import { NATURAL_DRYING_SYMBOLS, TUMBLE_DRYING_SYMBOLS } from './dryingSymbols';
import {
  DRY_CLEANING_SYMBOLS,
  IRONING_SYMBOLS,
  WET_CLEANING_SYMBOLS,
} from './finishingSymbols';
import { BLEACHING_SYMBOLS, WASHING_SYMBOLS } from './washingSymbols';

interface CareSymbolGroup {
  category: CareCategory;
  title: string;
  /** Other words for the category and its base shape. */
  keywords: string;
  symbols: CareSymbol[];
}

/** The categories that limit what an appliance may do. */
export const LAUNDERING_SYMBOL_GROUPS: CareSymbolGroup[] = [
  {
    category: 'washing',
    title: 'Washing',
    keywords: 'tub bucket water',
    symbols: WASHING_SYMBOLS,
  },
  {
    category: 'bleaching',
    title: 'Bleaching',
    keywords: 'triangle chlorine',
    symbols: BLEACHING_SYMBOLS,
  },
  {
    category: 'tumbleDrying',
    title: 'Tumble drying',
    keywords: 'square circle dryer',
    symbols: TUMBLE_DRYING_SYMBOLS,
  },
  {
    category: 'naturalDrying',
    title: 'Air drying',
    keywords: 'square natural',
    symbols: NATURAL_DRYING_SYMBOLS,
  },
];

const SYMBOL_GROUPS: CareSymbolGroup[] = [
  ...LAUNDERING_SYMBOL_GROUPS,
  {
    category: 'ironing',
    title: 'Ironing',
    keywords: 'press',
    symbols: IRONING_SYMBOLS,
  },
  {
    category: 'dryCleaning',
    title: 'Dry cleaning',
    keywords: 'circle professional cleaner dryclean',
    symbols: DRY_CLEANING_SYMBOLS,
  },
  {
    category: 'wetCleaning',
    title: 'Wet cleaning',
    keywords: 'circle professional cleaner',
    symbols: WET_CLEANING_SYMBOLS,
  },
];

export const CARE_SYMBOLS = SYMBOL_GROUPS.flatMap(group => group.symbols);

export function findCareSymbols(symbolIds: string[]): CareSymbol[] {
  return CARE_SYMBOLS.filter(symbol => symbolIds.includes(symbol.id));
}

function getSearchText(group: CareSymbolGroup, symbol: CareSymbol): string {
  const { isCrossed, hasHand, barCount, dotCount } = symbol.marks;
  const temperatureC = symbol.limits?.maxTemperatureC;
  return [
    group.title,
    group.keywords,
    symbol.shortLabel,
    symbol.meaning,
    isCrossed ? 'crossed out x don’t' : '',
    barCount ? 'bars underlined gentle delicates' : '',
    dotCount ? 'dots' : '',
    hasHand ? 'handwash hand-wash' : '',
    temperatureC ? `${temperatureC}c degrees` : '',
  ].join(' ');
}

/** Returns the groups that have a match, each with only its matching symbols. */
export function searchCareSymbols(query: string): CareSymbolGroup[] {
  return SYMBOL_GROUPS.map(group => ({
    ...group,
    symbols: group.symbols.filter(symbol =>
      matchesSearch(getSearchText(group, symbol), query),
    ),
  })).filter(group => group.symbols.length > 0);
}
