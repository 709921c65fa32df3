import type {
  Coordinates,
  ForecastSource,
  SourceForecast,
} from '../../src/gateways/forecastSource.ts';

export interface FakeForecastSource extends ForecastSource {
  requestedCoordinates: Coordinates[];
  /** Produces each response. A test replaces it to change, delay or fail the forecast. */
  createResponse: () => Promise<SourceForecast>;
}

export function buildSourceForecast(
  overrides: Partial<SourceForecast> = {},
): SourceForecast {
  return {
    timeZone: 'Asia/Tokyo',
    hours: [
      {
        time: '2027-01-11T00:00:00.000Z',
        tempC: 17,
        humidity: 58,
        precipProb: 5,
      },
    ],
    ...overrides,
  };
}

export function createFakeForecastSource(): FakeForecastSource {
  const source: FakeForecastSource = {
    isAvailable: true,
    requestedCoordinates: [],
    createResponse: () => Promise.resolve(buildSourceForecast()),
    fetchForecast(coordinates) {
      source.requestedCoordinates.push(coordinates);
      return source.createResponse();
    },
  };
  return source;
}
