import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { parseGeoNamesPostalFile } from '../src/modules/locations/geoNamesPostalFile.ts';
import { replacePostcodes } from '../src/modules/locations/repository.ts';
import {
  exitWithError,
  resolvePathArgument,
  runWithDatabase,
} from './support.ts';

const { positionals } = parseArgs({ allowPositionals: true });
const [filePath] = positionals;
if (!filePath || positionals.length > 1) {
  exitWithError('Usage: npm run postcodes:import -- FILE');
}

const { postcodes, skippedRowCount } = await readFile(
  resolvePathArgument(filePath),
)
  .then(parseGeoNamesPostalFile)
  .catch((error: Error) =>
    exitWithError(
      `${filePath}: ${error.message}\nNothing was imported. Expected a GeoNames postal file: unzipped, UTF-8, 12 tab-separated columns, no header.`,
    ),
  );

await runWithDatabase(database => replacePostcodes(database, postcodes));
console.log(
  `Imported ${postcodes.length} postcodes; skipped ${skippedRowCount} rows without coordinates.`,
);
