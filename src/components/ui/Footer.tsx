import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '../../theme';

const MAX_WINDOW_HEIGHT_RATIO = 0.55;

/** The fixed actions of a screen or sheet. Scrolls when large text would make it cover the content. */
export function Footer({ children }: PropsWithChildren) {
  const { height } = useWindowDimensions();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      persistentScrollbar
      keyboardShouldPersistTaps="handled"
      style={[styles.footer, { maxHeight: height * MAX_WINDOW_HEIGHT_RATIO }]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  footer: { flexGrow: 0, flexShrink: 0 },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
});
