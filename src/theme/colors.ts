export const lightColors = {
  background: '#F6F8FB',
  card: '#FFFFFF',
  border: '#E5E7EB',
  borderStrong: '#848E9D',
  text: '#111827',
  textSecondary: '#5B6472',
  primary: '#0358A8',
  onPrimary: '#FFFFFF',
  primaryTint: '#E8F1FB',
  accent: '#F4C901',
  onAccent: '#111827',
  success: '#065F46',
  successTint: '#D1FAE5',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  neutralTint: '#E8ECF2',
  onStatus: '#FFFFFF',
  switchThumb: '#FFFFFF',
  scrim: '#0F172A99',

  header: '#0358A8',
  headerEnd: '#02478A',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#E6F0FB',
  headerTile: '#FFFFFF1F',
  headerTileBorder: '#FFFFFF33',
  headerTrack: '#FFFFFF30',
  headerOnline: '#6EE7B7',
  headerOffline: '#FCD34D',
  headerDanger: '#FCA5A5',
  dialFace: '#023D79',
  dialWater: '#2A6FB8',
  dialWaterBack: '#17569B',
  dialStale: '#A3B1C6',

  chartBar: '#3B93EE',
  chartLine: '#C2690A',
  chartBand: '#E3FCEF',
  tankLow: '#F59E0B',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#0F172A',
  card: '#1E293B',
  border: '#334155',
  borderStrong: '#70809A',
  text: '#F1F5F9',
  textSecondary: '#A3B1C6',
  primary: '#7DB8F5',
  onPrimary: '#0F172A',
  primaryTint: '#1B3556',
  success: '#6EE7B7',
  successTint: '#0B3B2E',
  warning: '#FCD34D',
  warningTint: '#44330B',
  danger: '#FCA5A5',
  dangerTint: '#4C1D1D',
  neutralTint: '#334155',
  onStatus: '#0F172A',
  scrim: '#020617B8',

  header: '#0B3563',
  headerEnd: '#092B52',
  dialFace: '#062750',
  dialWater: '#1F5C9E',
  dialWaterBack: '#134278',

  chartBar: '#5AAEFF',
  chartLine: '#FBBF24',
  chartBand: '#153A3A',
};

export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'neutral';

export const toneColorNames = {
  primary: { foreground: 'primary', background: 'primaryTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  neutral: { foreground: 'textSecondary', background: 'neutralTint' },
} as const satisfies Record<
  Tone,
  { foreground: ColorName; background: ColorName }
>;
