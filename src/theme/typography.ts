import type { TextStyle } from 'react-native';

// Android ignores fontWeight on a font loaded at run time, so each weight is a family.
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

const { regular, medium, semiBold, bold } = fontFamilies;

export const typography = {
  display: {
    fontFamily: bold,
    fontSize: 48,
    lineHeight: 58,
    letterSpacing: -1.5,
  },
  hero: { fontFamily: bold, fontSize: 32, lineHeight: 40, letterSpacing: -0.8 },
  title: {
    fontFamily: bold,
    fontSize: 22,
    lineHeight: 30,
    letterSpacing: -0.4,
  },
  headerTitle: { fontFamily: semiBold, fontSize: 17, lineHeight: 24 },
  section: { fontFamily: semiBold, fontSize: 16, lineHeight: 24 },
  cardTitle: { fontFamily: semiBold, fontSize: 15, lineHeight: 22 },
  input: { fontFamily: regular, fontSize: 16 },
  lead: { fontFamily: regular, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: regular, fontSize: 14, lineHeight: 21 },
  bodyMedium: { fontFamily: medium, fontSize: 14, lineHeight: 21 },
  bodyStrong: { fontFamily: semiBold, fontSize: 14, lineHeight: 21 },
  secondary: { fontFamily: regular, fontSize: 13, lineHeight: 20 },
  label: { fontFamily: semiBold, fontSize: 13, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 18 },
  captionStrong: { fontFamily: semiBold, fontSize: 12, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 2;
