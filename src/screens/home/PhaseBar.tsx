import { StyleSheet, View } from 'react-native';
import type { Course, Phase, RunOptions } from '../../api/generated';
import { AppText } from '../../components/ui';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme';
import { getPhaseName } from '../../utils/courseLabels';

const PHASES: Phase[] = ['wash', 'rinse', 'spin', 'dry'];
const DEFAULT_PHASES: Phase[] = ['wash', 'rinse', 'spin'];

type Props = {
  currentPhase: Phase;
  course: Course | undefined;
  options: RunOptions | null;
  isStale: boolean;
};

function listRunPhases({ currentPhase, course, options }: Props): Phase[] {
  const amounts = {
    wash: undefined,
    rinse: options?.rinseCount,
    spin: options?.spinMinutes,
    dry: options?.dryMinutes,
  };
  return PHASES.filter(phase => {
    if (phase === currentPhase) return true;
    const amount = amounts[phase];
    return amount === undefined
      ? (course?.phases ?? DEFAULT_PHASES).includes(phase)
      : amount > 0;
  });
}

export function PhaseBar(props: Props) {
  const { colors } = useTheme();
  const phases = listRunPhases(props);
  const currentIndex = phases.indexOf(props.currentPhase);
  const fillColor = props.isStale ? colors.dialStale : colors.accent;

  return (
    <View
      accessible
      role="img"
      aria-label={`${getPhaseName(props.currentPhase)}, step ${currentIndex + 1} of ${phases.length}`}
      style={styles.bar}
    >
      {phases.map((phase, index) => {
        const isCurrent = index === currentIndex;
        return (
          <View key={phase} style={styles.phase}>
            <View
              style={[styles.track, { backgroundColor: colors.headerTrack }]}
            >
              {index <= currentIndex && (
                <View
                  style={[
                    styles.track,
                    isCurrent && styles.halfFill,
                    { backgroundColor: fillColor },
                  ]}
                />
              )}
            </View>
            <AppText
              variant={isCurrent ? 'captionStrong' : 'caption'}
              color={isCurrent ? 'onHeader' : 'onHeaderSecondary'}
              align="center"
              maxFontSizeMultiplier={1.6}
            >
              {getPhaseName(phase)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 6 },
  phase: { flex: 1, gap: spacing.xs },
  track: { height: 4, borderRadius: radii.pill },
  // Reports carry no progress within a phase.
  halfFill: { width: '50%' },
});
