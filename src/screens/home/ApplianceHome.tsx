import { usePrefetchQuery, useQueryClient } from '@tanstack/react-query';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Appliance } from '../../api/generated';
import {
  FocusedStatusBar,
  PullToRefresh,
  useIsCompactLayout,
} from '../../components/ui';
import { useTheme } from '../../context/ThemeContext';
import { historyQueryOptions } from '../../queries/history';
import { spacing } from '../../theme';
import { hasFeature } from '../../utils/hasFeature';
import { CareTile } from './CareTile';
import { HomeLinks } from './HomeLinks';
import { StatusSection } from './StatusSection';
import { SupplyTile } from './SupplyTile';
import { WeatherStrip } from './WeatherStrip';

export function ApplianceHome({ appliance }: { appliance: Appliance }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactLayout();
  const queryClient = useQueryClient();
  // The usual course renders only after the status; its request must not wait for that one.
  usePrefetchQuery(historyQueryOptions(appliance.id));

  const hasCare = hasFeature(appliance, 'careNotice');
  const hasSupplies =
    hasFeature(appliance, 'autoDose') || hasFeature(appliance, 'ordering');
  const layout = hasCare && hasSupplies && !isCompact ? 'tile' : 'row';

  return (
    // The header color stays behind the status bar and fills the gap of a pull to refresh.
    <View
      style={[
        styles.fill,
        { paddingTop: insets.top, backgroundColor: colors.header },
      ]}
    >
      <FocusedStatusBar style="light" />
      <View
        style={[
          styles.overscrollBackground,
          { backgroundColor: colors.background },
        ]}
      />
      <ScrollView
        contentContainerStyle={[
          styles.content,
          { backgroundColor: colors.background },
        ]}
        refreshControl={
          <PullToRefresh
            tintColor={colors.onHeader}
            onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
          />
        }
      >
        <StatusSection appliance={appliance} />
        <View style={styles.sections}>
          <WeatherStrip />
          {(hasCare || hasSupplies) && (
            <View
              style={[styles.tiles, layout === 'tile' && styles.inlineTiles]}
            >
              {hasCare && <CareTile appliance={appliance} layout={layout} />}
              {hasSupplies && (
                <SupplyTile appliance={appliance} layout={layout} />
              )}
            </View>
          )}
          <HomeLinks appliance={appliance} />
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overscrollBackground: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    height: '50%',
  },
  content: { flexGrow: 1 },
  sections: {
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.xxl,
  },
  tiles: { gap: spacing.md },
  inlineTiles: { flexDirection: 'row' },
});
