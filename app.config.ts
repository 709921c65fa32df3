import { createAppConfig } from './config/createAppConfig';
import { readReleaseUrls } from './config/readReleaseUrls';

export default () => createAppConfig(readReleaseUrls(process.env));
