import { useIsConnected } from '../../context/connection';
import { Banner } from './Banner';

export function OfflineBanner({
  message = 'You can look around, but changes need a connection.',
}: {
  message?: string;
}) {
  if (useIsConnected()) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-offline"
      title="No connection"
      message={message}
    />
  );
}
