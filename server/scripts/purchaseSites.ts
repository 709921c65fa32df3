import { resolve } from 'node:path';
import { withDatabase } from '../src/db/withDatabase.ts';
import { readDataFile } from '../src/modules/catalog/dataFiles.ts';
import { purchaseSiteFileSchema } from '../src/modules/supplies/purchaseSiteFile.ts';
import {
  deletePurchaseSite,
  listPurchaseSites,
  savePurchaseSites,
} from '../src/modules/supplies/purchaseSiteRepository.ts';

const USAGE =
  'Usage: npm run purchase-sites -- list | import FILE | remove SITE_ID';

async function runCommand(
  command: string | undefined,
  argument: string | undefined,
) {
  if (command === 'list') {
    await withDatabase(async database => {
      console.log(JSON.stringify(await listPurchaseSites(database), null, 2));
    });
  } else if (command === 'import' && argument) {
    // npm runs a script in the package's directory; INIT_CWD is the caller's.
    const path = resolve(process.env.INIT_CWD ?? '.', argument);
    const sites = readDataFile(path, purchaseSiteFileSchema);
    await withDatabase(database => savePurchaseSites(database, sites));
    console.log(`Imported ${sites.length} sites`);
  } else if (command === 'remove' && argument) {
    await withDatabase(async database => {
      if (!(await deletePurchaseSite(database, argument))) {
        throw new Error(`No purchase site has the id "${argument}"`);
      }
    });
    console.log(`Removed ${argument}`);
  } else {
    throw new Error(USAGE);
  }
}

await runCommand(process.argv[2], process.argv[3]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
