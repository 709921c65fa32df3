import {
  type ApplianceProvisioner,
  createApplianceProvisioner,
} from './applianceProvisioner';
import { createEntitlements, type Entitlements } from './entitlements';
import { createEventStream, type EventStream } from './eventStream';
import {
  createLocationProvider,
  type LocationProvider,
} from './locationProvider';
import { createPushGateway, type PushGateway } from './pushGateway';
import { createTimePicker, type TimePicker } from './timePicker';
import { createTokenStore, type TokenStore } from './tokenStore';
import { createWeatherSource, type WeatherSource } from './weatherSource';

export type Services = {
  apiUrl: string;
  applianceProvisioner: ApplianceProvisioner;
  entitlements: Entitlements;
  eventStream: EventStream;
  locationProvider: LocationProvider;
  pushGateway: PushGateway;
  timePicker: TimePicker;
  tokenStore: TokenStore;
  weatherSource: WeatherSource;
};

type ServiceConfig = { apiUrl: string; setupUrl: string };

export function createServices({ apiUrl, setupUrl }: ServiceConfig): Services {
  return {
    apiUrl,
    applianceProvisioner: createApplianceProvisioner(setupUrl),
    entitlements: createEntitlements(),
    eventStream: createEventStream(),
    locationProvider: createLocationProvider(),
    pushGateway: createPushGateway(),
    timePicker: createTimePicker(),
    tokenStore: createTokenStore(),
    weatherSource: createWeatherSource(),
  };
}
