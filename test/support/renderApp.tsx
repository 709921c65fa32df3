import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  cleanupAsync,
  render,
  waitFor,
} from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { App } from '../../App';
import { navigationRef } from '../../src/navigation/navigationRef';
import { createApplianceProvisioner } from '../../src/services/applianceProvisioner';
import { createEntitlements } from '../../src/services/entitlements';
import { markOnboardingSeen } from '../../src/services/onboardingStore';
import type { Services } from '../../src/services/services';
import { createWeatherSource } from '../../src/services/weatherSource';
import { createNodeEventStream } from '../fakes/eventStream';
import { createFakeLocationProvider } from '../fakes/locationProvider';
import { createFakePushGateway } from '../fakes/pushGateway';
import { createFakeTimePicker } from '../fakes/timePicker';
import { createFakeTokenStore } from '../fakes/tokenStore';
import { type ApiProxy, startApiProxy } from './apiProxy';
import { createPhone } from './phone';
import { getStack } from './stack/getStack';

type RenderAppOptions = {
  /** The signed-in user. Without one, the app opens on Sign-in. */
  user?: { id: string; token: string };
  services?: Partial<Services>;
  /** The link that launches the app. */
  url?: string;
  isFirstLaunch?: boolean;
};

export type TestApp = Awaited<ReturnType<typeof renderApp>>;

// A file's first launch also loads modules that React Native requires lazily.
const LAUNCH_TIMEOUT_MS = 60_000;

const proxies: ApiProxy[] = [];

async function quit() {
  await cleanupAsync();
  // The persister queues its last write on a zero-delay timer, which fires before this one.
  await new Promise(resolve => setTimeout(resolve, 10));
}

afterEach(async () => {
  await quit();
  proxies.splice(0).forEach(proxy => proxy.close());
});

/** Launches the whole app, with empty storage, against the real server, database and simulator. */
export async function renderApp({
  user,
  services: serviceOverrides,
  url,
  isFirstLaunch = false,
}: RenderAppOptions = {}) {
  // Responses and events arrive outside act(), as they do on a phone.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });

  const stack = await getStack();
  const proxy = await startApiProxy(stack.apiUrl);
  proxies.push(proxy);
  const phone = createPhone();
  const services: Services = {
    apiUrl: proxy.url,
    applianceProvisioner: createApplianceProvisioner(stack.setupUrl),
    entitlements: createEntitlements(),
    eventStream: createNodeEventStream(),
    locationProvider: createFakeLocationProvider(),
    pushGateway: createFakePushGateway(),
    timePicker: createFakeTimePicker(),
    tokenStore: createFakeTokenStore(
      user && { token: user.token, userId: user.id },
    ),
    weatherSource: createWeatherSource(),
    ...serviceOverrides,
  };

  async function launch() {
    render(<App services={services} />);
    await waitFor(() => expect(navigationRef.isReady()).toBe(true), {
      timeout: LAUNCH_TIMEOUT_MS,
    });
  }

  jest.mocked(Linking.getLinkingURL).mockReturnValue(url ?? null);
  await AsyncStorage.clear();
  if (!isFirstLaunch) await markOnboardingSeen();
  await launch();

  return {
    services,
    /** Every request that left the phone for the server, in order. */
    requests: proxy.requests,
    /** The paths of the requests that the server has answered. */
    answeredPaths: proxy.answeredPaths,
    getOpenStreamCount: proxy.getOpenStreamCount,
    getRouteName: () => navigationRef.current?.getCurrentRoute()?.name,
    navigate: ((...args) =>
      act(() =>
        navigationRef.navigate(...args),
      )) as typeof navigationRef.navigate,
    setNetworkConnected(isConnected: boolean) {
      proxy.setMode(isConnected ? 'forward' : 'refuse');
      act(() => phone.setNetworkConnected(isConnected));
    },
    /** Makes the server unreachable while the phone still has a network. */
    setServerMode: proxy.setMode,
    holdResponses: proxy.holdResponses,
    moveToBackground: () => act(() => phone.setAppState('background')),
    moveToForeground: () => act(() => phone.setAppState('active')),
    pressHardwareBack: () => act(() => phone.pressHardwareBack()),
    quit,
    /** Starts the app after `quit`, with the same storage and network state. */
    launch,
    async restart() {
      await quit();
      await launch();
    },
  };
}
