import { useState } from 'react';
import type {
  Course,
  CourseKind,
  Feature,
  RunOptions,
} from '../../api/generated';
import {
  EmptyState,
  IconButton,
  Note,
  QueryView,
  Screen,
  Tabs,
} from '../../components/ui';
import { useApplianceLabel } from '../../queries/applianceLabel';
import { useAppliance } from '../../queries/appliances';
import { useCourses } from '../../queries/courses';
import { useDownloadedCourseId } from '../../queries/downloadedCourse';
import { useCourseHistory } from '../../queries/history';
import type { RootStackScreenProps } from '../../types/navigation';
import { hasFeature } from '../../utils/hasFeature';
import { summarizeChangedOptions } from '../../utils/runOptionLabels';
import { getDownloadBadge } from '../download/downloadBadge';
import { CourseList } from './CourseList';
import { filterByIntent } from './filterByIntent';
import { listUsedCourses } from './usedCourses';

type Tab = CourseKind | 'history';

const TABS: { value: Tab; label: string; feature?: Feature }[] = [
  { value: 'builtin', label: 'Machine' },
  { value: 'history', label: 'History' },
  { value: 'appOnly', label: 'App-only', feature: 'appCourses' },
  { value: 'downloadable', label: 'Downloadable', feature: 'download' },
];

const TAB_NOTES: Partial<Record<Tab, string>> = {
  appOnly: 'These start only from your phone.',
  downloadable: 'Your washer holds one of these at a time.',
};

const DOWNLOADED_BADGE = { label: 'On washer', tone: 'success' } as const;

export function CoursePickerScreen({
  navigation,
  route,
}: RootStackScreenProps<'CoursePicker'>) {
  const { applianceId, intent } = route.params;
  const appliance = useAppliance(applianceId);
  const applianceLabel = useApplianceLabel(applianceId);
  const coursesQuery = useCourses(appliance.modelCode);
  const historyQuery = useCourseHistory(applianceId);
  const downloadedCourseId = useDownloadedCourseId(applianceId);
  const [tab, setTab] = useState<Tab>('builtin');
  const isReserving = intent === 'reserve';
  const hasList = Boolean(
    coursesQuery.data && (tab !== 'history' || historyQuery.data),
  );

  function openCourse(course: Course, options?: RunOptions) {
    navigation.navigate('RunSettings', {
      applianceId,
      courseId: course.id,
      options,
      intent,
    });
  }

  function renderHistory(courses: Course[]) {
    return (
      <QueryView query={historyQuery}>
        {history => (
          <CourseList
            rows={listUsedCourses(history, courses).map(
              ({ course, options, count }) => ({
                course,
                subtitle:
                  summarizeChangedOptions(course, options) || course.summary,
                badge: getDownloadBadge(course, downloadedCourseId) ?? {
                  label: count === 1 ? '1 time' : `${count} times`,
                  tone: 'neutral',
                },
                onPress: () => openCourse(course, options),
              }),
            )}
            emptyState={
              <EmptyState
                illustration="noHistory"
                title="No history yet"
                message="Courses you start or reserve show up here, with the settings you last used."
                actionLabel="Browse courses"
                onAction={() => setTab('builtin')}
              />
            }
          />
        )}
      </QueryView>
    );
  }

  function renderCatalog(courses: Course[]) {
    const note = TAB_NOTES[tab];
    return (
      <CourseList
        key={tab}
        rows={courses
          .filter(course => course.kind === tab)
          .map(course => ({
            course,
            badge:
              course.id === downloadedCourseId ? DOWNLOADED_BADGE : undefined,
            onPress: () => openCourse(course),
          }))}
        header={note ? <Note>{note}</Note> : undefined}
        emptyState={
          <EmptyState
            illustration="noResults"
            title={
              isReserving
                ? 'None of these can be reserved'
                : 'No courses here yet'
            }
            message="Try one of the other tabs."
          />
        }
      />
    );
  }

  return (
    <Screen
      title={isReserving ? 'Reserve a course' : 'Choose a course'}
      subtitle={applianceLabel}
      headerRight={
        <IconButton
          icon="search-outline"
          label="Course Search"
          onPress={() =>
            navigation.navigate('CourseSearch', { applianceId, intent })
          }
        />
      }
      top={
        <Tabs
          options={TABS.filter(
            ({ feature }) => !feature || hasFeature(appliance, feature),
          )}
          value={tab}
          onChange={setTab}
        />
      }
      scroll={!hasList}
      padded={!hasList}
    >
      <QueryView query={coursesQuery}>
        {allCourses => {
          const courses = filterByIntent(allCourses, intent);
          return tab === 'history'
            ? renderHistory(courses)
            : renderCatalog(courses);
        }}
      </QueryView>
    </Screen>
  );
}
