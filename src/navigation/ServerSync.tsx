import { useAccount } from '../queries/account';
import { useApplianceListSync } from '../queries/useApplianceListSync';
import { useCareEditSync } from '../queries/useCareEditSync';
import { useEventStream } from '../queries/useEventStream';
import { useUpkeepPrefetch } from '../queries/useUpkeepPrefetch';

/** A component of its own, so that a change of connection does not re-render the navigator. */
export function ServerSync() {
  useEventStream();
  // Cached now, so that the Account tab also opens offline.
  useAccount();
  useApplianceListSync();
  useCareEditSync();
  useUpkeepPrefetch();
  return null;
}
