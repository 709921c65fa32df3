import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { MAX_FONT_SCALE, radii, spacing, typography } from '../../theme';
import { Icon, type IconName } from './Icon';
import { useIsLargeText } from './useIsLargeText';

export type InputFrameProps = Omit<TextInputProps, 'style'> & {
  icon?: IconName;
  trailing?: ReactNode;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
};

/** The bordered input that TextField and SearchField share. */
export function InputFrame({
  icon,
  trailing,
  isInvalid,
  onFocus,
  onBlur,
  ...inputProps
}: InputFrameProps) {
  const { colors, isDark } = useTheme();
  const isLargeText = useIsLargeText();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.borderStrong;
  const borderColor = isInvalid ? colors.danger : validBorderColor;
  return (
    <View
      style={[
        styles.frame,
        {
          backgroundColor: colors.card,
          borderColor,
        },
        isFocused && { boxShadow: `inset 0 0 0 1px ${borderColor}` },
      ]}
    >
      {icon && !isLargeText && <Icon name={icon} color="textSecondary" />}
      <TextInput
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, { color: colors.text }]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.card,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingVertical: spacing.sm,
    paddingRight: spacing.sm,
    // The frame's border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
