import { NavigationContext } from '@react-navigation/native';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import {
  MIN_TOUCH_TARGET,
  radii,
  spacing,
  toneColorNames,
  type Tone,
} from '../../theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { TextIcon } from './TextIcon';
import { toneIcons } from './toneIcons';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  message: string;
  tone?: Tone;
  title?: string;
  icon?: IconName;
  actionLabel?: string;
  /** Replaces the chevron of an action that does not navigate. */
  actionIcon?: IconName;
  onAction?: () => void;
}

export function Banner({
  message,
  tone = 'primary',
  title,
  icon = toneIcons[tone],
  actionLabel,
  actionIcon = 'chevron-forward',
  onAction,
}: Props) {
  const { colors } = useTheme();
  const { foreground, background } = toneColorNames[tone];
  const isAlert = tone === 'danger' || tone === 'warning';
  const fullText = title ? `${title}. ${message}` : message;
  // Covered screens stay mounted, and each would announce the same lost connection.
  const isCovered = use(NavigationContext)?.isFocused() === false;
  useAnnouncement(isAlert && !isCovered ? fullText : null, { onMount: true });

  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <TextIcon name={icon} color={foreground} />
      <View style={styles.texts}>
        {title && (
          <AppText variant="bodyStrong" color={foreground}>
            {title}
          </AppText>
        )}
        <AppText
          variant={title ? 'secondary' : 'bodyMedium'}
          color={foreground}
        >
          {message}
        </AppText>
        {actionLabel && onAction && (
          <Touchable onPress={() => onAction()} style={styles.action}>
            <AppText
              variant="bodyStrong"
              color={foreground}
              style={styles.actionLabel}
            >
              {actionLabel}
            </AppText>
            <TextIcon name={actionIcon} size={14} color={foreground} />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.card,
    borderRadius: radii.card,
  },
  texts: { flex: 1 },
  action: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    marginBottom: -spacing.md,
  },
  actionLabel: { flexShrink: 1 },
});
