import { expect, it, vi } from 'vitest';
import { findGrant } from '../src/modules/access/service.ts';
import { hashToken } from '../src/utils/tokens.ts';
import { createHousehold } from './support/factories.ts';
import { startTestServer } from './support/testServer.ts';

it('gives each lookup of one batch its own session and appliance', async () => {
  const server = await startTestServer();
  const first = await createHousehold(server);
  const second = await createHousehold(server);
  const query = vi.spyOn(server.context.pool, 'query');

  const grants = await Promise.all(
    [
      ['unknown', first.applianceId],
      [second.owner.token, first.applianceId],
      [first.owner.token, first.applianceId],
      [second.owner.token, second.applianceId],
      [first.owner.token, null],
    ].map(([token, applianceId]) =>
      findGrant(server.context, hashToken(token), applianceId),
    ),
  );

  expect(grants).toMatchObject([
    null,
    { session: { userId: second.owner.id }, appliance: null },
    {
      session: { userId: first.owner.id },
      appliance: { id: first.applianceId },
    },
    {
      session: { userId: second.owner.id },
      appliance: { id: second.applianceId },
    },
    { session: { userId: first.owner.id }, appliance: null },
  ]);
  expect(
    query.mock.calls.filter(([{ name }]) => name === 'findAccessRows'),
  ).toHaveLength(1);
});
