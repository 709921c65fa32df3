import type { CareSymbol } from './careSymbolTypes';

export const TUMBLE_DRYING_SYMBOLS: CareSymbol[] = [
  {
    id: '320',
    category: 'tumbleDrying',
    shortLabel: 'Tumble',
    meaning: 'Tumble dry, normal heat',
    advice: 'Any drying course is fine, with exhaust air up to 80°C (176°F).',
    marks: { dotCount: 2 },
    limits: { maxTumbleHeat: 'normal' },
  },
  {
    id: '310',
    category: 'tumbleDrying',
    shortLabel: 'Tumble low',
    meaning: 'Tumble dry, low heat',
    advice:
      'Use a low-heat drying course, with exhaust air up to 60°C (140°F).',
    marks: { dotCount: 1 },
    limits: { maxTumbleHeat: 'low' },
  },
  {
    id: '300',
    category: 'tumbleDrying',
    shortLabel: 'Don’t tumble',
    meaning: 'Do not tumble dry',
    advice:
      'Keep it out of the dryer, and turn drying off on a washer-dryer. Let it air dry.',
    marks: { isCrossed: true },
    limits: { maxTumbleHeat: 'none' },
  },
];

function createSunAndShadeSymbols(
  shadeId: string,
  symbol: Omit<CareSymbol, 'category'>,
): CareSymbol[] {
  const sunSymbol: CareSymbol = { ...symbol, category: 'naturalDrying' };
  return [
    sunSymbol,
    {
      ...sunSymbol,
      id: shadeId,
      shortLabel: `${symbol.shortLabel} in shade`,
      meaning: `${symbol.meaning} in the shade`,
      advice: `${symbol.advice} The corner stroke means out of direct sun, which would fade it.`,
      marks: { ...symbol.marks, hasShade: true },
    },
  ];
}

export const NATURAL_DRYING_SYMBOLS: CareSymbol[] = [
  ...createSunAndShadeSymbols('445', {
    id: '440',
    shortLabel: 'Line dry',
    meaning: 'Hang to dry',
    advice: 'After the spin, shake it out and put it on a line or a hanger.',
    marks: { verticalLineCount: 1 },
  }),
  ...createSunAndShadeSymbols('435', {
    id: '430',
    shortLabel: 'Drip dry',
    meaning: 'Hang dripping wet',
    advice:
      'Don’t spin or wring it. Hang it wet, and the weight of the water pulls wrinkles out.',
    marks: { verticalLineCount: 2 },
    limits: { allowsSpin: false },
  }),
  ...createSunAndShadeSymbols('425', {
    id: '420',
    shortLabel: 'Dry flat',
    meaning: 'Dry flat',
    advice:
      'After the spin, ease it into shape on a rack or a towel. Hanging would stretch it.',
    marks: { horizontalLineCount: 1 },
  }),
  ...createSunAndShadeSymbols('415', {
    id: '410',
    shortLabel: 'Drip flat',
    meaning: 'Dry flat dripping wet',
    advice:
      'Don’t spin or wring it. Lay it wet on a rack and ease it into shape.',
    marks: { horizontalLineCount: 2 },
    limits: { allowsSpin: false },
  }),
];
