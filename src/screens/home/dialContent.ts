import {
  differenceInCalendarDays,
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
import { hasReservedStartPassed } from '../reservation/reservedStart';

export type DialContent = {
  caption: string;
  /** One word, or a time whose "AM" or "PM" is set smaller. */
  value: string;
  detail?: string;
  icon?: IconName;
  /** The filled share of the ring, from 0 to 1. */
  progress?: number;
  ringColor?: ColorName;
};

/** The ring is never empty once begun, and only a reported finish fills it. */
function getProgress(elapsed: number, total: number): number {
  return Math.min(Math.max(elapsed / Math.max(total, 1), 0.01), 0.97);
}

/** Adds the prediction to the appliance's own countdown, so the phone's clock plays no part. */
function getCountdown({
  remainingMin,
  totalMin,
  estimatedFinishAt,
  predictedFinishAt,
}: ApplianceStatus) {
  if (remainingMin === null) return {};
  const delayMinutes =
    predictedFinishAt && estimatedFinishAt
      ? differenceInMinutes(predictedFinishAt, estimatedFinishAt, {
          roundingMethod: 'round',
        })
      : 0;
  const remainingMinutes = remainingMin + delayMinutes;
  return {
    detail:
      remainingMinutes > 0
        ? `${formatDuration(remainingMinutes)} left`
        : undefined,
    progress: totalMin
      ? getProgress(totalMin - remainingMin, totalMin + delayMinutes)
      : 0,
  };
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
  const countdown = getCountdown(status);
  // Without current reports the run may have ended in any way, so no finish is promised.
  if (isStale) return { caption: 'Last seen', value: 'Running', ...countdown };

  const finishAt = status.predictedFinishAt ?? status.estimatedFinishAt;
  if (!finishAt) return { caption: 'Washer is', value: 'Running' };
  if (!countdown.detail)
    return {
      caption: 'Washer is',
      value: 'Running',
      ...countdown,
      detail: 'Almost done',
    };
  return {
    // A finish can lie just before midnight while the last minute still runs.
    caption:
      differenceInCalendarDays(finishAt, now) > 0
        ? `Done ${formatDay(finishAt, now)}`
        : 'Done about',
    value: formatTime(finishAt),
    ...countdown,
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
  return {
    ...content,
    detail: `Starts ${formatTime(reservedStartAt)}`,
    progress: getProgress(
      differenceInMinutes(now, reservedAt),
      differenceInMinutes(reservedStartAt, reservedAt),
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
      if (status.download?.state === 'transferring')
        return {
          caption,
          value: 'Busy',
          detail: `Downloading ${status.download.progressPercent}%`,
        };
      return {
        caption,
        value: status.doorClosed && status.remoteEnabled ? 'Ready' : 'Idle',
        detail: describeLastRun(status, now),
      };
    case 'running':
      return describeRun(status, isStale, now);
    case 'paused':
      return { caption, value: 'Paused', ...getCountdown(status) };
    case 'reserved':
      // Without current reports it is unknown whether an overdue reservation started.
      return isStale && hasReservedStartPassed(status, now)
        ? { caption, value: 'Reserved', detail: 'Start time passed' }
        : describeReservation(status, now);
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
