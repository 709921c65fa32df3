import type {
  Coordinates,
  LocationPermission,
  LocationProvider,
} from '../../src/services/locationProvider';

interface FakeLocationState {
  permission: LocationPermission;
  /** What the user answers when prompted. */
  promptAnswer: LocationPermission;
  /** Null when the phone finds no position. */
  coordinates: Coordinates | null;
}

export function createFakeLocationProvider(
  overrides: Partial<FakeLocationState> = {},
) {
  const state: FakeLocationState = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    coordinates: { lat: 34.69374, lon: 135.50218 },
    ...overrides,
  };
  const provider = {
    getPermission: async () => state.permission,
    requestPermission: jest.fn(async () => {
      if (state.permission !== 'granted' && state.permission !== 'blocked')
        state.permission = state.promptAnswer;
      return state.permission;
    }),
    getCoordinates: jest.fn(async () => {
      if (!state.coordinates) throw new Error('No position is available');
      return state.coordinates;
    }),
  } satisfies LocationProvider;
  return { ...provider, state };
}
