import { useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useReduceMotion } from '../../components/ui';
import { useTheme } from '../../context/ThemeContext';

// Two periods of one wave: sliding it by one period ends on the frame that it began with.
const WAVE_PATH = 'M0 6 Q25 -4 50 6 T100 6 T150 6 T200 6 V30 H0 Z';

type Props = { faceSize: number; isMoving: boolean };

type WaveProps = Props & {
  depth: number;
  color: string;
  periodMs: number;
  isReversed?: boolean;
};

/** Repeats from 0 to 1 while `isMoving`, unless Reduce Motion is on. */
function useCycle(periodMs: number, isMoving: boolean) {
  const isMotionReduced = useReduceMotion();
  const [cycle] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (!isMoving || isMotionReduced) return;
    const animation = Animated.loop(
      Animated.timing(cycle, {
        toValue: 1,
        duration: periodMs,
        easing: Easing.linear,
        useNativeDriver: true,
      }),
    );
    animation.start();
    return () => animation.reset();
  }, [cycle, isMotionReduced, isMoving, periodMs]);

  return cycle;
}

function Wave({
  faceSize,
  isMoving,
  depth,
  color,
  periodMs,
  isReversed,
}: WaveProps) {
  const translateX = useCycle(periodMs, isMoving).interpolate({
    inputRange: [0, 1],
    outputRange: isReversed ? [-faceSize, 0] : [0, -faceSize],
  });
  return (
    <Animated.View
      style={[
        styles.layer,
        { transform: [{ translateX }, { scaleX: isReversed ? -1 : 1 }] },
      ]}
    >
      <Svg
        width={faceSize * 2}
        height={faceSize * depth}
        viewBox="0 0 200 30"
        preserveAspectRatio="none"
      >
        <Path d={WAVE_PATH} fill={color} />
      </Svg>
    </Animated.View>
  );
}

export function DialWater(props: Props) {
  const { colors } = useTheme();
  return (
    <>
      <Wave
        {...props}
        depth={0.27}
        color={colors.dialWaterBack}
        periodMs={5200}
        isReversed
      />
      <Wave {...props} depth={0.22} color={colors.dialWater} periodMs={3400} />
    </>
  );
}

export function DialAir({ faceSize, isMoving }: Props) {
  const { colors } = useTheme();
  const rotate = useCycle(4000, isMoving).interpolate({
    inputRange: [0, 1],
    outputRange: ['0deg', '360deg'],
  });
  return (
    <Animated.View style={[styles.layer, { transform: [{ rotate }] }]}>
      <Svg width={faceSize} height={faceSize} viewBox="0 0 100 100">
        {/* Three dashes and their gaps add up to the circumference. */}
        <Circle
          cx={50}
          cy={50}
          r={46}
          fill="none"
          stroke={colors.dialWater}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeDasharray={[56, 40.3]}
        />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', bottom: 0, left: 0 },
});
