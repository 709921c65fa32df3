import { type PropsWithChildren, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  AppText,
  type IconName,
  ListGroup,
  SectionTitle,
  TextIcon,
  useIsLargeText,
} from '../../components/ui';
import { spacing } from '../../theme';
import { isDryingHour, isWetHour } from './dryingVerdict';
import type { DayHour } from './forecastDays';
import { formatHour, formatPercent, formatTemperature } from './weatherLabels';

interface Props {
  hours: DayHour[];
  /** Earlier hours are collapsed. */
  firstHour: number;
}

const MIN_PAIR_WIDTH = 120;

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

/** With large text, a row's two pairs of columns wrap onto two lines. */
function ColumnPair({ children }: PropsWithChildren) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.pair, { flexBasis: MIN_PAIR_WIDTH * fontScale }]}>
      {children}
    </View>
  );
}

/** When the pairs wrap, equal columns line up with the pair below. */
function useTimeColumnStyle() {
  return useIsLargeText() ? styles.column : styles.timeColumn;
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
    <View style={[styles.column, styles.percent]}>
      <TextIcon name={icon} size={15} color={color} />
      <AppText variant={isHigh ? 'bodyStrong' : 'body'} color={color} tabular>
        {formatPercent(percent)}
      </AppText>
    </View>
  );
}

function HeaderRow() {
  const timeColumnStyle = useTimeColumnStyle();
  return (
    <View aria-hidden style={[styles.row, styles.headerRow]}>
      <ColumnPair>
        <AppText variant="caption" style={timeColumnStyle}>
          Time
        </AppText>
        <AppText variant="caption" style={styles.column}>
          Temp
        </AppText>
      </ColumnPair>
      <ColumnPair>
        <AppText variant="caption" style={styles.column}>
          Rain
        </AppText>
        <AppText variant="caption" style={styles.column}>
          Humidity
        </AppText>
      </ColumnPair>
    </View>
  );
}

function HourRow({ hour }: { hour: DayHour }) {
  const timeColumnStyle = useTimeColumnStyle();
  const isWet = isWetHour(hour);
  return (
    <View
      accessible
      aria-label={describeHour(hour)}
      role="listitem"
      style={styles.row}
    >
      <ColumnPair>
        <AppText
          variant="bodyStrong"
          color={isDryingHour(hour) ? 'text' : 'textSecondary'}
          tabular
          style={timeColumnStyle}
        >
          {formatHour(hour.localHour)}
        </AppText>
        <AppText variant="bodyMedium" tabular style={styles.column}>
          {formatTemperature(hour.tempC)}
        </AppText>
      </ColumnPair>
      <ColumnPair>
        <PercentValue
          icon={isWet ? 'umbrella' : 'umbrella-outline'}
          percent={hour.precipProb}
          isHigh={isWet}
        />
        <PercentValue icon="water-outline" percent={hour.humidity} />
      </ColumnPair>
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
      <SectionTitle
        title="Hour by hour"
        actionLabel={
          shownHours.length < hours.length ? 'Show earlier' : undefined
        }
        onAction={() => setIsExpanded(true)}
      />
      <ListGroup role="list" aria-label="Hourly forecast">
        <HeaderRow />
        {shownHours.map(hour => (
          <HourRow key={hour.time} hour={hour} />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.xs,
    paddingVertical: spacing.md,
  },
  headerRow: { paddingVertical: spacing.sm },
  pair: { flexGrow: 1, flexShrink: 1, flexDirection: 'row' },
  timeColumn: { flex: 1.5 },
  column: { flex: 1 },
  percent: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
