import { beforeEach, expect, it } from 'vitest';
import { startTestServer } from './support/testServer.ts';

let document;

beforeEach(async () => {
  document = (await startTestServer()).app.swagger();
});

it('defines exactly the schemas that it references', () => {
  const referencedNames = JSON.stringify(document).match(
    /(?<=#\/components\/schemas\/)\w+/g,
  );

  expect(new Set(Object.keys(document.components.schemas))).toEqual(
    new Set(referencedNames),
  );
});

it.each([
  ['get', '/health/live', [200, 500]],
  ['get', '/health/ready', [200, 500, 503]],
  ['get', '/account', [200, 401, 429, 500, 503]],
  ['delete', '/appliances/{id}', [204, 400, 401, 403, 404, 413, 429, 500, 503]],
])(
  'lists the statuses that %s %s can return',
  (method, path, expectedStatuses) => {
    expect(
      Object.keys(document.paths[path][method].responses).map(Number),
    ).toEqual(expectedStatuses);
  },
);

it('names a schema that only requests use without the Input suffix', () => {
  expect(document.components.schemas).toHaveProperty('CommandRequest');
});
