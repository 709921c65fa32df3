import type { Run } from '../../api/generated';
import { TimeZoneNote } from '../../components/TimeZoneNote';
import {
  Button,
  ListGroup,
  ListRow,
  Note,
  QueryView,
  Screen,
} from '../../components/ui';
import { useAuth } from '../../context/AuthContext';
import { useAppliance } from '../../queries/appliances';
import { useCourses } from '../../queries/courses';
import { useRun } from '../../queries/runs';
import type { RootStackScreenProps } from '../../types/navigation';
import { findCourse } from '../../utils/courseLabels';
import { capitalize, formatDayAndTime } from '../../utils/formatTime';
import { hasFeature } from '../../utils/hasFeature';
import { summarizeRunOptions } from '../../utils/runOptionLabels';
import { formatStarter } from './runLabels';
import { RunSummaryCard } from './RunSummaryCard';

const END_TITLES: Record<Run['outcome'], string> = {
  finished: 'Ended',
  stopped: 'Stopped early',
  error: 'Stopped by an error',
};

export function RunDetailScreen({
  route,
  navigation,
}: RootStackScreenProps<'RunDetail'>) {
  const { applianceId, runId } = route.params;
  const appliance = useAppliance(applianceId);
  const runQuery = useRun(applianceId, runId);
  const { data: courses } = useCourses(appliance.modelCode);
  const course = findCourse(courses, runQuery.data?.courseId ?? null);

  return (
    <Screen
      title="Run details"
      footer={
        course &&
        hasFeature(appliance, 'remoteStart') && (
          <Button
            icon="refresh"
            label="Run again"
            onPress={() =>
              navigation.navigate('RunSettings', {
                applianceId,
                courseId: course.id,
                options: runQuery.data?.options ?? undefined,
              })
            }
          />
        )
      }
    >
      <QueryView query={runQuery}>
        {run => (
          <>
            <RunSummaryCard
              run={run}
              course={course}
              nickname={appliance.nickname}
            />
            <RunFacts run={run} />
            <TimeZoneNote applianceTimeZone={appliance.timeZone} />
            {courses && !course && (
              <Note>
                The app doesn’t know this course. To run it again, choose it on
                the washer.
              </Note>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function RunFacts({ run }: { run: Run }) {
  const { userId } = useAuth();
  const optionSummary = summarizeRunOptions(run.options);
  const startTime =
    run.startedAt && capitalize(formatDayAndTime(run.startedAt));

  return (
    <ListGroup>
      <ListRow
        icon="play-outline"
        title="Started"
        subtitle={[startTime, formatStarter(run, userId)]
          .filter(Boolean)
          .join(' · ')}
      />
      <ListRow
        icon={run.outcome === 'error' ? 'warning-outline' : 'flag-outline'}
        iconTone={run.outcome === 'error' ? 'danger' : 'primary'}
        title={END_TITLES[run.outcome]}
        subtitle={capitalize(formatDayAndTime(run.endedAt))}
      />
      {optionSummary !== '' && (
        <ListRow
          icon="options-outline"
          title="Settings"
          subtitle={optionSummary}
        />
      )}
    </ListGroup>
  );
}
