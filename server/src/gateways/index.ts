import type { Config } from '../config.ts';
import type { Gateways } from '../context.ts';
import { createForecastSource } from './forecastSource.ts';
import { createMailer } from './mailer.ts';
import { createPushSender } from './pushSender.ts';
import { createRetailerClient } from './retailerClient.ts';

export function createGateways(config: Config): Gateways {
  return {
    pushSender: createPushSender(config.pushRelay),
    retailerClient: createRetailerClient(config.retailer),
    forecastSource: createForecastSource(config.forecast),
    mailer: createMailer(config.mail),
  };
}
