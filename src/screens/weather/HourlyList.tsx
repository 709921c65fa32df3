import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Button,
  Icon,
  type IconName,
  ListGroup,
  useIsCompactLayout,
} from '../../components/ui';
import { spacing } from '../../theme';
import { isDryingHour, MIN_INDOOR_RAIN_PERCENT } from './dryingVerdict';
import type { DayHour } from './forecastDays';
import { formatHour, formatPercent, formatTemperature } from './weatherLabels';

interface Props {
  hours: DayHour[];
  /** Earlier hours are collapsed. */
  firstHour: number;
}

function describeHour({
  localHour,
  tempC,
  precipProb,
  humidity,
}: DayHour): string {
  return [
    formatHour(localHour),
    tempC === null ? 'temperature unknown' : formatTemperature(tempC),
    `chance of rain ${precipProb === null ? 'unknown' : formatPercent(precipProb)}`,
    `humidity ${humidity === null ? 'unknown' : formatPercent(humidity)}`,
  ].join(', ');
}

function PercentValue({
  icon,
  percent,
  isHigh,
}: {
  icon: IconName;
  percent: number | null;
  isHigh?: boolean;
}) {
  const color = isHigh ? 'primary' : 'textSecondary';
  return (
    <View style={styles.percent}>
      <Icon name={icon} size={15} color={color} />
      <AppText variant={isHigh ? 'bodyStrong' : 'body'} color={color} tabular>
        {formatPercent(percent)}
      </AppText>
    </View>
  );
}

function HourRow({ hour }: { hour: DayHour }) {
  const isCompact = useIsCompactLayout();
  const isWet =
    hour.precipProb !== null && hour.precipProb >= MIN_INDOOR_RAIN_PERCENT;
  const halfStyle = [styles.half, !isCompact && styles.inlineHalf];
  return (
    <View
      accessible
      aria-label={describeHour(hour)}
      role="listitem"
      style={[styles.row, !isCompact && styles.inlineRow]}
    >
      <View style={halfStyle}>
        <AppText
          variant="bodyStrong"
          color={isDryingHour(hour) ? 'text' : 'textSecondary'}
          tabular
        >
          {formatHour(hour.localHour)}
        </AppText>
        <AppText variant="bodyMedium" tabular>
          {formatTemperature(hour.tempC)}
        </AppText>
      </View>
      <View style={halfStyle}>
        <PercentValue
          icon={isWet ? 'umbrella' : 'umbrella-outline'}
          percent={hour.precipProb}
          isHigh={isWet}
        />
        <PercentValue icon="water-outline" percent={hour.humidity} />
      </View>
    </View>
  );
}

export function HourlyList({ hours, firstHour }: Props) {
  const [isExpanded, setIsExpanded] = useState(false);
  const shownHours = isExpanded
    ? hours
    : hours.filter(hour => hour.localHour >= firstHour);
  return (
    <>
      <ListGroup role="list" aria-label="Hourly forecast">
        {shownHours.map(hour => (
          <HourRow key={hour.time} hour={hour} />
        ))}
      </ListGroup>
      {shownHours.length < hours.length && (
        <Button
          label="Show earlier hours"
          variant="text"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md, gap: spacing.xs },
  inlineRow: { flexDirection: 'row', gap: 40 },
  half: { flexDirection: 'row', justifyContent: 'space-between' },
  inlineHalf: { flex: 1 },
  percent: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
