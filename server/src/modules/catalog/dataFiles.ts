import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { z } from 'zod';

// The depth of this file differs between src/ and the compiled dist/src/.
function findPackageRoot(directory: string): string {
  if (existsSync(join(directory, 'package.json'))) {
    return directory;
  }
  if (dirname(directory) === directory) {
    throw new Error(`No package.json found above ${import.meta.url}`);
  }
  return findPackageRoot(dirname(directory));
}

export const CATALOG_DIRECTORY = join(
  findPackageRoot(dirname(fileURLToPath(import.meta.url))),
  'catalog',
);

export function readDataFile<Data>(
  path: string,
  schema: z.ZodType<Data>,
): Data {
  try {
    return schema.parse(JSON.parse(readFileSync(path, 'utf8')));
  } catch (error) {
    throw new Error(`Invalid catalog file ${path}: ${String(error)}`, {
      cause: error,
    });
  }
}

/** Each file must be named after its record's id, which makes ids unique. */
export function readDataDirectory<Data>(
  directory: string,
  schema: z.ZodType<Data>,
  getId: (data: Data) => string,
): Data[] {
  return readdirSync(directory)
    .filter(fileName => fileName.endsWith('.json'))
    .sort()
    .map(fileName => {
      const expectedId = basename(fileName, '.json');
      return readDataFile(
        join(directory, fileName),
        schema.refine(
          data => getId(data) === expectedId,
          `the id must equal the file name, "${expectedId}"`,
        ),
      );
    });
}
