import type { Course } from '../api/generated';
import type { Tone } from '../theme';
import { getCourseIcon } from '../utils/courseLabels';
import { formatDuration } from '../utils/formatDuration';
import { Badge, ListGroup, ListRow } from './ui';

type Props = {
  course: Course;
  onPress: () => void;
  subtitle?: string;
  durationMinutes?: number;
  /** Replaces the duration. */
  badge?: { label: string; tone: Tone };
};

export function CourseRow({
  course,
  onPress,
  subtitle = course.summary,
  durationMinutes = course.defaultMinutes,
  badge = { label: formatDuration(durationMinutes), tone: 'primary' },
}: Props) {
  return (
    <ListGroup>
      <ListRow
        icon={getCourseIcon(course)}
        title={course.name}
        subtitle={subtitle}
        trailing={<Badge {...badge} />}
        aria-label={`${course.name}, ${subtitle}, ${badge.label}`}
        onPress={onPress}
      />
    </ListGroup>
  );
}
