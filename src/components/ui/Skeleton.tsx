import { useEffect, useState } from 'react';
import {
  Animated,
  Easing,
  StyleSheet,
  View,
  type DimensionValue,
} from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme';
import { Card } from './Card';
import { useReduceMotion } from './useReduceMotion';

interface Props {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function Skeleton({ width = '100%', height = 14, radius = 7 }: Props) {
  const { colors } = useTheme();
  const isMotionReduced = useReduceMotion();
  const [cycle] = useState(() => new Animated.Value(0));
  const opacity = cycle.interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [1, 0.45, 1],
  });

  useEffect(() => {
    if (isMotionReduced) return;
    const animation = Animated.loop(
      Animated.timing(cycle, {
        toValue: 1,
        duration: 1400,
        easing: Easing.linear,
        useNativeDriver: true,
      }),
    );
    animation.start();
    return () => animation.stop();
  }, [cycle, isMotionReduced]);

  return (
    <Animated.View
      style={{
        width,
        height,
        opacity,
        borderRadius: radius,
        backgroundColor: colors.neutralTint,
      }}
    />
  );
}

export function SkeletonList({ rowCount = 4 }: { rowCount?: number }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.list}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <Skeleton width={44} height={44} radius={radii.tile} />
          <View style={styles.lines}>
            <Skeleton width="50%" />
            <Skeleton width="80%" height={10} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  lines: { flex: 1, gap: spacing.sm },
});
