import { format, parseISO } from 'date-fns';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MonthlyUsage } from '../../api/generated';
import { AppText, Card, SegmentedControl } from '../../components/ui';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme';
import {
  formatCount,
  formatEnergy,
  formatKilowattHours,
  formatWater,
} from './runLabels';

type Metric = Exclude<keyof MonthlyUsage, 'month'>;

const METRIC_OPTIONS: { value: Metric; label: string }[] = [
  { value: 'loadCount', label: 'Loads' },
  { value: 'energyWh', label: 'Energy' },
  { value: 'waterLiters', label: 'Water' },
];

const METRIC_FORMATS: Record<
  Metric,
  Record<'formatNumber' | 'formatWithUnit', (value: number) => string>
> = {
  loadCount: {
    formatNumber: formatCount,
    formatWithUnit: count => (count === 1 ? '1 load' : `${count} loads`),
  },
  energyWh: { formatNumber: formatKilowattHours, formatWithUnit: formatEnergy },
  waterLiters: { formatNumber: formatCount, formatWithUnit: formatWater },
};

const MAX_BAR_HEIGHT = 76;
const MIN_BAR_HEIGHT = 3;
// Six labels share one row, so they cannot grow with the text size as the headline does.
const MAX_LABEL_SCALE = 1.15;

/** `months` is oldest first and ends with the current month. */
export function UsageChart({ months }: { months: MonthlyUsage[] }) {
  const { colors } = useTheme();
  const [metric, setMetric] = useState<Metric>('loadCount');
  const { formatNumber, formatWithUnit } = METRIC_FORMATS[metric];
  const currentMonth = months[months.length - 1];
  const maxValue = Math.max(1, ...months.map(usage => usage[metric]));
  if (!currentMonth) return null;

  return (
    <Card>
      <View accessible>
        <AppText variant="secondary">This month</AppText>
        <AppText variant="title" tabular>
          {formatWithUnit(currentMonth[metric])}
        </AppText>
      </View>
      <View style={styles.bars}>
        {months.map(usage => {
          const month = parseISO(usage.month);
          const value = usage[metric];
          const isCurrent = usage === currentMonth;
          const labelProps = {
            variant: isCurrent ? 'captionStrong' : 'caption',
            maxFontSizeMultiplier: MAX_LABEL_SCALE,
          } as const;
          return (
            <View
              key={usage.month}
              accessible
              role="img"
              aria-label={`${format(month, 'MMMM')}: ${formatWithUnit(value)}`}
              style={styles.column}
            >
              <AppText {...labelProps} tabular>
                {formatNumber(value)}
              </AppText>
              <View
                style={[
                  styles.bar,
                  {
                    height: Math.max(
                      MIN_BAR_HEIGHT,
                      (value / maxValue) * MAX_BAR_HEIGHT,
                    ),
                    backgroundColor:
                      value === 0 ? colors.borderStrong : colors.primary,
                  },
                  !isCurrent && styles.pastBar,
                ]}
              />
              <AppText {...labelProps}>{format(month, 'MMM')}</AppText>
            </View>
          );
        })}
      </View>
      <SegmentedControl
        label="Show by month"
        options={METRIC_OPTIONS}
        value={metric}
        onChange={setMetric}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  pastBar: { opacity: 0.45 },
  bar: { width: '62%', maxWidth: 36, borderRadius: 6 },
});
