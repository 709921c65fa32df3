import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { getErrorMessage } from '../../api/errors';
import { type Appliance, estimateRun } from '../../api/generated';
import {
  AppText,
  Button,
  useAnnouncement,
  useIsCompactLayout,
} from '../../components/ui';
import { coursesQueryOptions } from '../../queries/courses';
import { formatDayAndTime } from '../../utils/formatTime';
import type { DryingRating } from './dryingVerdict';
import type { DayHour, DayName } from './forecastDays';
import {
  type FinishProposal,
  proposeFinish,
  selectWeatherCourse,
} from './washPlan';

interface Props {
  appliance: Appliance;
  rating: DryingRating;
  dayName: DayName;
  hours: DayHour[];
}

function describeRefusal(
  proposal: FinishProposal | null | undefined,
): string | null {
  switch (proposal?.type) {
    case 'tooEarly':
      return `Your washer can’t reserve that far ahead yet. Come back ${formatDayAndTime(proposal.reservableFrom)} or later.`;
    case 'tooLate':
      return 'A wash would finish after today’s drying hours. Take a look at tomorrow.';
    default:
      return null;
  }
}

export function PlanWashButton({ appliance, rating, dayName, hours }: Props) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const isCompact = useIsCompactLayout();
  const applianceId = appliance.id;

  const plan = useMutation({
    async mutationFn() {
      const courses = await queryClient.ensureQueryData(
        coursesQueryOptions(appliance.modelCode),
      );
      const course = selectWeatherCourse(courses, rating);
      if (!course || rating === 'indoor') return { course, proposal: null };

      const { data } = await estimateRun({
        path: { id: applianceId },
        body: { courseId: course.id, options: {} },
      });
      const proposal =
        data.reservationWindow &&
        proposeFinish(
          hours,
          data.reservationWindow,
          appliance.model.maxReserveHours,
        );
      return { course, proposal };
    },
  });

  function planWash() {
    plan.mutate(undefined, {
      onSuccess({ course, proposal }) {
        if (!course) {
          navigation.navigate('CoursePicker', { applianceId });
        } else if (!proposal || proposal.type === 'finish') {
          const finishAt = proposal?.finishAt.toISOString();
          navigation.navigate('RunSettings', {
            applianceId,
            courseId: course.id,
            finishAt,
            intent: dayName === 'tomorrow' ? 'reserve' : undefined,
          });
        }
      },
    });
  }

  const message = plan.error
    ? getErrorMessage(plan.error)
    : describeRefusal(plan.data?.proposal);
  useAnnouncement(message);

  return (
    <>
      <Button
        label="Plan a wash for this weather"
        icon={isCompact ? undefined : 'time-outline'}
        variant={rating === 'good' ? 'success' : 'primary'}
        loading={plan.isPending}
        onPress={planWash}
      />
      {message && (
        <AppText variant="bodyMedium" role="alert">
          {message}
        </AppText>
      )}
    </>
  );
}
