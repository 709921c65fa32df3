import {
  type ColorName,
  darkColors,
  lightColors,
  toneColorNames,
} from './colors';

type Pair = [foreground: ColorName, background: ColorName];

function parseColor(hex: string) {
  const [red, green, blue, alpha = 1] = (hex.match(/\w\w/g) ?? []).map(
    byte => parseInt(byte, 16) / 255,
  );
  return { channels: [red, green, blue] as number[], alpha };
}

/** A translucent `hex` is composited over `backdropHex`. */
function getLuminance(hex: string, backdropHex: string) {
  const { channels, alpha } = parseColor(hex);
  const backdrop = parseColor(backdropHex).channels;
  const [red = 0, green = 0, blue = 0] = channels
    .map((channel, index) => channel * alpha + backdrop[index]! * (1 - alpha))
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(
  foregroundHex: string,
  backgroundHex: string,
  backdropHex: string,
) {
  const luminances = [foregroundHex, backgroundHex].map(hex =>
    getLuminance(hex, backdropHex),
  );
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function createPairs(foregrounds: ColorName[], backgrounds: ColorName[]) {
  return foregrounds.flatMap(foreground =>
    backgrounds.map((background): Pair => [foreground, background]),
  );
}

const TEXT_PAIRS: Pair[] = [
  ...createPairs(
    ['text', 'textSecondary', 'primary', 'success', 'warning', 'danger'],
    ['background', 'card'],
  ),
  ...createPairs(
    ['text', 'textSecondary'],
    ['primaryTint', 'successTint', 'warningTint', 'dangerTint', 'chartBand'],
  ),
  ...Object.values(toneColorNames).map(({ foreground, background }): Pair => [
    foreground,
    background,
  ]),
  ...createPairs(
    ['onStatus'],
    ['primary', 'success', 'warning', 'danger', 'textSecondary'],
  ),
  ...createPairs(
    ['onHeader', 'onHeaderSecondary'],
    ['header', 'headerEnd', 'headerTile', 'dialFace'],
  ),
  ['onHeader', 'dialWater'],
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
];

const GRAPHIC_PAIRS: Pair[] = [
  ...createPairs(['borderStrong', 'chartBar', 'chartLine'], ['card']),
  ...createPairs(
    ['accent', 'headerOnline', 'headerOffline', 'headerDanger', 'dialStale'],
    ['header'],
  ),
];

it('computes a contrast ratio of 21 for black on white', () => {
  expect(getContrastRatio('#000000', '#FFFFFF', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_themeName, colors) => {
  it.each(TEXT_PAIRS)(
    'gives %s text on %s a contrast of at least 4.5',
    (foreground, background) => {
      expect(
        getContrastRatio(colors[foreground], colors[background], colors.header),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  it.each(GRAPHIC_PAIRS)(
    'gives %s graphics on %s a contrast of at least 3',
    (foreground, background) => {
      expect(
        getContrastRatio(colors[foreground], colors[background], colors.header),
      ).toBeGreaterThanOrEqual(3);
    },
  );
});
