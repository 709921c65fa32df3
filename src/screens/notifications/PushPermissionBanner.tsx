import { Linking } from 'react-native';

import { Banner } from '../../components/ui';
import {
  usePushPermission,
  useRequestPushPermission,
} from '../../queries/push';

/** Renders nothing while the permission is granted. */
export function PushPermissionBanner({
  showsDenial = false,
}: {
  showsDenial?: boolean;
}) {
  const permission = usePushPermission();
  const requestPermission = useRequestPushPermission();

  if (permission === 'undetermined') {
    return (
      <Banner
        icon="notifications"
        title="Know when it’s done"
        message="Get a notification on this phone when a wash finishes or needs you."
        actionLabel="Allow notifications"
        onAction={() => requestPermission.mutate()}
      />
    );
  }
  if (permission === 'denied' && showsDenial) {
    return (
      <Banner
        tone="warning"
        icon="notifications-off"
        title="Notifications are off on this phone"
        message="Allow them for Spinwell in your phone’s settings. Until then, notices appear only inside the app."
        actionLabel="Open phone settings"
        onAction={() => void Linking.openSettings()}
      />
    );
  }
  return null;
}
