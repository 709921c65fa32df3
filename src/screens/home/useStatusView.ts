import type { Course } from '../../api/generated';
import { useIsConnected } from '../../context/connection';
import { useApplianceStatus } from '../../queries/status';
import { useNow } from '../../utils/useNow';
import { getStaleness } from './staleness';
import {
  getPlaceholderStatusLine,
  getStaleStatusLine,
  getStatusLine,
  type StatusLine,
} from './statusLine';

/** The status, why it may be outdated, and its one-line summary, which names a course of `courses`. */
export function useStatusView(applianceId: string, courses?: Course[]) {
  const isConnected = useIsConnected();
  const now = useNow();
  const {
    data: status,
    dataUpdatedAt,
    error,
    isFetching,
    refetch,
  } = useApplianceStatus(applianceId);

  const staleness = status
    ? getStaleness({
        status,
        confirmedAt: new Date(dataUpdatedAt),
        isConnected,
        isRefetchUnresolved: isFetching || error !== null,
        now,
      })
    : null;

  function summarizeStatus(): StatusLine {
    if (!status) return getPlaceholderStatusLine(error);
    return staleness
      ? getStaleStatusLine(staleness, now)
      : getStatusLine(status, courses);
  }

  return {
    status,
    staleness,
    statusLine: summarizeStatus(),
    now,
    error,
    refetch,
  };
}
