import { useNavigation } from '@react-navigation/native';
import { useCourses } from '../../queries/courses';
import { useCourseHistory } from '../../queries/history';
import { formatDuration } from '../../utils/formatDuration';
import { hasFeature } from '../../utils/hasFeature';
import { preventLineBreaks } from '../../utils/preventLineBreaks';
import { areDefaultOptions } from '../../utils/runOptions';
import { listUsedCourses, type UsedCourse } from '../courses/usedCourses';
import { MainActionCard, type StateActionsProps } from './MainActionCard';
import { describeRemoteStep } from './remoteStep';
import { Shortcut, ShortcutRow } from './Shortcuts';

function describeUsualCourse({ course, options }: UsedCourse): string {
  // The duration for other options would take a third request in sequence.
  const duration = areDefaultOptions(course, options)
    ? `, ${preventLineBreaks(formatDuration(course.defaultMinutes))}`
    : '';
  return `Your usual: ${course.name}${duration}`;
}

export function IdleActions({
  appliance,
  status,
  offlineCause,
}: StateActionsProps) {
  const navigation = useNavigation();
  const { data: courses = [] } = useCourses(appliance.modelCode);
  const { data: history = [] } = useCourseHistory(appliance.id);
  const applianceId = appliance.id;
  // A maintenance course runs empty, so it is nobody's usual wash.
  const usedCourses = listUsedCourses(history, courses).filter(
    ({ course }) => course.care !== null,
  );
  const usualCourse = usedCourses.at(0);
  const usualReservableCourse = usedCourses.find(
    ({ course }) => course.reservable,
  );

  function openCourse(usedCourse: UsedCourse | undefined, intent?: 'reserve') {
    if (!usedCourse)
      return navigation.navigate('CoursePicker', { applianceId, intent });
    const { course, options } = usedCourse;
    navigation.navigate('RunSettings', {
      applianceId,
      courseId: course.id,
      options,
      intent,
    });
  }

  return (
    <>
      {hasFeature(appliance, 'remoteStart') ? (
        <MainActionCard
          offlineCause={offlineCause}
          title="Start Remotely"
          message={
            describeRemoteStep(status, 'start') ??
            (usualCourse
              ? describeUsualCourse(usualCourse)
              : 'Pick a course to begin')
          }
          action={{
            label: 'Start',
            icon: 'play',
            onPress: () => openCourse(usualCourse),
          }}
        />
      ) : (
        <MainActionCard
          offlineCause={offlineCause}
          title="Ready for a load"
          message="Start it at the washer’s panel"
        />
      )}
      <ShortcutRow>
        <Shortcut
          label="Choose course"
          icon="shirt-outline"
          onPress={() => navigation.navigate('CoursePicker', { applianceId })}
        />
        {hasFeature(appliance, 'reserve') && (
          <Shortcut
            label="Reserve"
            icon="time-outline"
            disabled={offlineCause !== null}
            onPress={() => openCourse(usualReservableCourse, 'reserve')}
          />
        )}
        <Shortcut
          label="Course Search"
          icon="search-outline"
          onPress={() => navigation.navigate('CourseSearch', { applianceId })}
        />
      </ShortcutRow>
    </>
  );
}
