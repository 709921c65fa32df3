import type { Course } from '../../api/generated';
import { CommandFeedback } from '../../components/CommandFeedback';
import { AppText, Banner, Button, Sheet } from '../../components/ui';
import type { CourseDownload } from './useCourseDownload';

interface Props {
  course: Course;
  download: CourseDownload;
  onClose: () => void;
}

function ObstacleBanner({ download }: Pick<Props, 'download'>) {
  if (download.obstacle)
    return <Banner tone="warning" {...download.obstacle} />;
  if (download.isLocked)
    return <Banner tone="warning" message="Unlock downloads first." />;
  return (
    download.isTransferring && (
      <Banner
        tone="warning"
        message="Wait for the current download to finish."
      />
    )
  );
}

export function DownloadSheet({ course, download, onClose }: Props) {
  const { command, slotCourseName, canDownload } = download;

  function closeSheet() {
    command.reset();
    onClose();
  }

  async function confirmDownload() {
    if (await download.startDownload(course)) onClose();
  }

  return (
    <Sheet
      visible
      title={`Download ${course.name}?`}
      onClose={closeSheet}
      footer={
        <>
          {!command.isPending && <ObstacleBanner download={download} />}
          <CommandFeedback command={command} />
          <Button
            label={slotCourseName ? `Replace ${slotCourseName}` : 'Download'}
            loading={command.isPending}
            disabled={!canDownload}
            onPress={confirmDownload}
          />
          <Button
            label="Cancel"
            variant="text"
            disabled={command.isPending}
            onPress={closeSheet}
          />
        </>
      }
    >
      <AppText color="textSecondary">{course.description}</AppText>
      {slotCourseName && (
        <Banner
          icon="swap-horizontal"
          message={`This replaces ${slotCourseName} on your washer. You can download it again at any time.`}
        />
      )}
    </Sheet>
  );
}
