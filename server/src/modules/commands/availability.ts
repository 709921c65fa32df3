import type { Feature, Model } from '../catalog/schemas.ts';
import type { Snapshot } from '../status/record.ts';
import type {
  ApplianceState,
  ApplianceStatus,
  BlockReason,
  CommandType,
} from '../status/schemas.ts';

interface CommandRule {
  feature: Feature;
  states: ApplianceState[];
  /** Needs the door closed and remote operation enabled at the panel. */
  movesDrum?: true;
  waitsForTransfer?: true;
}

const COMMAND_RULES: Record<CommandType, CommandRule> = {
  start: {
    feature: 'remoteStart',
    states: ['idle'],
    movesDrum: true,
    waitsForTransfer: true,
  },
  reserve: {
    feature: 'reserve',
    states: ['idle'],
    movesDrum: true,
    waitsForTransfer: true,
  },
  changeReserve: { feature: 'reserve', states: ['reserved'] },
  cancelReserve: { feature: 'reserve', states: ['reserved'] },
  download: {
    feature: 'download',
    states: ['idle', 'finished'],
    waitsForTransfer: true,
  },
  doseSettings: {
    feature: 'autoDose',
    states: ['idle', 'reserved', 'finished'],
  },
  pause: { feature: 'runControl', states: ['running'] },
  resume: { feature: 'runControl', states: ['paused'], movesDrum: true },
  stop: { feature: 'runControl', states: ['running', 'paused'] },
};

function findBlockReason(
  rule: CommandRule,
  model: Model,
  snapshot: Snapshot,
  online: boolean,
): BlockReason | null {
  if (!model.features.includes(rule.feature)) {
    return 'unsupportedFeature';
  }
  if (!online) {
    return 'applianceOffline';
  }
  if (snapshot.state === null || !rule.states.includes(snapshot.state)) {
    return 'invalidState';
  }
  if (rule.movesDrum && !(snapshot.doorClosed && snapshot.remoteEnabled)) {
    return 'remoteNotReady';
  }
  if (rule.waitsForTransfer && snapshot.download?.state === 'transferring') {
    return 'transferInProgress';
  }
  return null;
}

export function getCommandAvailability(
  model: Model,
  snapshot: Snapshot,
  online: boolean,
): ApplianceStatus['commandAvailability'] {
  const checkCommand = (type: CommandType) => {
    const reason = findBlockReason(
      COMMAND_RULES[type],
      model,
      snapshot,
      online,
    );
    return { available: reason === null, reason };
  };
  return {
    start: checkCommand('start'),
    reserve: checkCommand('reserve'),
    changeReserve: checkCommand('changeReserve'),
    cancelReserve: checkCommand('cancelReserve'),
    download: checkCommand('download'),
    doseSettings: checkCommand('doseSettings'),
    pause: checkCommand('pause'),
    resume: checkCommand('resume'),
    stop: checkCommand('stop'),
  };
}
