import { randomUUID } from 'node:crypto';

import { addHours } from 'date-fns';

import type { MachineState } from '../../../dev/simulator/machine/state.ts';
import type { Command } from '../../../server/src/modules/commands/schemas.ts';
import type { CommandType } from '../../../server/src/modules/status/schemas.ts';
import type { Counters } from '../counters.ts';
import { catalog, type Household } from '../environment/household.ts';
import { drawItem, sleepBetween, type Random } from '../random.ts';

const REPEAT_PROBABILITY = 0.2;
/** Automatic dosing would change the tank levels, which the tank workload controls. */
const RUN_SELECTION = { courseId: 'standard', options: { autoDose: false } };

type Action = CommandType | 'startAtPanel' | 'unload' | 'wait';

/** Repetition sets an action's probability. */
const ACTIONS_BY_STATE: Partial<Record<MachineState, Action[]>> = {
  idle: ['start', 'start', 'start', 'reserve', 'doseSettings', 'startAtPanel'],
  reserved: ['changeReserve', 'cancelReserve', 'cancelReserve'],
  running: ['wait', 'wait', 'wait', 'pause'],
  paused: ['resume', 'resume', 'resume', 'stop'],
  finished: ['unload', 'unload', 'unload', 'download'],
};

function createPayload(
  household: Household,
  type: CommandType,
  random: Random,
) {
  const finishAt = addHours(new Date(), random.drawUniform(3, 20));
  switch (type) {
    case 'start':
      return RUN_SELECTION;
    case 'reserve':
      return { ...RUN_SELECTION, finishAt };
    case 'changeReserve':
      return { finishAt };
    case 'doseSettings': {
      const mlPerLoad = drawItem(random, [20, 30, 40]);
      return { detergent: { brandId: null, mlPerLoad } };
    }
    case 'download': {
      const courses = catalog
        .listCourses(household.appliance.memory.machine.model.modelCode)
        .filter(course => course.kind === 'downloadable');
      return { courseId: drawItem(random, courses).id };
    }
    default:
      return {};
  }
}

export async function submitCommand(
  household: Household,
  type: CommandType,
  random: Random,
  counters: Counters,
): Promise<void> {
  const member = drawItem(random, household.members);
  const idempotencyKey = randomUUID();
  const commandIds = new Set<string>();
  household.commandIdsByKey.set(idempotencyKey, commandIds);
  const request = {
    method: 'POST',
    url: `/appliances/${household.applianceId}/commands`,
    headers: { 'idempotency-key': idempotencyKey },
    data: { type, payload: createPayload(household, type, random) },
  };

  async function sendRequest() {
    const { status, data } = await member.sendRequest<Command>(request);
    if (status < 300) {
      commandIds.add(data.id);
    } else if (status !== 409) {
      throw new Error(`${type}: ${status} ${JSON.stringify(data)}`);
    }
  }

  await sendRequest();
  // A client whose response was lost sends the request again.
  if (random.drawBoolean(REPEAT_PROBABILITY)) {
    await sleepBetween(random, 0, 500);
    await sendRequest();
    counters.increment('repeatedCommandRequests');
  }
  counters.increment(commandIds.size > 0 ? 'commands' : 'refusedCommands');
}

/** Operates the appliance by command and at its panel until `signal` aborts. */
export async function runCommandWorkload(
  household: Household,
  random: Random,
  counters: Counters,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    const { state } = household.appliance.memory.machine;
    const action = drawItem(random, ACTIONS_BY_STATE[state] ?? []);
    if (action === 'startAtPanel') {
      household.setStatus({ state: 'running', ...RUN_SELECTION });
    } else if (action === 'unload') {
      household.setStatus({ doorClosed: false });
      household.setStatus({ doorClosed: true, remoteEnabled: true });
    } else if (action !== 'wait') {
      await submitCommand(household, action, random, counters);
    }
    await sleepBetween(random, 200, 1000);
  }
}
