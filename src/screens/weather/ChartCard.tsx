import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card } from '../../components/ui';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme';
import { getTemperatureUnit } from '../../utils/temperature';

export function ChartCard({
  title,
  children,
}: PropsWithChildren<{ title: string }>) {
  const { colors } = useTheme();
  return (
    <Card>
      <View style={styles.header}>
        <AppText variant="section" role="heading" style={styles.title}>
          {title}
        </AppText>
        <View aria-hidden style={styles.legend}>
          <View style={styles.legendEntry}>
            <View
              style={[styles.lineKey, { backgroundColor: colors.chartLine }]}
            />
            <AppText variant="secondary">{`Temp ${getTemperatureUnit()}`}</AppText>
          </View>
          <View style={styles.legendEntry}>
            <View
              style={[styles.barKey, { backgroundColor: colors.chartBar }]}
            />
            <AppText variant="secondary">Rain</AppText>
          </View>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { flexShrink: 1 },
  legend: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
  },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  lineKey: { width: 14, height: 3, borderRadius: 2 },
  barKey: { width: 8, height: 8, borderRadius: 2 },
});
