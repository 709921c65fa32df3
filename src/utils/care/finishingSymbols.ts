import type { CareSymbol } from './careSymbolTypes';

export const IRONING_SYMBOLS: CareSymbol[] = [
  {
    id: '530',
    category: 'ironing',
    shortLabel: 'Iron hot',
    meaning: 'Iron up to 210°C',
    advice:
      'The high setting (410°F), for cotton and linen. On labels from before 2024 the limit is 200°C.',
    marks: { dotCount: 3 },
  },
  {
    id: '520',
    category: 'ironing',
    shortLabel: 'Iron warm',
    meaning: 'Iron up to 160°C',
    advice:
      'The medium setting (320°F), for wool and polyester. On labels from before 2024 the limit is 150°C.',
    marks: { dotCount: 2 },
  },
  {
    id: '510',
    category: 'ironing',
    shortLabel: 'Iron cool',
    meaning: 'Iron up to 120°C',
    advice:
      'The low setting (248°F), for nylon and acrylic. On labels from before 2024 it means up to 110°C, without steam.',
    marks: { dotCount: 1 },
  },
  {
    id: '511',
    category: 'ironing',
    shortLabel: 'No steam',
    meaning: 'Iron up to 120°C, no steam',
    advice:
      'Use the low setting with the steam turned off. Steam could leave lasting marks.',
    marks: { dotCount: 1, hasCrossedSteam: true },
  },
  {
    id: '500',
    category: 'ironing',
    shortLabel: 'Don’t iron',
    meaning: 'Do not iron',
    advice:
      'An iron could melt, flatten or mark it. Smooth it by hand while it is damp.',
    marks: { isCrossed: true },
  },
];

const ANY_SOLVENT_ADVICE =
  'A professional cleaner can use perchloroethylene, or a petroleum or silicone solvent.';
const MILD_SOLVENT_ADVICE =
  'A professional cleaner can use only a petroleum or silicone solvent.';
const WET_CLEANING_ADVICE =
  'A professional cleaner can clean it in water, with special machines and finishing. It doesn’t mean that you can wash it at home.';
const ONE_BAR_ADVICE = 'The bar tells them to use a gentle process.';

export const DRY_CLEANING_SYMBOLS: CareSymbol[] = [
  {
    id: '620',
    category: 'dryCleaning',
    shortLabel: 'Dry-clean',
    meaning: 'Dry-clean with solvent P or F',
    advice: ANY_SOLVENT_ADVICE,
    marks: { text: 'P' },
  },
  {
    id: '621',
    category: 'dryCleaning',
    shortLabel: 'P, mild',
    meaning: 'Dry-clean with solvent P or F, mild',
    advice: `${ANY_SOLVENT_ADVICE} ${ONE_BAR_ADVICE}`,
    marks: { text: 'P', barCount: 1 },
  },
  {
    id: '610',
    category: 'dryCleaning',
    shortLabel: 'Solvent F',
    meaning: 'Dry-clean with solvent F only',
    advice: MILD_SOLVENT_ADVICE,
    marks: { text: 'F' },
  },
  {
    id: '611',
    category: 'dryCleaning',
    shortLabel: 'F, mild',
    meaning: 'Dry-clean with solvent F only, mild',
    advice: `${MILD_SOLVENT_ADVICE} ${ONE_BAR_ADVICE}`,
    marks: { text: 'F', barCount: 1 },
  },
  {
    id: '600',
    category: 'dryCleaning',
    shortLabel: 'Don’t dry-clean',
    meaning: 'Do not dry-clean',
    advice:
      'Solvents would damage it. Avoid stain removers that contain them too.',
    marks: { isCrossed: true },
  },
];

export const WET_CLEANING_SYMBOLS: CareSymbol[] = [
  {
    id: '710',
    category: 'wetCleaning',
    shortLabel: 'Wet-clean',
    meaning: 'Professional wet cleaning',
    advice: WET_CLEANING_ADVICE,
    marks: { text: 'W' },
  },
  {
    id: '711',
    category: 'wetCleaning',
    shortLabel: 'Mild',
    meaning: 'Professional wet cleaning, mild',
    advice: `${WET_CLEANING_ADVICE} ${ONE_BAR_ADVICE}`,
    marks: { text: 'W', barCount: 1 },
  },
  {
    id: '712',
    category: 'wetCleaning',
    shortLabel: 'Very mild',
    meaning: 'Professional wet cleaning, very mild',
    advice: `${WET_CLEANING_ADVICE} Two bars tell them to use their gentlest process.`,
    marks: { text: 'W', barCount: 2 },
  },
  {
    id: '700',
    category: 'wetCleaning',
    shortLabel: 'Don’t wet-clean',
    meaning: 'Do not wet-clean',
    advice: 'Even a professional cleaner must not clean it in water.',
    marks: { text: 'W', isCrossed: true },
  },
];
