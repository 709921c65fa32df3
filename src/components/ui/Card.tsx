import type { PropsWithChildren } from 'react';
import {
  StyleSheet,
  View,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import {
  radii,
  shadows,
  spacing,
  toneColorNames,
  type Tone,
} from '../../theme';
import { Touchable } from './Touchable';

type Props = PropsWithChildren<{
  onPress?: () => void;
  tone?: Tone;
  /** Makes a pressable card a checkbox, or a radio with `role="radio"`. */
  selected?: boolean;
  role?: Role;
  style?: StyleProp<ViewStyle>;
  'aria-label'?: string;
}>;

export function Card({
  onPress,
  tone,
  selected,
  role,
  style,
  ...viewProps
}: Props) {
  const { colors } = useTheme();
  const tint = tone && colors[toneColorNames[tone].background];
  const cardStyle = [
    styles.card,
    {
      backgroundColor: tint ?? colors.card,
      borderColor: tint ?? colors.border,
    },
    selected && {
      backgroundColor: colors.primaryTint,
      borderColor: colors.primary,
    },
    // An inset shadow thickens the border without moving the content.
    selected
      ? { boxShadow: `inset 0 0 0 1px ${colors.primary}` }
      : shadows.card,
    style,
  ];

  if (!onPress) return <View role={role} style={cardStyle} {...viewProps} />;
  return (
    <Touchable
      role={role ?? (selected === undefined ? 'button' : 'checkbox')}
      aria-checked={selected}
      onPress={onPress}
      style={cardStyle}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.card,
    borderWidth: 1,
    borderRadius: radii.card,
  },
});
