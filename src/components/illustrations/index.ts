export { HeroArtwork } from './HeroArtwork';
export { Illustration, type IllustrationName } from './Illustration';
export { WasherIcon } from './WasherIcon';
