import { EmptyState, QueryView, Screen } from '../../components/ui';
import { useAppliance } from '../../queries/appliances';
import { useCourses } from '../../queries/courses';
import type { RootStackScreenProps } from '../../types/navigation';
import { findCourse } from '../../utils/courseLabels';
import { DownloadGate } from '../download/DownloadGate';
import { RunSettingsForm } from './RunSettingsForm';

export function RunSettingsScreen({
  navigation,
  route: { params },
}: RootStackScreenProps<'RunSettings'>) {
  const appliance = useAppliance(params.applianceId);
  const coursesQuery = useCourses(appliance.modelCode);
  const course = findCourse(coursesQuery.data, params.courseId);

  if (!course) {
    return (
      <Screen title="Run Settings">
        <QueryView query={coursesQuery}>
          {() => (
            <EmptyState
              illustration="noResults"
              title="Your washer doesn’t have this course"
              message="Pick one of its own courses instead."
              actionLabel="Choose course"
              onAction={() =>
                navigation.popTo('CoursePicker', { applianceId: appliance.id })
              }
            />
          )}
        </QueryView>
      </Screen>
    );
  }

  // The key resets the form, so that one course never inherits the options of another.
  return (
    <DownloadGate key={course.id} appliance={appliance} course={course}>
      <RunSettingsForm appliance={appliance} course={course} params={params} />
    </DownloadGate>
  );
}
