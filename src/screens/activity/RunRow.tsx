import type { Course, Run } from '../../api/generated';
import { Badge, ListGroup, ListRow } from '../../components/ui';
import { useAuth } from '../../context/AuthContext';
import { getCourseIcon, getCourseName } from '../../utils/courseLabels';
import { formatTime } from '../../utils/formatTime';
import { formatRunDuration, formatStarter, OUTCOME_BADGES } from './runLabels';

type Props = { run: Run; course: Course | undefined; onPress: () => void };

export function RunRow({ run, course, onPress }: Props) {
  const { userId } = useAuth();
  const timing = [formatTime(run.endedAt), formatRunDuration(run)]
    .filter(Boolean)
    .join(' · ');
  return (
    <ListGroup>
      <ListRow
        icon={getCourseIcon(course)}
        title={getCourseName(course)}
        subtitle={`${timing}\n${formatStarter(run, userId)}`}
        trailing={<Badge {...OUTCOME_BADGES[run.outcome]} />}
        onPress={onPress}
      />
    </ListGroup>
  );
}
