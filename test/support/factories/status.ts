import type { ApplianceStatus } from '../../../src/api/generated';

const AVAILABLE = { available: true, reason: null };
const INVALID_STATE = { available: false, reason: 'invalidState' } as const;

export function createStatus(
  overrides: Partial<ApplianceStatus> = {},
): ApplianceStatus {
  return {
    applianceId: '3f0c8a52-6d0e-4c57-9d55-0a8f1f6f7a01',
    version: 1,
    online: true,
    lastSeenAt: '2027-01-12T10:00:00.000Z',
    updatedAt: '2027-01-12T10:00:00.000Z',
    state: 'idle',
    runId: null,
    courseId: null,
    options: null,
    phase: null,
    remainingMin: null,
    totalMin: null,
    startedAt: null,
    estimatedFinishAt: null,
    predictedFinishAt: null,
    reservedStartAt: null,
    reservedFinishAt: null,
    reservedBy: null,
    errorCode: null,
    doorClosed: true,
    remoteEnabled: true,
    tankLevels: { detergent: 'ok', softener: 'ok' },
    doses: { detergent: null, softener: null },
    downloadedCourseId: null,
    download: null,
    lastRun: null,
    commandAvailability: {
      start: AVAILABLE,
      reserve: AVAILABLE,
      download: AVAILABLE,
      doseSettings: AVAILABLE,
      changeReserve: INVALID_STATE,
      cancelReserve: INVALID_STATE,
      pause: INVALID_STATE,
      resume: INVALID_STATE,
      stop: INVALID_STATE,
    },
    ...overrides,
  };
}
