import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { Appliance } from '../../api/generated';
import { TimeZoneNote } from '../../components/TimeZoneNote';
import {
  Chip,
  ChipGroup,
  EmptyState,
  QueryView,
  Skeleton,
} from '../../components/ui';
import { useAppliances, useSelectedAppliance } from '../../queries/appliances';
import { useCourses } from '../../queries/courses';
import { useMonthlyUsage, useRefreshRuns, useRuns } from '../../queries/runs';
import { radii, spacing } from '../../theme';
import { findCourse } from '../../utils/courseLabels';
import { hasFeature } from '../../utils/hasFeature';
import { DayGroupedList } from './DayGroupedList';
import { RunRow } from './RunRow';
import { UsageChart } from './UsageChart';

const CHART_SKELETON_HEIGHT = 274;

export function RunList({ appliance }: { appliance: Appliance }) {
  const navigation = useNavigation();
  const applianceId = appliance.id;
  const runsQuery = useRuns(applianceId);
  const usageQuery = useMonthlyUsage(applianceId);
  const refreshRuns = useRefreshRuns(applianceId);
  const { data: courses } = useCourses(appliance.modelCode);

  return (
    <DayGroupedList
      label="Runs"
      query={runsQuery}
      getInstant={run => run.endedAt}
      onRefresh={refreshRuns}
      renderItem={run => (
        <RunRow
          run={run}
          course={findCourse(courses, run.courseId)}
          onPress={() =>
            navigation.navigate('RunDetail', { applianceId, runId: run.id })
          }
        />
      )}
      filter={<ApplianceChips />}
      header={
        Boolean(runsQuery.data?.length) && (
          <>
            <QueryView
              compact
              query={usageQuery}
              skeleton={
                <Skeleton height={CHART_SKELETON_HEIGHT} radius={radii.card} />
              }
            >
              {months => <UsageChart months={months} />}
            </QueryView>
            <TimeZoneNote applianceTimeZone={appliance.timeZone} />
          </>
        )
      }
      emptyState={
        <EmptyState
          illustration="noRuns"
          title="No runs yet"
          message={`Each wash on ${appliance.nickname} is listed here, with the energy and water it used.`}
          actionLabel={
            hasFeature(appliance, 'remoteStart') ? 'Choose a course' : undefined
          }
          onAction={() => navigation.navigate('CoursePicker', { applianceId })}
        />
      }
    />
  );
}

function ApplianceChips() {
  const { data: appliances = [] } = useAppliances();
  const { appliance: selectedAppliance, selectAppliance } =
    useSelectedAppliance();

  if (appliances.length < 2) return null;
  return (
    <View style={styles.chips}>
      <ChipGroup label="Washer">
        {appliances.map(({ id, nickname }) => (
          <Chip
            key={id}
            label={nickname}
            selected={id === selectedAppliance?.id}
            onPress={() => selectAppliance(id)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { paddingBottom: spacing.md },
});
