import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect, Text } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { fontFamilies, spacing } from '../../theme';
import { FIRST_DRYING_HOUR, LAST_DRYING_HOUR } from './dryingVerdict';
import type { DayHour } from './forecastDays';
import {
  formatPercent,
  formatShortHour,
  formatTemperature,
} from './weatherLabels';

interface Props {
  hours: DayHour[];
  /** Marked on the temperature line. */
  currentHour?: DayHour;
}

const FIRST_HOUR = 6;
const LAST_HOUR = 21;
const LABELED_HOURS = [6, 9, 12, 15, 18, 21];
const SIDE_PADDING = 8;
const HEIGHT = 196;
const BASELINE_Y = 172;
const MIN_BAR_HEIGHT = 1.5;
const MAX_BAR_HEIGHT = 56;
const LINE_TOP_Y = 50;
const LINE_HEIGHT = 42;
/** Keeps a day of nearly constant temperature from looking steep. */
const MIN_TEMPERATURE_RANGE = 6;

function createTemperatureScale(hours: DayHour[]) {
  const temperatures = hours.flatMap(hour => hour.tempC ?? []);
  const max = Math.max(...temperatures);
  const range = Math.max(
    max - Math.min(...temperatures),
    MIN_TEMPERATURE_RANGE,
  );
  return (tempC: number) => LINE_TOP_Y + ((max - tempC) / range) * LINE_HEIGHT;
}

function findWettestHour(hours: DayHour[]): DayHour | undefined {
  const maxPrecipProb = Math.max(
    ...hours.flatMap(hour => hour.precipProb ?? []),
  );
  return hours.find(hour => hour.precipProb === maxPrecipProb);
}

function getBarHeight(precipProb: number): number {
  return Math.max((precipProb / 100) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT);
}

export function ForecastChart({ hours: dayHours, currentHour }: Props) {
  const { colors } = useTheme();
  // The chart fills a card, whose border is 1 point wide.
  const width =
    useWindowDimensions().width - 2 * (spacing.screen + spacing.card + 1);
  const columnWidth = (width - 2 * SIDE_PADDING) / (LAST_HOUR - FIRST_HOUR + 1);
  const getX = (localHour: number) =>
    SIDE_PADDING + (localHour - FIRST_HOUR + 0.5) * columnWidth;

  const hours = dayHours.filter(
    ({ localHour }) => localHour >= FIRST_HOUR && localHour <= LAST_HOUR,
  );
  const getY = createTemperatureScale(hours);
  const points = hours.flatMap(({ localHour, tempC }) =>
    tempC === null
      ? []
      : { localHour, tempC, x: getX(localHour), y: getY(tempC) },
  );
  const linePath = points
    .map(
      ({ localHour, x, y }, index) =>
        `${points[index - 1]?.localHour === localHour - 1 ? 'L' : 'M'}${x} ${y}`,
    )
    .join(' ');
  const currentPoint = points.find(
    point => point.localHour === currentHour?.localHour,
  );
  const wettestHour = findWettestHour(hours);

  /** Above the point and its neighbors, so that a slope does not cross the label. */
  function getLabelY(localHour: number): number {
    const nearbyPoints = points.filter(
      point => Math.abs(point.localHour - localHour) <= 1,
    );
    return Math.min(...nearbyPoints.map(point => point.y)) - 9;
  }

  return (
    <View
      accessible
      role="img"
      aria-label="Chart of temperature and chance of rain. The hourly list has the same values."
    >
      <Svg width={width} height={HEIGHT}>
        <Rect
          x={getX(FIRST_DRYING_HOUR - 0.5)}
          width={(LAST_DRYING_HOUR - FIRST_DRYING_HOUR + 1) * columnWidth}
          height={BASELINE_Y}
          rx={8}
          fill={colors.chartBand}
        />
        <Line
          x1={SIDE_PADDING}
          x2={width - SIDE_PADDING}
          y1={BASELINE_Y}
          y2={BASELINE_Y}
          stroke={colors.border}
        />
        {hours.map(({ time, localHour, precipProb }) => {
          if (precipProb === null) return null;
          const barHeight = getBarHeight(precipProb);
          return (
            <Rect
              key={time}
              x={getX(localHour - 0.34)}
              y={BASELINE_Y - barHeight}
              width={columnWidth * 0.68}
              height={barHeight}
              rx={Math.min(3, barHeight / 2)}
              fill={colors.chartBar}
            />
          );
        })}
        <Path
          d={linePath}
          fill="none"
          stroke={colors.chartLine}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {currentPoint && (
          <Circle
            cx={currentPoint.x}
            cy={currentPoint.y}
            r={5}
            fill={colors.card}
            stroke={colors.chartLine}
            strokeWidth={2.5}
          />
        )}
        <G fontFamily={fontFamilies.semiBold} fontSize={12} textAnchor="middle">
          <Text
            x={getX((FIRST_DRYING_HOUR + LAST_DRYING_HOUR) / 2)}
            y={18}
            fill={colors.success}
          >
            Drying hours
          </Text>
          {points
            .filter(point => LABELED_HOURS.includes(point.localHour))
            .map(({ localHour, tempC, x }) => (
              <Text
                key={localHour}
                x={x}
                y={getLabelY(localHour)}
                fill={colors.text}
              >
                {formatTemperature(tempC)}
              </Text>
            ))}
          {wettestHour?.precipProb ? (
            <Text
              x={getX(wettestHour.localHour)}
              y={BASELINE_Y - getBarHeight(wettestHour.precipProb) - 5}
              fontSize={11}
              fill={colors.primary}
            >
              {formatPercent(wettestHour.precipProb)}
            </Text>
          ) : null}
        </G>
        <G
          fontFamily={fontFamilies.regular}
          fontSize={11}
          textAnchor="middle"
          fill={colors.textSecondary}
        >
          {LABELED_HOURS.map(localHour => (
            <Text key={localHour} x={getX(localHour)} y={HEIGHT - 6}>
              {formatShortHour(localHour)}
            </Text>
          ))}
        </G>
      </Svg>
    </View>
  );
}
