import { endRun, getRemainingMs, loseReservation, startRun } from './runs.ts';
import { MINUTE_MS, type Machine, type Run } from './state.ts';

const DOWNLOAD_DURATION_MS = 3000;
const MISSED_START_TOLERANCE_MS = 15 * MINUTE_MS;
/** Progress at which a transfer ends, by download mode. */
const FINAL_PROGRESS_PERCENT = { succeed: 100, fail: 60, stall: 40 };

function advanceDownload(machine: Machine, durationMs: number): Machine {
  const { download, conditions } = machine;
  if (download?.state !== 'transferring') return machine;

  const finalPercent = FINAL_PROGRESS_PERCENT[conditions.downloadMode];
  const progressPercent = Math.min(
    finalPercent,
    download.progressPercent +
      (100 * durationMs * conditions.speed) / DOWNLOAD_DURATION_MS,
  );
  if (progressPercent < finalPercent || conditions.downloadMode === 'stall') {
    return { ...machine, download: { ...download, progressPercent } };
  }
  return conditions.downloadMode === 'succeed'
    ? { ...machine, download: null, downloadedCourseId: download.courseId }
    : {
        ...machine,
        download: { ...download, progressPercent, state: 'failed' },
      };
}

function advanceClock(machine: Machine, time: number): Machine {
  return { ...advanceDownload(machine, time - machine.time), time };
}

function advanceRun(machine: Machine, run: Run, time: number): Machine {
  const { speed, loadFactor } = machine.conditions;
  const rate = run.isLoadDependent ? speed / loadFactor : speed;
  const endTime = machine.time + Math.round(getRemainingMs(run) / rate);
  if (endTime <= time) {
    return endRun(advanceClock(machine, endTime), 'finished');
  }
  const elapsedMs = run.elapsedMs + (time - machine.time) * rate;
  return { ...advanceClock(machine, time), run: { ...run, elapsedMs } };
}

function advanceToNextEvent(machine: Machine, time: number): Machine {
  const { hasPower, state, run, reservation } = machine;
  if (!hasPower || time < machine.time) {
    return { ...machine, time };
  }
  if (reservation && reservation.startAt <= time) {
    const startTime = Math.max(reservation.startAt, machine.time);
    return startRun(advanceClock(machine, startTime), reservation.program);
  }
  return state === 'running' && run
    ? advanceRun(machine, run, time)
    : advanceClock(machine, time);
}

/**
 * Returns the machine at each start and end of a run up to `time`, and then at
 * `time`, so that a jump of hours is reported as it would have happened.
 */
export function advanceMachine(machine: Machine, time: number): Machine[] {
  const next = advanceToNextEvent(machine, time);
  return next.time === time ? [next] : [next, ...advanceMachine(next, time)];
}

/** A run stands still during the cut, and a transfer in progress fails. */
export function cutPower(machine: Machine): Machine {
  const { download } = machine;
  return {
    ...machine,
    hasPower: false,
    download: download && { ...download, state: 'failed' },
  };
}

export function restorePower(machine: Machine): Machine {
  const powered = { ...machine, hasPower: true };
  const missedByMs = machine.time - (machine.reservation?.startAt ?? Infinity);
  return missedByMs > MISSED_START_TOLERANCE_MS
    ? loseReservation(powered, 'powerCut')
    : powered;
}
