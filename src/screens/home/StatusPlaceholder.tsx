import { getErrorCode, getErrorMessage } from '../../api/errors';
import { useIsLargeText } from '../../components/ui';
import { ActionCard } from './ActionCard';
import { StatusDial } from './StatusDial';
import { StatusTileRow } from './StatusTileRow';

const EMPTY_TILES = [
  { label: 'Door', value: '–' },
  { label: 'Remote', value: '–' },
];

/** Has the layout of the loaded header, so that nothing moves when the first status arrives. */
export function PlaceholderDisplay({ hasFailed }: { hasFailed: boolean }) {
  const isLargeText = useIsLargeText();
  return (
    <>
      <StatusDial
        content={
          hasFailed
            ? { caption: 'Status is', value: 'Unknown' }
            : { caption: 'Checking', value: '···' }
        }
        isStale
        drumContent={hasFailed ? null : 'air'}
        isMoving
      />
      {!isLargeText && <StatusTileRow tiles={EMPTY_TILES} />}
    </>
  );
}

export function PlaceholderActionCard({
  error,
  onRetry,
}: {
  error: Error | null;
  onRetry: () => void;
}) {
  if (!error)
    return (
      <ActionCard
        tone="neutral"
        title="One moment"
        message="Getting your washer’s status"
      />
    );

  const isOffline = getErrorCode(error) === 'noConnection';
  return (
    <ActionCard
      title={isOffline ? 'No connection' : 'The status didn’t load'}
      message={
        isOffline ? 'Check your Wi-Fi or mobile data' : getErrorMessage(error)
      }
      action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
    />
  );
}
