import { StyleSheet, View } from 'react-native';

import { Skeleton } from '../../components/ui';
import { radii, spacing } from '../../theme';

export function ForecastSkeleton() {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.skeleton}
    >
      <Skeleton height={50} radius={radii.control} />
      <Skeleton height={160} radius={radii.card} />
      <Skeleton height={254} radius={radii.card} />
      <Skeleton height={190} radius={radii.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});
