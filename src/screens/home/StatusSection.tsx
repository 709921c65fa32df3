import { StyleSheet, View } from 'react-native';
import type { Appliance } from '../../api/generated';
import { useIsConnected } from '../../context/connection';
import { useCourses } from '../../queries/courses';
import { useApplianceStatus } from '../../queries/status';
import { spacing } from '../../theme';
import { useNow } from '../../utils/useNow';
import { TimeZoneNote } from '../reservation/TimeZoneNote';
import { ApplianceOfflineAdvice } from './ApplianceOfflineAdvice';
import { DetachedCommandBanner } from './DetachedCommandBanner';
import { HomeHeader } from './HomeHeader';
import { getStaleness } from './staleness';
import { StateActions } from './StateActions';
import { StatusDisplay } from './StatusDisplay';
import {
  getPlaceholderStatusLine,
  getStaleStatusLine,
  getStatusLine,
} from './statusLine';
import { PlaceholderActionCard, PlaceholderDisplay } from './StatusPlaceholder';

/** The only part of Home that subscribes to the whole status. */
export function StatusSection({ appliance }: { appliance: Appliance }) {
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

  // Both branches have HomeHeader at the same position, so the first status does not remount it.
  if (!status)
    return (
      <>
        <HomeHeader
          appliance={appliance}
          statusLine={getPlaceholderStatusLine(error)}
        >
          <PlaceholderDisplay hasFailed={error !== null} />
        </HomeHeader>
        <View style={styles.actions}>
          <PlaceholderActionCard error={error} onRetry={() => void refetch()} />
        </View>
      </>
    );

  const staleness = getStaleness({
    status,
    confirmedAt: new Date(dataUpdatedAt),
    isConnected,
    isRefetchUnresolved: isFetching || error !== null,
    now,
  });
  const offlineCause =
    staleness && staleness.cause !== 'updating' ? staleness.cause : null;
  const showsTimes =
    status.state === 'running' ||
    status.state === 'reserved' ||
    status.state === 'finished';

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
        <StatusDisplay
          appliance={appliance}
          status={status}
          courses={courses}
          isStale={staleness !== null}
          now={now}
        />
      </HomeHeader>
      <View style={styles.actions}>
        <StateActions
          appliance={appliance}
          status={status}
          offlineCause={offlineCause}
          now={now}
        />
        <DetachedCommandBanner applianceId={appliance.id} now={now} />
        {offlineCause === 'applianceOffline' && (
          <ApplianceOfflineAdvice status={status} now={now} />
        )}
        {showsTimes && <TimeZoneNote applianceTimeZone={appliance.timeZone} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md, paddingHorizontal: spacing.screen },
});
