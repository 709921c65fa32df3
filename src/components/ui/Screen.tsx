import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme';
import { FocusedStatusBar } from './FocusedStatusBar';
import { Footer } from './Footer';
import { FormScrollView } from './FormScrollView';
import { KeyboardFrame } from './KeyboardFrame';
import { PullToRefresh } from './PullToRefresh';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

type Props = PropsWithChildren<ScreenHeaderProps> & {
  /** Fixed below the header. */
  top?: ReactNode;
  /** Fixed above the keyboard or the home indicator. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls itself. */
  scroll?: boolean;
  padded?: boolean;
  onRefresh?: () => Promise<unknown>;
};

export const screenContentStyle: ViewStyle = {
  flexGrow: 1,
  gap: spacing.md,
  paddingHorizontal: spacing.screen,
  paddingTop: spacing.lg,
  paddingBottom: spacing.xxl,
};

export function Screen({
  children,
  top,
  footer,
  scroll = true,
  padded = true,
  onRefresh,
  ...headerProps
}: Props) {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  // The tab bar already covers the bottom inset.
  const bottomInset = headerProps.isTab ? 0 : insets.bottom;
  const bodyStyle = [styles.body, { paddingBottom: footer ? 0 : bottomInset }];
  const innerStyle = padded ? screenContentStyle : styles.body;

  return (
    <KeyboardFrame
      hasBottomInset={!headerProps.isTab}
      style={{ backgroundColor: colors.background }}
    >
      <FocusedStatusBar style={isDark ? 'light' : 'dark'} />
      <ScreenHeader {...headerProps} />
      {top}
      {scroll ? (
        <FormScrollView
          refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
          style={styles.fill}
          contentContainerStyle={bodyStyle}
        >
          <View style={innerStyle}>{children}</View>
        </FormScrollView>
      ) : (
        <View style={[styles.fill, bodyStyle]}>
          <View style={[styles.fill, innerStyle]}>{children}</View>
        </View>
      )}
      {footer ? (
        <View
          style={[
            styles.footer,
            {
              paddingBottom: bottomInset,
              backgroundColor: colors.card,
              borderColor: colors.border,
            },
          ]}
        >
          <Footer>{footer}</Footer>
        </View>
      ) : null}
    </KeyboardFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  body: { flexGrow: 1 },
  footer: { borderTopWidth: 1 },
});
