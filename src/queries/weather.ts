import {
  hashKey,
  keepPreviousData,
  type QueryClient,
  queryOptions,
  useQuery,
} from '@tanstack/react-query';
import { millisecondsInHour } from 'date-fns/constants';

import { useServices } from '../context/ServicesContext';
import type { Coordinates } from '../services/locationProvider';
import type { WeatherSource } from '../services/weatherSource';

export const FORECAST_CACHE_MS = millisecondsInHour;

/** A position leaves the phone, and is stored, no finer than 0.1 degrees. */
export function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
  return { lat: Math.round(lat * 10) / 10, lon: Math.round(lon * 10) / 10 };
}

export function forecastQueryOptions(
  weatherSource: WeatherSource,
  coordinates: Coordinates,
) {
  const cell = roundCoordinates(coordinates);
  return queryOptions({
    queryKey: ['forecast', cell],
    queryFn: () => weatherSource.getForecast(cell),
    staleTime: FORECAST_CACHE_MS,
    refetchInterval: FORECAST_CACHE_MS,
    meta: { ignoresEvents: true },
  });
}

/** The persisted cache is never garbage collected, so it would keep every cell ever shown. */
export function removeOtherForecasts(
  queryClient: QueryClient,
  cell: Coordinates,
): void {
  queryClient.removeQueries({
    queryKey: ['forecast'],
    predicate: query => query.queryHash !== hashKey(['forecast', cell]),
  });
}

export function useForecast(coordinates: Coordinates) {
  const { weatherSource } = useServices();
  return useQuery(forecastQueryOptions(weatherSource, coordinates));
}

export const MIN_LOCATION_QUERY_LENGTH = 2;

export function useLocationSearch(query: string) {
  const { weatherSource } = useServices();
  return useQuery({
    queryKey: ['locationSearch', query],
    queryFn: () => weatherSource.searchLocations(query),
    enabled: query.length >= MIN_LOCATION_QUERY_LENGTH,
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { isTransient: true, ignoresEvents: true },
  });
}
