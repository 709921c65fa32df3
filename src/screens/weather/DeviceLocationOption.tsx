import { Linking } from 'react-native';

import { Banner, Button } from '../../components/ui';
import {
  useLocationPermission,
  useSelectDeviceLocation,
} from '../../queries/weatherLocation';

export function DeviceLocationOption({
  onSelected,
}: {
  onSelected?: () => void;
}) {
  const permission = useLocationPermission();
  const selection = useSelectDeviceLocation();

  if (permission === 'blocked') {
    return (
      <Banner
        tone="neutral"
        icon="navigate-outline"
        title="Location access is off"
        message="Enter a city or postcode above, or allow location in your phone’s settings."
        actionLabel="Open phone settings"
        onAction={() => void Linking.openSettings()}
      />
    );
  }
  return (
    <>
      {permission === 'denied' && (
        <Banner
          tone="neutral"
          icon="navigate-outline"
          title="Location access is off"
          message="Enter a city or postcode above instead."
        />
      )}
      {selection.isError && (
        <Banner
          tone="warning"
          title="Your phone couldn’t find its location"
          message="Check that location services are on, or enter a city or postcode above."
        />
      )}
      <Button
        label="Use my current location"
        icon="navigate"
        variant="secondary"
        loading={selection.isPending}
        onPress={() =>
          selection.mutate(undefined, {
            onSuccess: isSelected => isSelected && onSelected?.(),
          })
        }
      />
    </>
  );
}
