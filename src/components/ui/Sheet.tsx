import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { Animated, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { DoubleTapGuard } from './DoubleTapGuard';
import { Footer } from './Footer';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { KeyboardFrame } from './KeyboardFrame';
import { useEntranceProgress } from './useEntranceProgress';

type PanelProps = PropsWithChildren<{
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** False when the content is a list that scrolls itself. */
  scroll?: boolean;
}>;

/**
 * iOS presents one modal at a time, and not while another animates out. The
 * Modal therefore has no native animation and the panel animates its own entrance.
 */
export function Sheet({
  visible,
  ...panelProps
}: PanelProps & { visible: boolean }) {
  // A Modal would stay above the screen that a tapped push or a link opens.
  const isFocused = useIsFocused();
  if (!visible || !isFocused) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={panelProps.title}
      onRequestClose={panelProps.onClose}
    >
      <DoubleTapGuard style={styles.fill}>
        <SheetPanel {...panelProps} />
      </DoubleTapGuard>
    </Modal>
  );
}

function SheetPanel({
  title,
  onClose,
  footer,
  scroll = true,
  children,
}: PanelProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const progress = useEntranceProgress();
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [320, 0],
  });

  return (
    <KeyboardFrame
      style={[styles.frame, { paddingTop: insets.top + spacing.xxl }]}
    >
      <Animated.View
        aria-hidden
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: colors.scrim, opacity: progress },
        ]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          {
            paddingBottom: insets.bottom + (footer ? 0 : spacing.md),
            backgroundColor: colors.card,
            transform: [{ translateY }],
          },
        ]}
      >
        <View style={styles.header}>
          <AppText
            variant="headerTitle"
            role="heading"
            maxFontSizeMultiplier={1.7}
            style={styles.title}
          >
            {title}
          </AppText>
          <IconButton
            icon="close"
            label="Close"
            color="textSecondary"
            onPress={onClose}
          />
        </View>
        {scroll ? (
          <FormScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {children}
          </FormScrollView>
        ) : (
          <View style={[styles.content, styles.shrinking]}>{children}</View>
        )}
        {footer ? <Footer>{footer}</Footer> : null}
      </Animated.View>
    </KeyboardFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    paddingLeft: spacing.screen,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.sm,
  },
  shrinking: { flexShrink: 1 },
});
