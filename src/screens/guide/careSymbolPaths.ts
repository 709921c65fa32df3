import type {
  CareCategory,
  CareSymbol,
} from '../../utils/care/careSymbolTypes';

// Every coordinate is in a 48 × 48 view box.

interface BaseShape {
  path: string;
  /** Where text and dots are centered. */
  centerX: number;
  centerY: number;
  fontSize: number;
}

const SQUARE_PATH = 'M8 8H40V40H8Z';
const CROSS_PATH = 'M5 5L43 41M43 5L5 41';
const DIAGONALS_PATH = 'M28.5 15.1L14.5 39M33.2 23.1L23.9 39';
const SHADE_PATH = 'M8 19L19 8';
export const CROSSED_STEAM_PATH =
  'M20.5 35L17.5 46.5M28.5 35L31.5 46.5M12.5 36.5L36.5 45.5M36.5 36.5L12.5 45.5';
const WAVE_PATH = 'M7 15.5q4.25 5 8.5 0q4.25 5 8.5 0q4.25 5 8.5 0q4.25 5 8.5 0';
const WAVE_BESIDE_HAND_PATH = 'M7 15.5q3.5 4.5 7.5 .5M34.5 16.5q3.3 3 6.5 -1';
const FIRST_BAR_Y = 40;
const BAR_SPACING = 4.2;
const LINE_SPACING = 8;

export const HAND_PATH = [
  'M22 5V9L15.8 19.4a1.5 1.5 0 0 0 2.5 1.6L20.6 17.6',
  'V28.5a1.45 1.45 0 0 0 2.9 0V21.5',
  'V30.3a1.45 1.45 0 0 0 2.9 0V21.5',
  'V29.2a1.45 1.45 0 0 0 2.9 0V21.5',
  'V26.4a1.35 1.35 0 0 0 2.7 0V14L30 9V5',
].join('');

function createCirclePath(centerY: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${24 - radius} ${centerY}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

function createShape(
  path: string,
  overrides: Partial<BaseShape> = {},
): BaseShape {
  return { path, centerX: 24, centerY: 24, fontSize: 17, ...overrides };
}

const CLEANING_SHAPE = createShape(createCirclePath(22, 14.5), { centerY: 22 });

export const BASE_SHAPES: Record<CareCategory, BaseShape> = {
  washing: createShape('M5.8 10L11 35.5H37L42.2 10', {
    centerY: 27,
    fontSize: 13,
  }),
  bleaching: createShape('M24 7.5L42.5 39H5.5Z'),
  tumbleDrying: createShape(SQUARE_PATH + createCirclePath(24, 15)),
  naturalDrying: createShape(SQUARE_PATH),
  ironing: createShape(
    'M15 11.5H35Q38 11.5 38.6 14.5L42.5 33H5.5Q7 19 19 19H39.5',
    {
      centerX: 25,
      centerY: 26.2,
    },
  ),
  dryCleaning: CLEANING_SHAPE,
  wetCleaning: CLEANING_SHAPE,
};

export function getCenteredOffsets(
  count: number | undefined,
  spacing: number,
): number[] {
  const length = count ?? 0;
  return Array.from(
    { length },
    (_, index) => (index - (length - 1) / 2) * spacing,
  );
}

export function getMarkPaths({ category, marks }: CareSymbol): string[] {
  const paths = [
    ...Array.from(
      { length: marks.barCount ?? 0 },
      (_, index) => `M11 ${FIRST_BAR_Y + index * BAR_SPACING}H37`,
    ),
    ...getCenteredOffsets(marks.verticalLineCount, LINE_SPACING).map(
      offset => `M${24 + offset} 15V33`,
    ),
    ...getCenteredOffsets(marks.horizontalLineCount, LINE_SPACING).map(
      offset => `M15 ${24 + offset}H33`,
    ),
  ];
  if (category === 'washing')
    paths.push(marks.hasHand ? WAVE_BESIDE_HAND_PATH : WAVE_PATH);
  if (marks.hasDiagonals) paths.push(DIAGONALS_PATH);
  if (marks.hasShade) paths.push(SHADE_PATH);
  if (marks.isCrossed) paths.push(CROSS_PATH);
  return paths;
}
