import { StyleSheet, View } from 'react-native';
import { AppText, Banner, Card, ProgressBar } from '../../components/ui';
import { spacing } from '../../theme';
import { getCourseName } from '../../utils/courseLabels';
import { UnlockCard } from './UnlockCard';
import type { CourseDownload } from './useCourseDownload';

interface Props {
  download: CourseDownload;
  /** Hides the failure of any other course's transfer. */
  courseId?: string;
}

/** Whatever blocks a download, and the progress or failure of the latest transfer. */
export function DownloadStatus({ download, courseId }: Props) {
  const { transfer, slotCourseName, command, obstacle } = download;
  const courseName = getCourseName(download.transferCourse);
  const progressPercent = transfer?.progressPercent ?? 0;
  const hasFailed =
    transfer?.state === 'failed' &&
    !command.isPending &&
    (!courseId || courseId === transfer.courseId);

  return (
    <>
      {obstacle && <Banner tone="warning" {...obstacle} />}
      {download.isLocked && <UnlockCard />}
      {/* Without reports the progress is unknown. */}
      {download.isTransferring && !obstacle && (
        <Card>
          <View style={styles.heading}>
            <AppText variant="cardTitle" style={styles.title}>
              Downloading {courseName}
            </AppText>
            <AppText variant="bodyStrong" color="primary" tabular>
              {progressPercent}%
            </AppText>
          </View>
          <ProgressBar
            label={`Downloading ${courseName}`}
            progress={progressPercent / 100}
          />
          <AppText variant="secondary">
            Leave the washer on. You can close this screen.
          </AppText>
        </Card>
      )}
      {hasFailed && (
        <Banner
          tone="danger"
          title={`${courseName} didn’t download`}
          message={`${slotCourseName ? `${slotCourseName} is still on your washer.` : 'Nothing changed on your washer.'} Check its connection, then try again.`}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
