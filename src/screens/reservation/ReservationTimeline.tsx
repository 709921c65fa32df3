import { differenceInMinutes } from 'date-fns';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { AppText } from '../../components/ui';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme';
import { formatTime } from '../../utils/formatTime';

const TRACK_HEIGHT = 12;
// The run stays wide enough to carry its two labels, however long the wait is.
const MIN_RUN_SHARE = 0.42;
const MAX_RUN_SHARE = 0.7;
const MAX_LABEL_FONT_SCALE = 1.4;

type Props = { now: Date; startAt: Date | string; finishAt: Date | string };

export function ReservationTimeline({ now, startAt, finishAt }: Props) {
  const { colors } = useTheme();
  const share =
    differenceInMinutes(finishAt, startAt) /
    Math.max(differenceInMinutes(finishAt, now), 1);
  const runShare = Math.min(Math.max(share, MIN_RUN_SHARE), MAX_RUN_SHARE);

  return (
    <View style={styles.timeline}>
      <View style={[styles.section, { flex: 1 - runShare }]}>
        <View style={styles.track} aria-hidden>
          <View style={[styles.marker, { borderColor: colors.primary }]} />
          <View style={styles.wait}>
            <Svg width="100%" height={2}>
              <Line
                x1={4}
                x2="100%"
                y1={1}
                y2={1}
                stroke={colors.borderStrong}
                strokeWidth={2}
                strokeDasharray="6 5"
              />
            </Svg>
          </View>
        </View>
        <Milestone label="Now" time={formatTime(now)} />
      </View>
      <View style={[styles.section, { flex: runShare }]}>
        <View style={[styles.run, { backgroundColor: colors.primary }]} />
        <View style={styles.runLabels}>
          <Milestone label="Starts" time={formatTime(startAt)} />
          <Milestone label="Done" time={formatTime(finishAt)} align="right" />
        </View>
      </View>
    </View>
  );
}

function Milestone({
  label,
  time,
  align,
}: {
  label: string;
  time: string;
  align?: 'right';
}) {
  return (
    <View
      accessible
      aria-label={`${label} ${time}`}
      style={align && styles.lastMilestone}
    >
      <AppText
        variant="caption"
        align={align}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {label}
      </AppText>
      <AppText
        variant="label"
        align={align}
        tabular
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {time}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { flexDirection: 'row' },
  section: { gap: spacing.sm },
  track: { flexDirection: 'row', alignItems: 'center' },
  marker: {
    width: TRACK_HEIGHT,
    height: TRACK_HEIGHT,
    borderWidth: 3,
    borderRadius: radii.pill,
  },
  wait: { flex: 1 },
  run: { height: TRACK_HEIGHT, borderRadius: radii.pill },
  runLabels: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  lastMilestone: { marginLeft: 'auto' },
});
