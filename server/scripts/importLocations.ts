import { importBundledLocations } from '../src/modules/locations/bundledLocations.ts';
import { runWithDatabase } from './support.ts';

await runWithDatabase(async database => {
  const { cityCount, postcodeCount } = await importBundledLocations(database);
  console.log(
    `Imported ${cityCount} cities and ${postcodeCount} US ZIP codes.`,
  );
});
