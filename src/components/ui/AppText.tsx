import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import {
  MAX_FONT_SCALE,
  typography,
  type ColorName,
  type TextVariant,
} from '../../theme';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Equal-width digits, so that a changing time keeps its width. */
  tabular?: boolean;
};

function getDefaultColor(variant: TextVariant): ColorName {
  return variant === 'secondary' || variant === 'caption'
    ? 'textSecondary'
    : 'text';
}

export function AppText({
  variant = 'body',
  color = getDefaultColor(variant),
  align,
  tabular,
  style,
  ...textProps
}: Props) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
