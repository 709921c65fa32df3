import { StyleSheet, View } from 'react-native';

import { IconButton, QueryView, Screen, Skeleton } from '../../components/ui';
import { useForecast } from '../../queries/weather';
import {
  useDeviceLocationRefresh,
  useWeatherLocation,
  type WeatherLocation,
} from '../../queries/weatherLocation';
import { radii, spacing } from '../../theme';
import type { RootStackScreenProps } from '../../types/navigation';
import { ForecastView } from './ForecastView';
import { LocationPicker } from './LocationPicker';

interface LocationForecastProps {
  location: WeatherLocation;
  onChangeLocation: () => void;
}

function ForecastSkeleton() {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.skeleton}
    >
      <Skeleton height={50} radius={radii.control} />
      <Skeleton height={160} radius={radii.card} />
      <Skeleton height={254} radius={radii.card} />
      <Skeleton height={190} radius={radii.card} />
    </View>
  );
}

function LocationForecast({
  location,
  onChangeLocation,
}: LocationForecastProps) {
  const query = useForecast(location);
  return (
    <Screen
      title="Weather"
      headerRight={
        <IconButton
          icon="location-outline"
          label="Change location"
          onPress={onChangeLocation}
        />
      }
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<ForecastSkeleton />}>
        {forecast => (
          <ForecastView
            forecast={forecast}
            locationName={location.name ?? 'Near you'}
            error={query.error}
            onRetry={() => void query.refetch()}
          />
        )}
      </QueryView>
    </Screen>
  );
}

export function WeatherScreen({ navigation }: RootStackScreenProps<'Weather'>) {
  const location = useWeatherLocation();
  useDeviceLocationRefresh();

  if (location) {
    return (
      <LocationForecast
        location={location}
        onChangeLocation={() => navigation.navigate('WeatherLocation')}
      />
    );
  }
  return (
    <Screen title="Weather">
      <LocationPicker />
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});
