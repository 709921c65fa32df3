import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { Appliance } from '../../api/generated';
import { ListGroup, ListRow } from '../../components/ui';
import { useIsConnected } from '../../context/connection';
import { useCourses } from '../../queries/courses';
import { useApplianceStatus } from '../../queries/status';
import { spacing } from '../../theme';
import { findCourse } from '../../utils/courseLabels';
import { useNow } from '../../utils/useNow';
import { TimeZoneNote } from '../reservation/TimeZoneNote';
import { ApplianceOfflineAdvice } from './ApplianceOfflineAdvice';
import { getDialContent, getDrumContent } from './dialContent';
import { HomeHeader } from './HomeHeader';
import { PhaseBar } from './PhaseBar';
import { getStaleness } from './staleness';
import { StateActions } from './StateActions';
import { StatusDial } from './StatusDial';
import { getStaleStatusLine, getStatusLine } from './statusLine';
import { StatusPlaceholder } from './StatusPlaceholder';
import { StatusTileRow } from './StatusTileRow';
import { listStatusTiles } from './statusTiles';

/** The only part of Home that subscribes to the whole status. */
export function StatusSection({ appliance }: { appliance: Appliance }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isConnected = useIsConnected();
  const now = useNow();
  const { data: courses } = useCourses(appliance.modelCode);
  const {
    data: status,
    dataUpdatedAt,
    error,
    isFetching,
    refetch,
  } = useApplianceStatus(appliance.id);

  if (!status)
    return (
      <StatusPlaceholder
        appliance={appliance}
        error={error}
        onRetry={() => void refetch()}
      />
    );

  const staleness = getStaleness({
    status,
    confirmedAt: new Date(dataUpdatedAt),
    isConnected,
    isRefetchUnresolved: isFetching || error !== null,
    now,
  });
  const isStale = staleness !== null;
  const offlineCause =
    staleness && staleness.cause !== 'updating' ? staleness.cause : null;
  const course = findCourse(courses, status.courseId);
  const isInRun = status.state === 'running' || status.state === 'paused';
  const isReserved = status.state === 'reserved';

  return (
    <>
      <HomeHeader
        appliance={appliance}
        statusLine={
          staleness
            ? getStaleStatusLine(staleness, now)
            : getStatusLine(status, courses)
        }
      >
        <StatusDial
          content={getDialContent(status, isStale, now)}
          isStale={isStale}
          drumContent={isInRun ? getDrumContent(status.phase) : null}
          isMoving={status.state === 'running' && !isStale && isFocused}
        />
        {isInRun && status.phase && (
          <PhaseBar
            currentPhase={status.phase}
            course={course}
            options={status.options}
            isStale={isStale}
          />
        )}
        <StatusTileRow tiles={listStatusTiles(appliance, status, courses)} />
      </HomeHeader>
      <View style={styles.actions}>
        <StateActions
          appliance={appliance}
          status={status}
          offlineCause={offlineCause}
        />
        {isReserved && (
          <ListGroup>
            <ListRow
              icon="time-outline"
              title="Reservation"
              subtitle="Settings, timing and who set it"
              onPress={() =>
                navigation.navigate('ReservationDetail', {
                  applianceId: appliance.id,
                })
              }
            />
          </ListGroup>
        )}
        {offlineCause === 'applianceOffline' && (
          <ApplianceOfflineAdvice status={status} />
        )}
        {(isInRun || isReserved) && (
          <TimeZoneNote applianceTimeZone={appliance.timeZone} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md, paddingHorizontal: spacing.screen },
});
