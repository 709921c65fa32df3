import { isBefore } from 'date-fns';
import { StyleSheet, View } from 'react-native';
import type { ApplianceStatus, Course } from '../../api/generated';
import { AppText, Badge, Card, ListGroup, ListRow } from '../../components/ui';
import { useAuth } from '../../context/AuthContext';
import { spacing } from '../../theme';
import { getCourseIcon, getCourseName } from '../../utils/courseLabels';
import {
  capitalize,
  formatDay,
  formatDayAndTime,
  formatTime,
} from '../../utils/formatTime';
import { summarizeRunOptions } from '../../utils/runOptionLabels';
import { ReservationTimeline } from './ReservationTimeline';

type Props = { status: ApplianceStatus; course: Course | undefined; now: Date };

export function ReservationSummary({ status, course, now }: Props) {
  const { reservedStartAt, reservedFinishAt, reservedBy, options } = status;
  const { userId } = useAuth();
  const finishLabel =
    reservedFinishAt && isBefore(reservedFinishAt, now)
      ? 'Was due'
      : 'Finishes';

  return (
    <>
      <Card style={styles.hero}>
        <View style={styles.badge}>
          <Badge label="Reserved" tone="primary" />
        </View>
        {reservedFinishAt ? (
          <View
            accessible
            aria-label={`${finishLabel} ${formatDayAndTime(reservedFinishAt, now)}`}
          >
            <AppText color="textSecondary" align="center">
              {finishLabel} {formatDay(reservedFinishAt, now)} at
            </AppText>
            <AppText
              variant="display"
              align="center"
              tabular
              maxFontSizeMultiplier={1.1}
            >
              {formatTime(reservedFinishAt)}
            </AppText>
          </View>
        ) : (
          <AppText color="textSecondary" align="center">
            The washer’s panel shows the finish time.
          </AppText>
        )}
        {reservedStartAt &&
          reservedFinishAt &&
          isBefore(now, reservedStartAt) && (
            <ReservationTimeline
              now={now}
              startAt={reservedStartAt}
              finishAt={reservedFinishAt}
            />
          )}
      </Card>
      <ListGroup>
        <ListRow
          icon={getCourseIcon(course)}
          title={getCourseName(course)}
          subtitle={summarizeRunOptions(options)}
        />
        {reservedBy && (
          <ListRow
            icon="person-outline"
            title={`Reserved by ${reservedBy.userId === userId ? 'you' : reservedBy.displayName}`}
            subtitle={capitalize(formatDayAndTime(reservedBy.reservedAt, now))}
          />
        )}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: spacing.lg,
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.lg,
  },
  badge: { alignSelf: 'center' },
});
