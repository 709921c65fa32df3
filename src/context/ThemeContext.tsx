import AsyncStorage from '@react-native-async-storage/async-storage';
import { useFonts } from 'expo-font';
import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';
import { Appearance as NativeAppearance, useColorScheme } from 'react-native';
import { z } from 'zod';
import { darkTheme, lightTheme, type Theme } from '../theme';
import { fontAssets } from '../theme/fontAssets';
import { useRequiredContext } from './useRequiredContext';

const APPEARANCE_STORAGE_KEY = 'spinwell.appearance';
const appearanceSchema = z.enum(['system', 'light', 'dark']).catch('system');

export type Appearance = z.infer<typeof appearanceSchema>;

interface ThemeContextValue extends Theme {
  appearance: Appearance;
  setAppearance: (appearance: Appearance) => Promise<void>;
}

const ThemeContext = createContext<ThemeContextValue | null>(null);
ThemeContext.displayName = 'ThemeContext';

/** Renders its children once the fonts and the stored appearance have loaded. */
export function ThemeProvider({ children }: PropsWithChildren) {
  const systemColorScheme = useColorScheme();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [appearance, setAppearance] = useState<Appearance | null>(null);

  useEffect(() => {
    AsyncStorage.getItem(APPEARANCE_STORAGE_KEY).then(
      storedValue => setAppearance(appearanceSchema.parse(storedValue)),
      () => setAppearance('system'),
    );
  }, []);

  // Native pickers, dialogs and the share sheet follow the in-app choice too.
  useEffect(() => {
    if (!appearance) return;
    NativeAppearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance,
    );
  }, [appearance]);

  const value = useMemo<ThemeContextValue | null>(() => {
    if (!appearance) return null;
    const colorScheme =
      appearance === 'system' ? systemColorScheme : appearance;
    return {
      ...(colorScheme === 'dark' ? darkTheme : lightTheme),
      appearance,
      setAppearance: nextAppearance => {
        setAppearance(nextAppearance);
        return AsyncStorage.setItem(APPEARANCE_STORAGE_KEY, nextAppearance);
      },
    };
  }, [appearance, systemColorScheme]);

  // After a font error the app remains usable in the system font.
  if (!value || !(areFontsLoaded || fontError)) return null;
  return <ThemeContext value={value}>{children}</ThemeContext>;
}

export function useTheme() {
  return useRequiredContext(ThemeContext);
}
