import {
  type Forecast,
  getWeather,
  type LocationMatch,
  searchLocations,
} from '../api/generated';
import type { Coordinates } from './locationProvider';

export interface WeatherSource {
  getForecast(coordinates: Coordinates): Promise<Forecast>;
  /** Finds cities and postcodes, best match first. */
  searchLocations(query: string): Promise<LocationMatch[]>;
}

export function createWeatherSource(): WeatherSource {
  return {
    getForecast: async ({ lat, lon }) =>
      (await getWeather({ query: { lat, lon } })).data,
    searchLocations: async query =>
      (await searchLocations({ query: { q: query } })).data,
  };
}
