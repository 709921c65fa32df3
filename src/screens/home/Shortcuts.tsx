import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  AppText,
  type IconName,
  TextIcon,
  Touchable,
} from '../../components/ui';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme';

const MIN_WIDTH = 84;

type Props = {
  label: string;
  icon: IconName;
  onPress: () => void;
  disabled?: boolean;
};

export function ShortcutRow({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

export function Shortcut({ label, icon, onPress, disabled = false }: Props) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const color = disabled ? 'textSecondary' : 'primary';
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.shortcut,
        {
          flexBasis: MIN_WIDTH * fontScale,
          backgroundColor: disabled ? colors.neutralTint : colors.primaryTint,
        },
      ]}
    >
      <TextIcon name={icon} size={22} color={color} />
      <AppText variant="label" color={color} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  shortcut: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: 10,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
  },
});
