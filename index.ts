import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { z } from 'zod';

import { App } from './App';
import { createServices } from './src/services/services';

const configSchema = z.object({ apiUrl: z.url(), setupUrl: z.url() });

const services = createServices(
  configSchema.parse(Constants.expoConfig?.extra),
);

registerRootComponent(() => createElement(App, { services }));
