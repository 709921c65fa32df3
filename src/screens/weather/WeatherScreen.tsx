import { IconButton, QueryView, Screen } from '../../components/ui';
import { useForecast } from '../../queries/weather';
import {
  useDeviceLocationRefresh,
  useWeatherLocation,
  type WeatherLocation,
} from '../../queries/weatherLocation';
import type { RootStackScreenProps } from '../../types/navigation';
import { ForecastSkeleton } from './ForecastSkeleton';
import { ForecastView } from './ForecastView';
import { LocationPicker } from './LocationPicker';

interface LocationForecastProps {
  location: WeatherLocation;
  onChangeLocation: () => void;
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
            isRefreshing={query.isFetching}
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
