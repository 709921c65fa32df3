import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { MIN_HEADER_HEIGHT, MIN_TOUCH_TARGET, spacing } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  headerRight?: ReactNode;
  /** Replaces the default back action; `null` hides the back button. */
  onBack?: (() => void) | null;
  /** A tab's root: a large leading title and no back button. */
  isTab?: boolean;
}

export function ScreenHeader({
  title,
  subtitle,
  headerRight,
  onBack,
  isTab,
}: ScreenHeaderProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const defaultBackAction = navigation.canGoBack()
    ? () => navigation.goBack()
    : null;
  const backAction = onBack === undefined ? defaultBackAction : onBack;
  const align = isTab ? 'left' : 'center';

  return (
    <View
      style={[
        styles.header,
        {
          paddingTop: insets.top,
          backgroundColor: colors.card,
          borderColor: colors.border,
        },
      ]}
    >
      <View style={styles.row}>
        {!isTab && (
          <View style={styles.slot}>
            {backAction && (
              <IconButton
                icon="chevron-back"
                label="Back"
                onPress={backAction}
              />
            )}
          </View>
        )}
        <View style={[styles.titles, isTab && styles.tabTitles]}>
          <AppText
            role={title ? 'heading' : undefined}
            variant={isTab ? 'title' : 'headerTitle'}
            align={align}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant="caption"
              align={align}
              maxFontSizeMultiplier={1.4}
            >
              {subtitle}
            </AppText>
          ) : null}
        </View>
        <View style={styles.slot}>{headerRight}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1 },
  row: {
    minHeight: MIN_HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  slot: { minWidth: MIN_TOUCH_TARGET },
  titles: { flex: 1 },
  tabTitles: { paddingLeft: spacing.md },
});
