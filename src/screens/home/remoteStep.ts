import type { ApplianceStatus } from '../../api/generated';

/** What the user has to do at the appliance before it takes a command of `type`, or null. */
export function describeRemoteStep(
  { commandAvailability, doorClosed }: ApplianceStatus,
  type: 'start' | 'resume',
): string | null {
  if (commandAvailability[type].reason !== 'remoteNotReady') return null;
  return doorClosed
    ? 'First turn on remote operation at the washer'
    : 'First close the door and turn on remote operation';
}
