import { useState } from 'react';
import type { Course } from '../../api/generated';
import { CommandFeedback } from '../../components/CommandFeedback';
import { CourseRow } from '../../components/CourseRow';
import {
  ListGroup,
  ListRow,
  Note,
  QueryView,
  Screen,
  SectionTitle,
} from '../../components/ui';
import { useApplianceLabel } from '../../queries/applianceLabel';
import { useAppliance } from '../../queries/appliances';
import { combineQueries } from '../../queries/combineQueries';
import { useCourses } from '../../queries/courses';
import { useApplianceStatus } from '../../queries/status';
import type { RootStackScreenProps } from '../../types/navigation';
import { DownloadSheet } from './DownloadSheet';
import { DownloadStatus } from './DownloadStatus';
import { useCourseDownload, type CourseDownload } from './useCourseDownload';

export function DownloadCourseScreen({
  navigation,
  route,
}: RootStackScreenProps<'DownloadCourse'>) {
  const { applianceId } = route.params;
  const appliance = useAppliance(applianceId);
  const applianceLabel = useApplianceLabel(applianceId);
  const coursesQuery = useCourses(appliance.modelCode);
  const statusQuery = useApplianceStatus(applianceId);
  const download = useCourseDownload(appliance, statusQuery.data);
  const [selectedCourse, setSelectedCourse] = useState<Course | null>(null);
  const { command, slotCourse, slotCourseName, transfer } = download;
  const hasFeedback = command.isPending || command.failureMessage !== null;

  function renderCourses(courses: Course[]) {
    return (
      <>
        <DownloadStatus download={download} />
        <SectionTitle title="On your washer" />
        {slotCourse ? (
          <CourseRow
            course={slotCourse}
            badge={{ label: 'Ready', tone: 'success' }}
            onPress={() =>
              navigation.navigate('RunSettings', {
                applianceId,
                courseId: slotCourse.id,
              })
            }
          />
        ) : (
          <ListGroup>
            <ListRow
              icon="download-outline"
              iconTone="neutral"
              title={slotCourseName ?? 'Nothing downloaded yet'}
              subtitle="Pick a course below to add it."
            />
          </ListGroup>
        )}
        <Note>Your washer holds one download at a time.</Note>
        <SectionTitle title="Available to download" />
        {courses
          .filter(
            course =>
              course.kind === 'downloadable' && course.id !== slotCourse?.id,
          )
          .map(course => (
            <CourseRow
              key={course.id}
              course={course}
              badge={
                course.id === transfer?.courseId
                  ? getTransferBadge(download)
                  : undefined
              }
              onPress={() => {
                command.reset();
                setSelectedCourse(course);
              }}
            />
          ))}
      </>
    );
  }

  return (
    <Screen
      title="Download a course"
      subtitle={applianceLabel}
      footer={
        hasFeedback && !selectedCourse && <CommandFeedback command={command} />
      }
    >
      <QueryView
        query={combineQueries({ status: statusQuery, courses: coursesQuery })}
      >
        {({ courses }) => renderCourses(courses)}
      </QueryView>
      {selectedCourse && (
        <DownloadSheet
          course={selectedCourse}
          download={download}
          onClose={() => setSelectedCourse(null)}
        />
      )}
    </Screen>
  );
}

// The progress card can be scrolled out of view, so the course's row repeats it.
function getTransferBadge({ isTransferring, transfer }: CourseDownload) {
  return isTransferring
    ? ({
        label: `${transfer?.progressPercent ?? 0}%`,
        tone: 'primary',
      } as const)
    : ({ label: 'Failed', tone: 'danger' } as const);
}
