import { withDatabase } from '../src/db/withDatabase.ts';
import { importBundledLocations } from '../src/modules/locations/bundledLocations.ts';

await withDatabase(async database => {
  const { cityCount, postcodeCount } = await importBundledLocations(database);
  console.log(
    `Imported ${cityCount} cities and ${postcodeCount} US ZIP codes.`,
  );
});
