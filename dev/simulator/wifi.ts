type WifiCredentials = { ssid: string; password: string };
type WifiErrorCode = 'networkNotFound' | 'wrongPassword';

/** The only network in range of the simulated appliances. */
export const SIMULATED_WIFI: WifiCredentials = {
  ssid: 'Home Wi-Fi',
  password: 'fresh-laundry',
};

export function findWifiError({
  ssid,
  password,
}: WifiCredentials): WifiErrorCode | null {
  if (ssid !== SIMULATED_WIFI.ssid) return 'networkNotFound';
  return password === SIMULATED_WIFI.password ? null : 'wrongPassword';
}
