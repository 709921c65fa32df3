import { StyleSheet, View } from 'react-native';
import type { Appliance } from '../../api/generated';
import { TimeZoneNote } from '../../components/TimeZoneNote';
import { useIsLargeText } from '../../components/ui';
import { useCourses } from '../../queries/courses';
import { spacing } from '../../theme';
import { ApplianceOfflineAdvice } from './ApplianceOfflineAdvice';
import { DetachedCommandBanner } from './DetachedCommandBanner';
import { HomeHeader } from './HomeHeader';
import { StateActions } from './StateActions';
import { StatusDisplay } from './StatusDisplay';
import { PlaceholderActionCard, PlaceholderDisplay } from './StatusPlaceholder';
import { StatusTileList } from './StatusTileList';
import { StatusTileRow } from './StatusTileRow';
import { listStatusTiles } from './statusTiles';
import { useStatusView } from './useStatusView';

/** The only part of Home that subscribes to the whole status. */
export function StatusSection({ appliance }: { appliance: Appliance }) {
  const isLargeText = useIsLargeText();
  const { data: courses } = useCourses(appliance.modelCode);
  const { status, staleness, statusLine, now, error, refetch } = useStatusView(
    appliance.id,
    courses,
  );

  // Both branches have HomeHeader at the same position, so the first status does not remount it.
  if (!status)
    return (
      <>
        <HomeHeader appliance={appliance} statusLine={statusLine}>
          <PlaceholderDisplay hasFailed={error !== null} />
        </HomeHeader>
        <View style={styles.actions}>
          <PlaceholderActionCard error={error} onRetry={() => void refetch()} />
        </View>
      </>
    );

  const tiles = listStatusTiles(appliance, status, courses, staleness !== null);
  const offlineCause =
    staleness && staleness.cause !== 'updating' ? staleness.cause : null;
  const showsTimes =
    status.state === 'running' ||
    status.state === 'reserved' ||
    status.state === 'finished';

  return (
    <>
      <HomeHeader appliance={appliance} statusLine={statusLine}>
        <DetachedCommandBanner applianceId={appliance.id} now={now} />
        <StatusDisplay
          status={status}
          courses={courses}
          isStale={staleness !== null}
          now={now}
        />
        {!isLargeText && <StatusTileRow tiles={tiles} />}
      </HomeHeader>
      <View style={styles.actions}>
        <StateActions
          appliance={appliance}
          status={status}
          offlineCause={offlineCause}
          now={now}
        />
        {offlineCause === 'applianceOffline' && (
          <ApplianceOfflineAdvice status={status} now={now} />
        )}
        {/* In the header, large tiles would push the main action off the screen. */}
        {isLargeText && <StatusTileList tiles={tiles} />}
        {showsTimes && <TimeZoneNote applianceTimeZone={appliance.timeZone} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md, paddingHorizontal: spacing.screen },
});
