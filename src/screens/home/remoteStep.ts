import type { ApplianceStatus } from '../../api/generated';

/** What has to happen at the appliance before it takes a command of `type`, or null. */
export function describeRemoteStep(
  { commandAvailability, doorClosed }: ApplianceStatus,
  type: 'start' | 'resume',
): string | null {
  const { reason } = commandAvailability[type];
  if (reason === 'transferInProgress') return 'First let the download finish';
  if (reason !== 'remoteNotReady') return null;
  return doorClosed
    ? 'First turn on remote operation at the washer'
    : 'First close the door and turn on remote operation';
}
