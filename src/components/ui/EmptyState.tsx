import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Illustration, type IllustrationName } from '../illustrations';
import { AppText } from './AppText';
import { Button } from './Button';
import { useIsCompactLayout } from './useIsCompactLayout';
import { useIsLargeText } from './useIsLargeText';

type Props = PropsWithChildren<{
  illustration: IllustrationName;
  title: string;
  message?: string;
  actionLabel?: string;
  onAction?: () => void;
  /** For one section of a screen: smaller, and does not fill the free height. */
  compact?: boolean;
}>;

export function EmptyState({
  illustration,
  title,
  message,
  actionLabel,
  onAction,
  compact,
  children,
}: Props) {
  const isCompactLayout = useIsCompactLayout();
  const isLargeText = useIsLargeText();
  const fullWidth = isCompactLayout ? 180 : 240;
  return (
    <View style={[styles.container, !compact && styles.filling]}>
      <Illustration name={illustration} width={compact ? 140 : fullWidth} />
      <View style={[styles.texts, isLargeText && styles.wide]}>
        <AppText
          variant={compact ? 'cardTitle' : 'headerTitle'}
          role="heading"
          align="center"
        >
          {title}
        </AppText>
        {message ? (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        ) : null}
      </View>
      <View style={[styles.actions, isLargeText && styles.wide]}>
        {actionLabel && onAction && (
          <Button
            label={actionLabel}
            variant={compact ? 'secondary' : 'primary'}
            compact={compact}
            onPress={onAction}
          />
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.lg, paddingTop: spacing.lg },
  filling: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingBottom: spacing.xxl,
  },
  texts: { maxWidth: 280, gap: spacing.xs },
  actions: { width: '100%', maxWidth: 260, gap: spacing.sm },
  wide: { maxWidth: '100%' },
});
