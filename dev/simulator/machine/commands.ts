import { z } from 'zod';

import type { Catalog } from '../../../server/src/modules/catalog/catalog.ts';
import { ApiError } from '../../../server/src/errors.ts';
import {
  runOptionsSchema,
  type Feature,
} from '../../../server/src/modules/catalog/schemas.ts';
import { createProgram, endRun, resetToIdle, startRun } from './runs.ts';
import type { Machine, MachineState } from './state.ts';

const timeSchema = z.iso.datetime().transform(text => Date.parse(text));
const selectionFields = { courseId: z.string(), options: runOptionsSchema };
const scheduleFields = { startAt: timeSchema, finishAt: timeSchema };
const doseSchema = z
  .object({ brandId: z.string().nullable(), mlPerLoad: z.int().positive() })
  .optional();

const commandSchema = z.discriminatedUnion('commandType', [
  z.object({
    commandType: z.literal('start'),
    payload: z.object(selectionFields),
  }),
  z.object({
    commandType: z.literal('reserve'),
    payload: z.object({ ...selectionFields, ...scheduleFields }),
  }),
  z.object({
    commandType: z.literal('changeReserve'),
    payload: z.object(scheduleFields),
  }),
  z.object({
    commandType: z.literal('download'),
    payload: z.object({ courseId: z.string() }),
  }),
  z.object({
    commandType: z.literal('doseSettings'),
    payload: z.object({ detergent: doseSchema, softener: doseSchema }),
  }),
  z.object({
    commandType: z.enum(['cancelReserve', 'pause', 'resume', 'stop']),
  }),
]);

type Command = z.output<typeof commandSchema>;

export type CommandInput = {
  commandId: string;
  commandType: string;
  payload?: unknown;
};

type CommandExecution =
  | { status: 'accepted'; machine: Machine }
  | { status: 'rejected'; reason: string };

type Requirements = {
  feature: Feature;
  states: MachineState[];
  needsRemote?: boolean;
  conflictsWithTransfer?: boolean;
};

const REQUIREMENTS: Record<Command['commandType'], Requirements> = {
  start: {
    feature: 'remoteStart',
    states: ['idle'],
    needsRemote: true,
    conflictsWithTransfer: true,
  },
  reserve: {
    feature: 'reserve',
    states: ['idle'],
    needsRemote: true,
    conflictsWithTransfer: true,
  },
  changeReserve: { feature: 'reserve', states: ['reserved'] },
  cancelReserve: { feature: 'reserve', states: ['reserved'] },
  pause: { feature: 'runControl', states: ['running'] },
  resume: { feature: 'runControl', states: ['paused'], needsRemote: true },
  stop: { feature: 'runControl', states: ['running', 'paused'] },
  download: {
    feature: 'download',
    states: ['idle', 'finished'],
    conflictsWithTransfer: true,
  },
  doseSettings: {
    feature: 'autoDose',
    states: ['idle', 'reserved', 'finished'],
  },
};

function findRejectionReason(
  catalog: Catalog,
  machine: Machine,
  command: Command,
): string | null {
  const { feature, states, needsRemote, conflictsWithTransfer } =
    REQUIREMENTS[command.commandType];
  if (!machine.model.features.includes(feature)) return 'unsupportedFeature';
  if (!states.includes(machine.state)) return 'invalidState';
  if (conflictsWithTransfer && machine.download?.state === 'transferring') {
    return 'transferInProgress';
  }
  if (needsRemote && !(machine.doorClosed && machine.remoteEnabled)) {
    return 'remoteNotReady';
  }
  if ('payload' in command && 'courseId' in command.payload) {
    const { courseId } = command.payload;
    const course = catalog.findCourse(machine.model.modelCode, courseId);
    const isDownloadable = course?.kind === 'downloadable';
    if (command.commandType === 'download') {
      return isDownloadable ? null : 'invalidPayload';
    }
    if (isDownloadable && machine.downloadedCourseId !== courseId) {
      return 'courseNotDownloaded';
    }
  }
  return null;
}

function applyCommand(
  catalog: Catalog,
  machine: Machine,
  command: Command,
  commandId: string,
): Machine {
  switch (command.commandType) {
    case 'start':
      return startRun(
        machine,
        createProgram(catalog, machine, { ...command.payload, commandId }),
      );
    case 'reserve': {
      const { startAt, finishAt, ...selection } = command.payload;
      const program = createProgram(catalog, machine, {
        ...selection,
        commandId,
      });
      const reservation = { program, startAt, finishAt };
      return { ...machine, state: 'reserved', reservation };
    }
    case 'changeReserve':
      return {
        ...machine,
        reservation: machine.reservation && {
          ...machine.reservation,
          ...command.payload,
        },
      };
    case 'cancelReserve':
      return resetToIdle(machine);
    case 'pause':
      return { ...machine, state: 'paused' };
    case 'resume':
      return { ...machine, state: 'running' };
    case 'stop':
      return endRun(machine, 'stopped');
    case 'download': {
      const { courseId } = command.payload;
      return {
        ...machine,
        download: { courseId, state: 'transferring', progressPercent: 0 },
      };
    }
    case 'doseSettings':
      return { ...machine, doses: { ...machine.doses, ...command.payload } };
  }
}

export function executeCommand(
  catalog: Catalog,
  machine: Machine,
  input: CommandInput,
): CommandExecution {
  const { data: command } = commandSchema.safeParse(input);
  if (!command) return { status: 'rejected', reason: 'invalidPayload' };

  const reason = findRejectionReason(catalog, machine, command);
  if (reason) return { status: 'rejected', reason };

  try {
    const next = applyCommand(catalog, machine, command, input.commandId);
    return {
      status: 'accepted',
      machine: { ...next, lastCommandId: input.commandId },
    };
  } catch (error) {
    if (error instanceof ApiError) {
      return { status: 'rejected', reason: 'invalidPayload' };
    }
    throw error;
  }
}
