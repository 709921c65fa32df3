import {
  type QueryClient,
  queryOptions,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import type { LocationMatch } from '../api/generated';
import { useServices } from '../context/ServicesContext';
import type { Coordinates } from '../services/locationProvider';
import {
  forecastQueryOptions,
  removeOtherForecasts,
  roundCoordinates,
} from './weather';

export interface WeatherLocation extends Coordinates {
  /** Null for the phone's own position. */
  name: string | null;
}

// Local state, kept in the query cache so that it is persisted and cleared with the account's data.
const locationQueryOptions = queryOptions<WeatherLocation>({
  queryKey: ['weatherLocation'],
  queryFn: skipToken,
});

const permissionQueryKey = ['locationPermission'];

function saveLocation(
  queryClient: QueryClient,
  name: string | null,
  coordinates: Coordinates,
): void {
  const cell = roundCoordinates(coordinates);
  queryClient.setQueryData(locationQueryOptions.queryKey, { name, ...cell });
  removeOtherForecasts(queryClient, cell);
}

export function useWeatherLocation(): WeatherLocation | undefined {
  return useQuery(locationQueryOptions).data;
}

export function useSelectLocationMatch() {
  const queryClient = useQueryClient();
  return (match: LocationMatch) => saveLocation(queryClient, match.name, match);
}

/** Is read again on foreground, when the user may come back from the system settings. */
export function useLocationPermission() {
  const { locationProvider } = useServices();
  return useQuery({
    queryKey: permissionQueryKey,
    queryFn: () => locationProvider.getPermission(),
    staleTime: 0,
    meta: { isTransient: true, ignoresEvents: true },
  }).data;
}

/** Prompts for permission if needed. A denial shows in `useLocationPermission`, not as an error. */
export function useSelectDeviceLocation() {
  const { locationProvider } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      const permission = await locationProvider.requestPermission();
      queryClient.setQueryData(permissionQueryKey, permission);
      if (permission !== 'granted') return false;

      const previousLocation = queryClient.getQueryData(
        locationQueryOptions.queryKey,
      );
      const coordinates = await locationProvider.getCoordinates();
      // The user can choose a city while the phone looks for its position.
      if (
        queryClient.getQueryData(locationQueryOptions.queryKey) !==
        previousLocation
      )
        return false;
      saveLocation(queryClient, null, coordinates);
      return true;
    },
  });
}

/** Follows the phone if it has permission and no city or postcode is chosen. Never prompts. */
export function useDeviceLocationRefresh(): void {
  const { locationProvider, weatherSource } = useServices();
  const queryClient = useQueryClient();
  const isFollowingDevice = !useWeatherLocation()?.name;
  const permission = useLocationPermission();

  useQuery({
    queryKey: ['deviceLocation'],
    async queryFn() {
      const coordinates = await locationProvider.getCoordinates();
      // Without a forecast for the new position, the cached one stays on screen.
      await queryClient.fetchQuery(
        forecastQueryOptions(weatherSource, coordinates),
      );
      if (!queryClient.getQueryData(locationQueryOptions.queryKey)?.name) {
        saveLocation(queryClient, null, coordinates);
      }
      return null;
    },
    enabled: isFollowingDevice && permission === 'granted',
    meta: { isTransient: true, ignoresEvents: true },
  });
}
