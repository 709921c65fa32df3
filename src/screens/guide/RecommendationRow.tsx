import { CourseRow } from '../../components/CourseRow';
import { useDownloadedCourseId } from '../../queries/downloadedCourse';
import { useRunEstimate } from '../../queries/runEstimate';
import type { CourseRecommendation } from '../../utils/care/careLimits';
import { areDefaultOptions } from '../../utils/runOptions';
import { getDownloadBadge } from '../download/downloadBadge';

interface Props {
  applianceId: string;
  recommendation: CourseRecommendation;
  subtitle: string;
  onPress: () => void;
}

export function RecommendationRow(props: Props) {
  const { course, options } = props.recommendation;
  const downloadedCourseId = useDownloadedCourseId(props.applianceId);
  const downloadBadge = getDownloadBadge(course, downloadedCourseId);
  if (!downloadBadge && !areDefaultOptions(course, options))
    return <AdjustedCourseRow {...props} />;
  return (
    <CourseRow
      course={course}
      subtitle={props.subtitle}
      badge={downloadBadge}
      onPress={props.onPress}
    />
  );
}

/** Only the server can compute the duration for options other than the defaults. */
function AdjustedCourseRow({
  applianceId,
  recommendation: { course, options },
  ...rowProps
}: Props) {
  const { data, isPlaceholderData } = useRunEstimate(
    applianceId,
    course.id,
    options,
  );
  const durationMinutes = isPlaceholderData ? undefined : data?.durationMinutes;
  return (
    <CourseRow
      course={course}
      durationMinutes={durationMinutes}
      badge={
        durationMinutes ? undefined : { label: 'Adjusted', tone: 'neutral' }
      }
      {...rowProps}
    />
  );
}
