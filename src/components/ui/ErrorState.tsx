import { getErrorCode, getErrorMessage } from '../../api/errors';
import { EmptyState } from './EmptyState';

interface Props {
  error: unknown;
  onRetry: () => void;
  compact?: boolean;
}

function OfflineState({
  onRetry,
  compact,
}: Pick<Props, 'onRetry' | 'compact'>) {
  return (
    <EmptyState
      illustration="offline"
      title="No connection"
      message="Check your phone’s Wi-Fi or mobile data, then try again."
      actionLabel="Retry"
      onAction={onRetry}
      compact={compact}
    />
  );
}

export function ErrorState({ error, onRetry, compact }: Props) {
  if (getErrorCode(error) === 'noConnection') {
    return <OfflineState onRetry={onRetry} compact={compact} />;
  }
  return (
    <EmptyState
      illustration="error"
      title="That didn’t load"
      message={getErrorMessage(error)}
      actionLabel="Retry"
      onAction={onRetry}
      compact={compact}
    />
  );
}
