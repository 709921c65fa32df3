import {
  differenceInMilliseconds,
  differenceInMinutes,
  isSameDay,
} from 'date-fns';
import type { ApplianceStatus, Phase } from '../../api/generated';
import type { IconName } from '../../components/ui';
import type { ColorName } from '../../theme';
import { formatDuration } from '../../utils/formatDuration';
import {
  capitalize,
  formatDay,
  formatTime,
  formatTimeWithPreposition,
} from '../../utils/formatTime';

export type DialContent = {
  caption: string;
  value: string;
  detail?: string;
  icon?: IconName;
  /** The filled share of the ring, from 0 to 1. */
  progress?: number;
  ringColor?: ColorName;
};

function formatTimeLeft(remainingMinutes: number | null): string | undefined {
  return remainingMinutes
    ? `${formatDuration(remainingMinutes)} left`
    : undefined;
}

function getRunProgress({ remainingMin, totalMin }: ApplianceStatus): number {
  if (remainingMin === null || !totalMin) return 0;
  // A full ring means finished, which only the appliance can report.
  return Math.min(Math.max(1 - remainingMin / totalMin, 0.01), 0.97);
}

function describeLastRun(
  { lastRun }: ApplianceStatus,
  now: Date,
): string | undefined {
  return lastRun ? `Last run ${formatDay(lastRun.endedAt, now)}` : undefined;
}

function describeRun(
  status: ApplianceStatus,
  isStale: boolean,
  now: Date,
): DialContent {
  const progress = getRunProgress(status);
  // Without current reports the run may have ended in any way, so nothing counts down.
  if (isStale) {
    return {
      caption: 'Last seen',
      value: 'Running',
      detail: formatTimeLeft(status.remainingMin),
      progress,
    };
  }

  const finishAt = status.predictedFinishAt ?? status.estimatedFinishAt;
  if (!finishAt) return { caption: 'Washer is', value: 'Running', progress };

  const remainingMinutes = differenceInMinutes(finishAt, now, {
    roundingMethod: 'round',
  });
  if (remainingMinutes <= 0)
    return {
      caption: 'Washer is',
      value: 'Running',
      detail: 'Almost done',
      progress,
    };
  return {
    caption: isSameDay(finishAt, now)
      ? 'Done about'
      : `Done ${formatDay(finishAt, now)}`,
    value: formatTime(finishAt),
    detail: formatTimeLeft(remainingMinutes),
    progress,
  };
}

function describeReservation(status: ApplianceStatus, now: Date): DialContent {
  const { reservedStartAt, reservedFinishAt, reservedBy } = status;
  if (!reservedFinishAt) return { caption: 'Washer is', value: 'Reserved' };

  const content = {
    caption: isSameDay(reservedFinishAt, now)
      ? 'Reserved for'
      : `${capitalize(formatDay(reservedFinishAt, now))} at`,
    value: formatTime(reservedFinishAt),
  };
  if (!reservedStartAt) return content;

  const reservedAt = reservedBy?.reservedAt ?? now;
  const waitMs = Math.max(
    differenceInMilliseconds(reservedStartAt, reservedAt),
    1,
  );
  return {
    ...content,
    detail: `Starts ${formatTime(reservedStartAt)}`,
    progress: Math.min(
      Math.max(differenceInMilliseconds(now, reservedAt) / waitMs, 0.01),
      0.97,
    ),
  };
}

export function getDialContent(
  status: ApplianceStatus,
  isStale: boolean,
  now: Date,
): DialContent {
  const caption = isStale ? 'Last seen' : 'Washer is';
  switch (status.state) {
    case 'off':
      return { caption, value: 'Off', detail: describeLastRun(status, now) };
    case 'idle':
      return { caption, value: 'Ready', detail: describeLastRun(status, now) };
    case 'running':
      return describeRun(status, isStale, now);
    case 'paused':
      return {
        caption,
        value: 'Paused',
        detail: formatTimeLeft(status.remainingMin),
        progress: getRunProgress(status),
      };
    case 'reserved':
      return describeReservation(status, now);
    case 'finished':
      return {
        icon: 'checkmark-circle',
        caption: 'Laundry is',
        value: 'Done',
        detail: status.lastRun
          ? formatTimeWithPreposition(status.lastRun.endedAt, now)
          : undefined,
        progress: 1,
        ringColor: 'headerOnline',
      };
    case 'error':
      return {
        icon: 'alert-circle',
        caption: 'Washer has',
        value: 'Stopped',
        progress: 1,
        ringColor: 'headerDanger',
      };
    default:
      return { caption: 'Status is', value: 'Unknown' };
  }
}

export type DrumContent = 'water' | 'air';

export function getDrumContent(phase: Phase | null): DrumContent {
  return phase === 'spin' || phase === 'dry' ? 'air' : 'water';
}
