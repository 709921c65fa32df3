export { Illustration, type IllustrationName } from './Illustration';
export { WasherIcon } from './WasherIcon';
