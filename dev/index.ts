import { isRunningInExpoGo, registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Appearance, Platform } from 'react-native';

import { App } from '../App';
import { navigationRef } from '../src/navigation/navigationRef';
import { createServices, type Services } from '../src/services/services';
import { applyBrowserFontScale } from './fakes/browserFontScale';
import { createBrowserPushGateway } from './fakes/browserPushGateway';
import { createBrowserTimePicker } from './fakes/browserTimePicker';
import { createBrowserTokenStore } from './fakes/browserTokenStore';
import { createFakeEntitlements } from './fakes/fakeEntitlements';

const isBrowser = Platform.OS === 'web';

const ENVIRONMENT_SETTINGS = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000',
  setupUrl: process.env.EXPO_PUBLIC_SETUP_URL ?? 'http://localhost:3100',
  entitlements: process.env.EXPO_PUBLIC_ENTITLEMENTS ?? 'unlocked',
  fontScale: '1',
};

/** In the browser, a query parameter of the same name overrides the environment. */
function getSetting(name: keyof typeof ENVIRONMENT_SETTINGS): string {
  if (!isBrowser) return ENVIRONMENT_SETTINGS[name];

  // Navigation rewrites the address bar, so session storage keeps the value for a reload.
  const queryValue = new URLSearchParams(location.search).get(name);
  if (queryValue) sessionStorage.setItem(name, queryValue);
  return sessionStorage.getItem(name) ?? ENVIRONMENT_SETTINGS[name];
}

const services: Services = {
  ...createServices({
    apiUrl: getSetting('apiUrl'),
    setupUrl: getSetting('setupUrl'),
  }),
  entitlements: createFakeEntitlements({
    isLocked: getSetting('entitlements') === 'locked',
  }),
};

// Expo Go has no remote push.
if (isBrowser || isRunningInExpoGo())
  services.pushGateway = createBrowserPushGateway();

if (isBrowser) {
  services.timePicker = createBrowserTimePicker();
  services.tokenStore = createBrowserTokenStore();
  applyBrowserFontScale(Number(getSetting('fontScale')));
  // react-native-web lacks this function.
  Object.assign(Appearance, { setColorScheme() {} });
  // The screenshot runner opens routes through this reference.
  Object.assign(globalThis, { spinwellNavigation: navigationRef });
}

registerRootComponent(() => createElement(App, { services }));
