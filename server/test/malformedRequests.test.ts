import fc from 'fast-check';
import { beforeEach, expect, it } from 'vitest';
import { buildRequest, listOperations } from '../tools/samples/operations.ts';
import { SAMPLE_REQUESTS } from '../tools/samples/sampleRequests.ts';
import { seedHouseholds } from '../tools/samples/seed.ts';
import { createMutations } from './support/oddValues.ts';
import { listTableNames } from './support/testDatabase.ts';
import { startTestServer } from './support/testServer.ts';

const SEED = 7;
const MUTATION_COUNT = 40;

let server, households;

/** Replaces lone surrogates, and percent-encodes what a URL or a header cannot carry. */
function convertToText(fields, encode = text => text) {
  const entries = Object.entries(fields ?? {}).map(([key, value]) => {
    const text = typeof value === 'string' ? value : JSON.stringify(value);
    return [key, encode(String(text).toWellFormed())];
  });
  return Object.fromEntries(entries);
}

/** Attempt counters are excluded: a refused request must count. */
async function createChecksumQuery() {
  const tableNames = (await listTableNames()).filter(
    name => name !== 'rate_limits',
  );
  const rows = tableNames
    .map(name => `select stored::text from ${name} stored`)
    .join(' union all ');
  return `select md5(string_agg(stored, '' order by stored)) from (${rows}) all_rows`;
}

async function buildValidParts({ operationId, path }, household) {
  const parts = await SAMPLE_REQUESTS[operationId]?.(
    household,
    server.context.pool,
  );
  return path.includes('{id}')
    ? { ...parts, params: { id: household.applianceId, ...parts?.params } }
    : { query: { unexpected: 1 }, ...parts };
}

beforeEach(async () => {
  server = await startTestServer({ time: new Date().toISOString() });
  households = await seedHouseholds(server.context.pool, {
    householdCount: MUTATION_COUNT,
    historyLength: 1,
  });
});

// The event stream takes no input, and its response never ends.
const operations = listOperations().filter(
  ({ operationId }) => operationId !== 'streamEvents',
);

it.each(operations)(
  '$operationId answers odd input without a 500 or a partial write',
  async operation => {
    const checksumQuery = await createChecksumQuery();
    const readChecksum = async () =>
      (await server.context.pool.query(checksumQuery)).rows[0].md5;

    for (const [index, household] of households.entries()) {
      const [parts] = fc.sample(
        createMutations(await buildValidParts(operation, household)),
        { seed: SEED + index, numRuns: 1 },
      );
      const { method, path, headers } = buildRequest(operation, household, {
        params: convertToText(parts.params),
        query: convertToText(parts.query),
        headers: convertToText(parts.headers, encodeURIComponent),
      });
      const body = JSON.stringify(parts.body);
      const checksum = await readChecksum();

      const response = await server.request(null, method, path, body, {
        ...headers,
        ...(body && { 'content-type': 'application/json' }),
      });

      const description = `${method} ${path} ${body}`.slice(0, 500);
      expect(response.status, description).toBeLessThan(500);
      if (response.status >= 400) {
        expect(response.body, description).toEqual({
          code: expect.any(String),
          message: expect.any(String),
        });
        expect(await readChecksum(), description).toBe(checksum);
      }
    }
  },
);
