import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing, type Tone } from '../../theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconBox } from './IconBox';
import { useIsCompactLayout } from './useIsCompactLayout';

export interface RowContentProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  iconTone?: Tone;
  leading?: ReactNode;
  value?: string | null;
  trailing?: ReactNode;
  destructive?: boolean;
}

// Above this text scale a decorative icon would force words to break.
const MAX_FONT_SCALE_WITH_ICON = 1.5;

/** The icon, texts and details that every kind of row shares. */
export function RowContent({
  title,
  subtitle,
  icon,
  destructive,
  iconTone = destructive ? 'danger' : 'primary',
  leading,
  value,
  trailing,
}: RowContentProps) {
  const isCompact = useIsCompactLayout();
  const hasIconSpace =
    useWindowDimensions().fontScale <= MAX_FONT_SCALE_WITH_ICON;
  return (
    <>
      {icon ? hasIconSpace && <IconBox icon={icon} tone={iconTone} /> : leading}
      <View style={[styles.body, isCompact ? styles.stacked : styles.inline]}>
        <View style={isCompact ? styles.stackedTexts : styles.inlineTexts}>
          <AppText variant="cardTitle" color={destructive ? 'danger' : 'text'}>
            {title}
          </AppText>
          {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
        </View>
        {value ? (
          <AppText
            color="textSecondary"
            align={isCompact ? 'left' : 'right'}
            style={!isCompact && styles.inlineValue}
          >
            {value}
          </AppText>
        ) : null}
        {trailing ? <View>{trailing}</View> : null}
      </View>
    </>
  );
}

export const rowStyles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  disabled: { opacity: 0.5 },
});

const styles = StyleSheet.create({
  body: { flex: 1 },
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  inlineTexts: { flex: 1 },
  inlineValue: { maxWidth: '60%' },
  stacked: { alignItems: 'flex-start', gap: spacing.xs },
  stackedTexts: { alignSelf: 'stretch' },
});
