import type { Theme as NavigationTheme } from '@react-navigation/native';
import {
  darkArtworkColors,
  lightArtworkColors,
  type ArtworkColors,
} from './artworkColors';
import { darkColors, lightColors, type Colors } from './colors';
import { fontFamilies } from './typography';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  artworkColors: ArtworkColors;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  artworkColors: lightArtworkColors,
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  artworkColors: darkArtworkColors,
};

export function createNavigationTheme({
  isDark,
  colors,
}: Theme): NavigationTheme {
  return {
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.card,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
    fonts: {
      regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
      medium: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
      bold: { fontFamily: fontFamilies.semiBold, fontWeight: 'normal' },
      heavy: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
    },
  };
}
