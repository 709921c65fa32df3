import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { MIN_TOUCH_TARGET, radii, spacing, type ColorName } from '../../theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { TextIcon } from './TextIcon';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

type ButtonVariant =
  | 'primary'
  | 'secondary'
  | 'danger'
  | 'success'
  | 'accent'
  | 'text'
  | 'dangerText';

interface Props {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
  'aria-label'?: string;
}

interface ButtonColors {
  foreground: ColorName;
  background?: ColorName;
}

const variantColors: Record<ButtonVariant, ButtonColors> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'primary', background: 'primaryTint' },
  danger: { foreground: 'onStatus', background: 'danger' },
  success: { foreground: 'onStatus', background: 'success' },
  accent: { foreground: 'onAccent', background: 'accent' },
  text: { foreground: 'primary' },
  dangerText: { foreground: 'danger' },
};

function getButtonColors(
  variant: ButtonVariant,
  isDisabled: boolean,
): ButtonColors {
  const enabledColors = variantColors[variant];
  if (!isDisabled) return enabledColors;
  return {
    foreground: 'textSecondary',
    background: enabledColors.background && 'neutralTint',
  };
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  loading = false,
  disabled = false,
  compact,
  style,
  'aria-label': accessibleName = label,
}: Props) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { foreground, background } = getButtonColors(
    variant,
    disabled && !loading,
  );
  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        (compact || !background) && styles.compact,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {loading && <ActivityIndicator color={colors[foreground]} aria-hidden />}
      {icon && !loading && !isLargeText && (
        <TextIcon name={icon} size={18} color={foreground} />
      )}
      <AppText
        variant={compact ? 'bodyStrong' : 'cardTitle'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    minWidth: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: { minHeight: MIN_TOUCH_TARGET },
  label: { flexShrink: 1 },
});
