import { readDataFile } from '../src/modules/catalog/dataFiles.ts';
import { purchaseSiteFileSchema } from '../src/modules/supplies/purchaseSiteFile.ts';
import {
  deletePurchaseSite,
  listPurchaseSites,
  savePurchaseSites,
} from '../src/modules/supplies/purchaseSiteRepository.ts';
import {
  exitWithError,
  resolvePathArgument,
  runWithDatabase,
} from './support.ts';

const USAGE =
  'Usage: npm run purchase-sites -- list | import FILE | remove SITE_ID';

async function runCommand(
  command: string | undefined,
  argument: string | undefined,
) {
  if (command === 'list') {
    await runWithDatabase(async database => {
      console.log(JSON.stringify(await listPurchaseSites(database), null, 2));
    });
  } else if (command === 'import' && argument) {
    const sites = readDataFile(
      resolvePathArgument(argument),
      purchaseSiteFileSchema,
    );
    await runWithDatabase(database => savePurchaseSites(database, sites));
    console.log(`Imported ${sites.length} sites`);
  } else if (command === 'remove' && argument) {
    await runWithDatabase(async database => {
      if (!(await deletePurchaseSite(database, argument))) {
        throw new Error(`No purchase site has the id "${argument}"`);
      }
    });
    console.log(`Removed ${argument}`);
  } else {
    throw new Error(USAGE);
  }
}

await runCommand(process.argv[2], process.argv[3]).catch((error: Error) =>
  exitWithError(error.message),
);
