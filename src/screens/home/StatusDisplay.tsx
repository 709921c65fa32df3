import { useIsFocused } from '@react-navigation/native';
import type { ApplianceStatus, Course } from '../../api/generated';
import { findCourse } from '../../utils/courseLabels';
import { getDialContent, getDrumContent } from './dialContent';
import { PhaseBar } from './PhaseBar';
import { StatusDial } from './StatusDial';

type Props = {
  status: ApplianceStatus;
  courses: Course[] | undefined;
  isStale: boolean;
  now: Date;
};

export function StatusDisplay({ status, courses, isStale, now }: Props) {
  const isFocused = useIsFocused();
  const { state, phase, courseId, options } = status;
  const isInRun = state === 'running' || state === 'paused';

  return (
    <>
      <StatusDial
        content={getDialContent(status, isStale, now)}
        isStale={isStale}
        drumContent={isInRun ? getDrumContent(phase) : null}
        isMoving={state === 'running' && !isStale && isFocused}
      />
      {phase && (
        <PhaseBar
          currentPhase={phase}
          course={findCourse(courses, courseId)}
          options={options}
          isStale={isStale}
        />
      )}
    </>
  );
}
