import { beforeEach, expect, it } from 'vitest';
import {
  addSharedUser,
  createHousehold,
  sendCommand,
} from './support/factories.ts';
import { startTestServer } from './support/testServer.ts';

const IDEMPOTENCY_KEY = 'key-1';

let server, household, command;

const getCommandByKey = user =>
  server.request(
    user,
    'GET',
    `${household.path}/commands/by-key/${IDEMPOTENCY_KEY}`,
  );

beforeEach(async () => {
  server = await startTestServer();
  household = await createHousehold(server);
  ({ body: command } = await sendCommand(
    server,
    household,
    'start',
    { courseId: 'standard' },
    { idempotencyKey: IDEMPOTENCY_KEY },
  ));
});

it('finds a command by its Idempotency-Key', async () => {
  expect((await getCommandByKey(household.owner)).body).toEqual(command);
});

it('reads an overdue command as timedOut', async () => {
  server.clock.advance({ seconds: 30 });

  expect((await getCommandByKey(household.owner)).body.status).toBe('timedOut');
});

it("answers 404 for another member's Idempotency-Key", async () => {
  const member = await addSharedUser(server, household);

  expect((await getCommandByKey(member)).status).toBe(404);
});
