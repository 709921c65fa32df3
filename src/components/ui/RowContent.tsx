import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing, type Tone } from '../../theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconBox } from './IconBox';
import { useIsCompactLayout } from './useIsCompactLayout';
import { useIsLargeText } from './useIsLargeText';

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

const MIN_INLINE_TEXT_WIDTH = 104;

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
  hasChevron,
}: RowContentProps & { hasChevron?: boolean }) {
  const isCompact = useIsCompactLayout();
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const isStacked =
    isCompact && (fontScale > 1 || Boolean(icon && (hasChevron || value)));
  return (
    <>
      {icon ? !isLargeText && <IconBox icon={icon} tone={iconTone} /> : leading}
      <View style={[styles.body, isStacked ? styles.stacked : styles.inline]}>
        <View style={isStacked ? styles.stackedTexts : styles.inlineTexts}>
          <AppText variant="cardTitle" color={destructive ? 'danger' : 'text'}>
            {title}
          </AppText>
          {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
        </View>
        {value ? (
          <AppText color="textSecondary" style={styles.value}>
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
  // A long value or a wide control wraps below the texts.
  inline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  inlineTexts: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_INLINE_TEXT_WIDTH },
  value: { flexShrink: 1 },
  stacked: { alignItems: 'flex-start', gap: spacing.xs },
  stackedTexts: { alignSelf: 'stretch' },
});
