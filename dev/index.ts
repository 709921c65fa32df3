import { isRunningInExpoGo, registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '../App';
import { navigationRef } from '../src/navigation/navigationRef';
import {
  createServices,
  type ServiceConfig,
  type Services,
} from '../src/services/services';
import { createBrowserPushGateway } from './fakes/browserPushGateway';
import { createBrowserTimePicker } from './fakes/browserTimePicker';
import { createBrowserTokenStore } from './fakes/browserTokenStore';
import { createFakeEntitlements } from './fakes/fakeEntitlements';

const defaultConfig: ServiceConfig = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000',
  setupUrl: process.env.EXPO_PUBLIC_SETUP_URL ?? 'http://localhost:3100',
};

/** Navigation rewrites the address bar, so session storage keeps a query parameter for reloads. */
function getBrowserSetting(name: keyof ServiceConfig): string {
  const queryValue = new URLSearchParams(location.search).get(name);
  if (queryValue) sessionStorage.setItem(name, queryValue);
  return sessionStorage.getItem(name) ?? defaultConfig[name];
}

function createBrowserServices(): Services {
  return {
    ...createServices({
      apiUrl: getBrowserSetting('apiUrl'),
      setupUrl: getBrowserSetting('setupUrl'),
    }),
    pushGateway: createBrowserPushGateway(),
    timePicker: createBrowserTimePicker(),
    tokenStore: createBrowserTokenStore(),
  };
}

function createPhoneServices(): Services {
  const services = createServices(defaultConfig);
  // Expo Go has no remote push.
  return isRunningInExpoGo()
    ? { ...services, pushGateway: createBrowserPushGateway() }
    : services;
}

const services: Services = {
  ...(Platform.OS === 'web' ? createBrowserServices() : createPhoneServices()),
  entitlements: createFakeEntitlements(),
};

// The screenshot runner opens routes through this reference.
Object.assign(globalThis, { spinwellNavigation: navigationRef });

registerRootComponent(() => createElement(App, { services }));
