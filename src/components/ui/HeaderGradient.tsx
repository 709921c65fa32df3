import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';
import { useTheme } from '../../context/ThemeContext';

export function HeaderGradient({ style, ...viewProps }: ViewProps) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.header, colors.headerEnd]}
      style={[{ backgroundColor: colors.header }, style]}
      {...viewProps}
    />
  );
}
