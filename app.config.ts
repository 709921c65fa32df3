import { createAppConfig } from './config/createAppConfig';
import { readReleaseSettings } from './config/readReleaseSettings';

export default () => createAppConfig(readReleaseSettings(process.env));
