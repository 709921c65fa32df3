import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

import { createSnapshot } from '../../../dev/simulator/machine/snapshot.ts';
import type { Environment } from '../environment/environment.ts';
import type { Crash } from '../schedule/finalCrash.ts';

const SILENCE_TIMEOUT_MS = 60_000;

/** The fields that the server passes on unchanged. */
const REPORTED_FIELDS = [
  'state',
  'runId',
  'courseId',
  'options',
  'phase',
  'remainingMin',
  'startedAt',
  'reservedStartAt',
  'reservedFinishAt',
  'errorCode',
  'doorClosed',
  'remoteEnabled',
  'tankLevels',
  'doses',
  'downloadedCourseId',
  'download',
] as const;

export function findStaleStatuses({ households }: Environment) {
  return households.flatMap(({ applianceId, appliance, members }) => {
    const expected = {
      ...createSnapshot(appliance.memory.machine),
      online: appliance.memory.isNetworkAvailable,
    };
    return members.flatMap(({ userId, statuses }) => {
      const status = statuses.get(applianceId);
      return [...REPORTED_FIELDS, 'online' as const]
        .filter(field => !isDeepStrictEqual(status?.[field], expected[field]))
        .map(
          field =>
            `User ${userId} sees ${field} ${JSON.stringify(status?.[field])} for ${applianceId}; expected ${JSON.stringify(expected[field])}`,
        );
    });
  });
}

/** Reads the status of each disconnected appliance once its silence timeout has passed. */
export async function findWronglyOnlineAppliances(
  { households, counters }: Environment,
  crash: Crash,
) {
  await sleep(Math.max(0, crash.time + SILENCE_TIMEOUT_MS - Date.now()));
  const violations = [];
  for (const { applianceId, appliance, owner } of households) {
    if (appliance.memory.isNetworkAvailable) continue;
    counters.increment('silentAppliances');
    if ((await owner.fetchStatus(applianceId)).online) {
      violations.push(
        `Appliance ${applianceId} is online after ${SILENCE_TIMEOUT_MS} ms of silence`,
      );
    }
  }
  return violations;
}
