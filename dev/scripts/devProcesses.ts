import type { DevSettings } from './devSettings.ts';
import { EXPO_OFFLINE_ENVIRONMENT } from './expoCli.ts';

/** The commands of `npm run dev`, in the form that `concurrently` takes. */
export function listDevProcesses({
  lanAddress,
  ports,
  publicUrls,
}: DevSettings) {
  const env = { LAN_ADDRESS: lanAddress ?? '' };
  const hostFlag = lanAddress ? '--lan' : '--localhost';
  return [
    { name: 'server', command: 'node --import tsx dev/server/main.ts', env },
    {
      name: 'simulator',
      command: 'node --import tsx dev/simulator/main.ts',
      env,
    },
    {
      name: 'expo',
      command: `expo start dev ${hostFlag} --port ${ports.expo}`,
      // With EXPO_UNSTABLE_HEADLESS=0, Expo's QR code and shortcuts need the terminal.
      raw: true,
      env: {
        ...EXPO_OFFLINE_ENVIRONMENT,
        REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress ?? '',
        EXPO_PUBLIC_API_URL: publicUrls.api,
        EXPO_PUBLIC_SETUP_URL: publicUrls.simulator,
      },
    },
  ];
}
