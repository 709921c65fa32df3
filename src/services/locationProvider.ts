import * as Location from 'expo-location';

export interface Coordinates {
  lat: number;
  lon: number;
}

/** `blocked` is a denial that only the system settings can undo. */
export type LocationPermission =
  'undetermined' | 'granted' | 'denied' | 'blocked';

export interface LocationProvider {
  /** Never prompts. */
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Needs permission. Rejects when location services are off or find no position in time. */
  getCoordinates(): Promise<Coordinates>;
}

const MAX_POSITION_AGE_MS = 15 * 60_000;
const POSITION_TIMEOUT_MS = 15_000;

function convertPermission({
  granted,
  status,
  canAskAgain,
}: Location.PermissionResponse): LocationPermission {
  if (granted) return 'granted';
  if (status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}

/** expo-location has no timeout of its own, and can wait indefinitely indoors. */
function getCurrentPosition(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export function createLocationProvider(): LocationProvider {
  return {
    getPermission: async () =>
      convertPermission(await Location.getForegroundPermissionsAsync()),
    requestPermission: async () =>
      convertPermission(await Location.requestForegroundPermissionsAsync()),
    async getCoordinates() {
      const { coords } =
        (await Location.getLastKnownPositionAsync({
          maxAge: MAX_POSITION_AGE_MS,
        })) ?? (await getCurrentPosition());
      return { lat: coords.latitude, lon: coords.longitude };
    },
  };
}
