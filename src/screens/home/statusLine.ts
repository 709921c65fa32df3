import type {
  ApplianceState,
  ApplianceStatus,
  Course,
} from '../../api/generated';
import type { ColorName } from '../../theme';
import { findCourse, getCourseName } from '../../utils/courseLabels';
import { formatTimestamp } from '../../utils/formatTime';
import type { Staleness } from './staleness';

export type StatusLine = { text: string; dotColor: ColorName };

const STALENESS_LABELS: Record<Staleness['cause'], string> = {
  noConnection: 'No connection',
  applianceOffline: 'Offline',
  updating: 'Updating',
};

const RUN_STATE_LABELS: Partial<Record<ApplianceState, string>> = {
  running: 'Running',
  paused: 'Paused',
  reserved: 'Reserved',
  finished: 'Finished',
};

export function getPlaceholderStatusLine(error: Error | null): StatusLine {
  return error
    ? { text: 'Status unavailable', dotColor: 'headerOffline' }
    : { text: 'Connecting', dotColor: 'dialStale' };
}

export function getStaleStatusLine(
  { cause, asOf }: Staleness,
  now: Date,
): StatusLine {
  const label = STALENESS_LABELS[cause];
  return {
    text: asOf ? `${label} · as of ${formatTimestamp(asOf, now)}` : label,
    dotColor: 'headerOffline',
  };
}

export function getStatusLine(
  { state, courseId }: ApplianceStatus,
  courses: Course[] | undefined,
): StatusLine {
  if (state === 'error')
    return { text: 'Needs attention', dotColor: 'headerDanger' };
  if (state === 'off') return { text: 'Turned off', dotColor: 'dialStale' };
  const label = state && RUN_STATE_LABELS[state];
  if (!label) return { text: 'Online', dotColor: 'headerOnline' };
  const text =
    courses && courseId
      ? `${label} · ${getCourseName(findCourse(courses, courseId))}`
      : label;
  return { text, dotColor: 'headerOnline' };
}
