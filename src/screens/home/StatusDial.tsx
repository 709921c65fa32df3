import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { AppText, Icon } from '../../components/ui';
import { useTheme } from '../../context/ThemeContext';
import type { DialContent, DrumContent } from './dialContent';
import { DialAir, DialWater } from './DrumAnimations';

const SIZE = 200;
const CENTER = SIZE / 2;
const RING_WIDTH = 9;
const RING_RADIUS = CENTER - RING_WIDTH / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const FACE_SIZE = 166;
const REFLECTION_PATH = 'M35 76 A69 69 0 0 1 66 40';
// The dial grows with the text until it fills a 320-point screen.
const MAX_SCALE = 1.4;
const MAX_SHORT_VALUE_LENGTH = 6;

type Props = {
  content: DialContent;
  isStale: boolean;
  drumContent: DrumContent | null;
  isMoving: boolean;
};

export function StatusDial({ content, isStale, drumContent, isMoving }: Props) {
  const { caption, value, detail, icon, progress = 0 } = content;
  const [mainValue = value, dayPeriod] = value.split(' ');
  const { colors } = useTheme();
  const scale = Math.min(
    Math.max(useWindowDimensions().fontScale, 1),
    MAX_SCALE,
  );
  const size = SIZE * scale;
  const faceSize = FACE_SIZE * scale;
  const ringColor = isStale ? 'dialStale' : (content.ringColor ?? 'accent');
  const ringProps = {
    cx: CENTER,
    cy: CENTER,
    r: RING_RADIUS,
    strokeWidth: RING_WIDTH,
    fill: 'none',
  };
  const textProps = {
    align: 'center',
    tabular: true,
    maxFontSizeMultiplier: MAX_SCALE,
  } as const;

  return (
    <View
      accessible
      role="img"
      aria-label={[`${caption} ${value}`, detail].filter(Boolean).join(', ')}
      style={[styles.dial, { width: size, height: size }]}
    >
      <View
        style={[
          styles.face,
          {
            width: faceSize,
            height: faceSize,
            backgroundColor: colors.dialFace,
          },
        ]}
      >
        {drumContent === 'water' && (
          <DialWater faceSize={faceSize} isMoving={isMoving} />
        )}
        {drumContent === 'air' && (
          <DialAir faceSize={faceSize} isMoving={isMoving} />
        )}
        {icon && <Icon name={icon} size={26 * scale} color={ringColor} />}
        <AppText variant="bodyMedium" color="onHeaderSecondary" {...textProps}>
          {caption}
        </AppText>
        <AppText
          variant="hero"
          color="onHeader"
          {...textProps}
          style={mainValue.length > MAX_SHORT_VALUE_LENGTH && styles.longValue}
        >
          {mainValue}
          {dayPeriod && <Text style={styles.dayPeriod}> {dayPeriod}</Text>}
        </AppText>
        {detail && (
          <AppText variant="secondary" color="onHeader" {...textProps}>
            {detail}
          </AppText>
        )}
      </View>
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${SIZE} ${SIZE}`}
        style={styles.ring}
      >
        <Circle {...ringProps} stroke={colors.headerTrack} />
        <Circle
          cx={CENTER}
          cy={CENTER}
          r={FACE_SIZE / 2}
          fill="none"
          stroke={colors.headerTileBorder}
        />
        {drumContent !== 'air' && (
          <Path
            d={REFLECTION_PATH}
            fill="none"
            stroke={colors.headerTrack}
            strokeWidth={4}
            strokeLinecap="round"
          />
        )}
        {progress > 0 && (
          <Circle
            {...ringProps}
            stroke={colors[ringColor]}
            strokeLinecap="round"
            strokeDasharray={[RING_LENGTH * progress, RING_LENGTH]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  face: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: SIZE,
  },
  longValue: { fontSize: 27 },
  dayPeriod: { fontSize: 16, letterSpacing: 0 },
  ring: { position: 'absolute' },
});
