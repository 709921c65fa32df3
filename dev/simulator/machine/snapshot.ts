import { getPhase, getRemainingMs } from './runs.ts';
import { getActiveRun, MINUTE_MS, type Machine } from './state.ts';
import { getTankLevel } from './tanks.ts';

const PROGRESS_STEP_PERCENT = 10;

export type Snapshot = ReturnType<typeof createSnapshot>;

export function formatTime(time: number): string {
  return new Date(time).toISOString();
}

/** Returns the fields of a report that describe the machine. */
export function createSnapshot(machine: Machine) {
  const { reservation, download, lastRun, lostReservation } = machine;
  const activeRun = getActiveRun(machine);
  const run = machine.run?.isAnonymous ? null : machine.run;
  const program = run ?? reservation?.program;
  const hasTanks = machine.model.features.includes('autoDose');

  return {
    state: machine.state,
    runId: run?.runId ?? null,
    commandId: program?.commandId ?? null,
    lastCommandId: machine.lastCommandId,
    courseId: program?.courseId ?? null,
    options: program?.options ?? null,
    phase: activeRun && getPhase(activeRun),
    remainingMin: activeRun && Math.ceil(getRemainingMs(activeRun) / MINUTE_MS),
    totalMin: (machine.run ?? program)?.durationMinutes ?? null,
    startedAt: run && formatTime(run.startedAt),
    reservedStartAt: reservation && formatTime(reservation.startAt),
    reservedFinishAt: reservation && formatTime(reservation.finishAt),
    errorCode: machine.errorCode,
    doorClosed: machine.doorClosed,
    remoteEnabled: machine.remoteEnabled,
    tankLevels: {
      detergent: hasTanks
        ? getTankLevel(machine.tankVolumesMl.detergent)
        : null,
      softener: hasTanks ? getTankLevel(machine.tankVolumesMl.softener) : null,
    },
    doses: machine.doses,
    downloadedCourseId: machine.downloadedCourseId,
    download: download && {
      ...download,
      progressPercent:
        Math.floor(download.progressPercent / PROGRESS_STEP_PERCENT) *
        PROGRESS_STEP_PERCENT,
    },
    lastRun: lastRun && {
      ...lastRun,
      startedAt: formatTime(lastRun.startedAt),
      endedAt: formatTime(lastRun.endedAt),
    },
    lostReservation: lostReservation && {
      ...lostReservation,
      lostAt: formatTime(lostReservation.lostAt),
    },
  };
}
