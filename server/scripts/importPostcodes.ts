import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { withDatabase } from '../src/db/withDatabase.ts';
import { parseGeoNamesPostalFile } from '../src/modules/locations/geoNamesPostalFile.ts';
import { replacePostcodes } from '../src/modules/locations/repository.ts';

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

const { positionals } = parseArgs({ allowPositionals: true });
const [filePath] = positionals;
if (!filePath || positionals.length > 1) {
  exitWithError('Usage: npm run postcodes:import -- FILE');
}

const { postcodes, skippedRowCount } = await readFile(filePath)
  .then(parseGeoNamesPostalFile)
  .catch((error: Error) =>
    exitWithError(
      `${filePath}: ${error.message}\nNothing was imported. Expected a GeoNames postal file: unzipped, UTF-8, 12 tab-separated columns, no header.`,
    ),
  );

await withDatabase(database => replacePostcodes(database, postcodes));
console.log(
  `Imported ${postcodes.length} postcodes; skipped ${skippedRowCount} rows without coordinates.`,
);
