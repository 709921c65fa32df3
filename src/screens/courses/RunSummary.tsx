import { addMinutes } from 'date-fns';
import type { Course, RunOptions } from '../../api/generated';
import { ListGroup, ListRow } from '../../components/ui';
import { useRunEstimate } from '../../queries/runEstimate';
import { getCourseIcon } from '../../utils/courseLabels';
import { formatDuration } from '../../utils/formatDuration';
import {
  formatDayAndTime,
  formatTimeWithPreposition,
} from '../../utils/formatTime';
import { useNow } from '../../utils/useNow';

type Props = {
  applianceId: string;
  course: Course;
  options: RunOptions;
  plannedFinishAt: string | undefined;
  canStartNow: boolean;
};

export function RunSummary({
  applianceId,
  course,
  options,
  plannedFinishAt,
  canStartNow,
}: Props) {
  const { data: estimate } = useRunEstimate(applianceId, course.id, options);
  const now = useNow(estimate?.clockOffsetMinutes);

  function describeFinish() {
    if (plannedFinishAt)
      return `Planned to finish ${formatDayAndTime(plannedFinishAt, now)}`;
    if (!estimate || !canStartNow) return course.summary;
    const finishAt = addMinutes(now, estimate.durationMinutes);
    return `Start now and it’s done ${formatTimeWithPreposition(finishAt, now)}`;
  }

  return (
    <ListGroup>
      <ListRow
        icon={getCourseIcon(course)}
        title={
          estimate
            ? `About ${formatDuration(estimate.durationMinutes)}`
            : `Usually ${formatDuration(course.defaultMinutes)}`
        }
        subtitle={describeFinish()}
      />
    </ListGroup>
  );
}
