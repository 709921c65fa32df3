import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Course, Run } from '../../api/generated';
import {
  AppText,
  Badge,
  Card,
  IconBox,
  useIsCompactLayout,
} from '../../components/ui';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme';
import { getCourseIcon, getCourseName } from '../../utils/courseLabels';
import {
  formatEnergy,
  formatRunDuration,
  formatWater,
  OUTCOME_BADGES,
} from './runLabels';

type Props = { run: Run; course: Course | undefined; nickname: string };

const MIN_FIGURE_WIDTH = 64;

export function RunSummaryCard({ run, course, nickname }: Props) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isCompact = useIsCompactLayout();
  const figures = [
    { label: 'Duration', value: formatRunDuration(run) },
    {
      label: 'Energy',
      value: run.energyWh === null ? null : formatEnergy(run.energyWh),
    },
    {
      label: 'Water',
      value: run.waterLiters === null ? null : formatWater(run.waterLiters),
    },
  ].filter(({ value }) => value !== null);

  return (
    <Card>
      <View style={styles.heading}>
        <IconBox icon={getCourseIcon(course)} size={56} />
        <View>
          <AppText variant="title" role="heading" align="center">
            {getCourseName(course)}
          </AppText>
          <AppText variant="secondary" align="center">
            {nickname}
          </AppText>
        </View>
        <Badge {...OUTCOME_BADGES[run.outcome]} />
      </View>
      {figures.length > 0 && (
        <View style={styles.figures}>
          {figures.map(({ label, value }) => (
            <View
              key={label}
              accessible
              style={[
                styles.figure,
                {
                  flexBasis: isCompact ? 'auto' : 0,
                  minWidth: MIN_FIGURE_WIDTH * fontScale,
                  backgroundColor: colors.background,
                },
              ]}
            >
              <AppText variant="cardTitle" align="center" tabular>
                {value}
              </AppText>
              <AppText variant="caption" align="center">
                {label}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  figure: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.tile,
  },
});
