import { expect, it } from 'vitest';
import { createUser } from './support/factories.ts';
import { startTestServer } from './support/testServer.ts';

async function requestAsUser(path) {
  const server = await startTestServer();
  return server.request(await createUser(server), 'GET', path);
}

it('lists the models with their capabilities', async () => {
  const { body } = await requestAsUser('/models');

  expect(body).toContainEqual({
    modelCode: 'SW-T300',
    name: 'Spinwell Top 300',
    family: 'top',
    capacityKg: 7,
    features: ['remoteStart', 'careNotice'],
    reservableCourseIds: [],
    maxReserveHours: 24,
    doseLimits: null,
  });
});

it('lists the courses as resolved for the requested model', async () => {
  const { body } = await requestAsUser('/courses?modelCode=SW-T300');

  expect(body[0]).toMatchObject({
    id: 'standard',
    defaultMinutes: 45,
    reservable: false,
    care: { tumbleHeat: null },
  });
});

it.each([
  ['an unknown', '/courses?modelCode=SW-X1', 404, 'notFound'],
  ['a missing', '/courses', 400, 'invalidRequest'],
])('rejects %s modelCode', async (_, path, status, code) => {
  expect(await requestAsUser(path)).toMatchObject({ status, body: { code } });
});
