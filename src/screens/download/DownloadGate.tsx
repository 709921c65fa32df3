import { useState, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import type { Appliance, Course } from '../../api/generated';
import { CommandFeedback } from '../../components/CommandFeedback';
import {
  AppText,
  Badge,
  Button,
  Card,
  IconBox,
  Note,
  QueryView,
  Screen,
} from '../../components/ui';
import { useApplianceLabel } from '../../queries/applianceLabel';
import { useApplianceStatus } from '../../queries/status';
import { spacing } from '../../theme';
import { getCourseIcon } from '../../utils/courseLabels';
import { formatDuration } from '../../utils/formatDuration';
import { DownloadSheet } from './DownloadSheet';
import { DownloadStatus } from './DownloadStatus';
import { useCourseDownload } from './useCourseDownload';

type Props = PropsWithChildren<{ appliance: Appliance; course: Course }>;

/** Renders `children` once the appliance has `course`, and offers the download until then. */
export function DownloadGate({ appliance, course, children }: Props) {
  const statusQuery = useApplianceStatus(appliance.id);
  const applianceLabel = useApplianceLabel(appliance.id);
  const download = useCourseDownload(appliance, statusQuery.data);
  const [isConfirming, setIsConfirming] = useState(false);

  if (course.kind !== 'downloadable' || download.slotCourse?.id === course.id)
    return children;

  function requestDownload() {
    if (download.slotCourseName) setIsConfirming(true);
    else void download.startDownload(course);
  }

  return (
    <Screen
      title={course.name}
      subtitle={applianceLabel}
      footer={
        <>
          {!isConfirming && <CommandFeedback command={download.command} />}
          <Button
            label="Download to washer"
            icon="download-outline"
            loading={download.command.isPending}
            disabled={!download.canDownload}
            onPress={requestDownload}
          />
        </>
      }
    >
      <QueryView query={statusQuery}>
        {() => (
          <>
            <DownloadStatus download={download} courseId={course.id} />
            <Card style={styles.overview}>
              <IconBox icon={getCourseIcon(course)} size={72} />
              <AppText variant="headerTitle" align="center">
                {course.summary}
              </AppText>
              <AppText color="textSecondary" align="center">
                {course.description}
              </AppText>
              <Badge
                icon="time-outline"
                label={formatDuration(course.defaultMinutes)}
              />
            </Card>
            <Note>
              This course isn’t on your washer yet. Its settings open as soon as
              it’s downloaded.
            </Note>
          </>
        )}
      </QueryView>
      {isConfirming && (
        <DownloadSheet
          course={course}
          download={download}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  overview: { alignItems: 'center', padding: spacing.xxl },
});
