import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createHousehold } from './support/factories.ts';
import { startTestServer } from './support/testServer.ts';

async function startDosingHousehold(overrides = {}) {
  const server = await startTestServer();
  const { owner, device, path } = await createHousehold(server, overrides);
  const url = `${path}/dose-settings`;
  return {
    device,
    putDoses: doses =>
      server.request(owner, 'PUT', url, doses, {
        'idempotency-key': randomUUID(),
      }),
    listDoses: async () => (await server.request(owner, 'GET', url)).body,
    listBrands: async () =>
      (await server.request(owner, 'GET', '/brands')).body,
  };
}

it('the catalog has at least 20 brands and covers both tanks', async () => {
  const { listBrands } = await startDosingHousehold();

  const brands = await listBrands();

  expect(brands.length).toBeGreaterThanOrEqual(20);
  expect(new Set(brands.map(brand => brand.tank))).toEqual(
    new Set(['detergent', 'softener']),
  );
});

it('a dose is listed only after the appliance reports it', async () => {
  const { device, putDoses, listDoses } = await startDosingHousehold();
  const doses = { detergent: { brandId: 'aldermist-ultra', mlPerLoad: 18 } };

  const { body: command } = await putDoses(doses);
  expect(await device.waitForCommand(command.id)).toMatchObject({
    commandType: 'doseSettings',
    payload: doses,
  });
  expect((await listDoses())[0].mlPerLoad).toBeNull();
  await device.executeCommand(command.id, { doses });

  expect((await listDoses())[0]).toMatchObject({
    ...doses.detergent,
    tank: 'detergent',
    tankLevel: 'ok',
  });
});

it.each([
  [{ detergent: { brandId: null, mlPerLoad: 999 } }, 'invalidDose'],
  [{ softener: { brandId: null, mlPerLoad: 0 } }, 'invalidDose'],
  [{ detergent: { brandId: 'missing', mlPerLoad: 20 } }, 'unknownBrand'],
  [{ softener: { brandId: 'aldermist-ultra', mlPerLoad: 20 } }, 'unknownBrand'],
  [{}, 'invalidRequest'],
])('the doses %j are refused with %s', async (doses, expectedCode) => {
  const { putDoses } = await startDosingHousehold();

  expect((await putDoses(doses)).body.code).toBe(expectedCode);
});

it('a model without autoDose refuses doses', async () => {
  const { putDoses } = await startDosingHousehold({ modelCode: 'SW-T300' });

  const { body } = await putDoses({
    detergent: { brandId: null, mlPerLoad: 20 },
  });

  expect(body.code).toBe('unsupportedFeature');
});
