import { beforeEach, describe, expect, it } from 'vitest';
import { openEventStream } from './support/eventStream.ts';
import { addSharedUser, createHousehold } from './support/factories.ts';
import { finishRun, listNotifications } from './support/notifications.ts';
import { startTestServer } from './support/testServer.ts';

const DEFAULT_PREFS = {
  finished: true,
  error: true,
  care: true,
  lowSupply: true,
  unloadReminder: true,
};

let server, household, owner, member, prefsPath;

beforeEach(async () => {
  server = await startTestServer();
  household = await createHousehold(server);
  ({ owner } = household);
  member = await addSharedUser(server, household);
  prefsPath = `${household.path}/notification-prefs`;
});

describe('GET /notifications', () => {
  it('pages through notifications of the same instant without a gap or a repeat', async () => {
    for (let index = 0; index < 4; index += 1) {
      await finishRun(household);
    }
    const expectedItems = await listNotifications(server, owner);

    const { body: firstPage } = await server.request(
      owner,
      'GET',
      '/notifications?limit=2',
    );
    server.clock.advance({ seconds: 1 });
    await finishRun(household);
    const { body: secondPage } = await server.request(
      owner,
      'GET',
      `/notifications?limit=2&cursor=${firstPage.nextCursor}`,
    );

    expect([...firstPage.items, ...secondPage.items]).toEqual(expectedItems);
    expect(secondPage.nextCursor).toBeNull();
  });

  it('lists a late notification at the time of its event', async () => {
    await household.device.report({ state: 'error', errorCode: 'E01' });
    await finishRun(household, { endedAt: '2027-01-11T08:00:00Z' });

    expect(await listNotifications(server, owner)).toMatchObject([
      { kind: 'applianceError' },
      {
        kind: 'runFinished',
        occurredAt: '2027-01-11T08:00:00.000Z',
        createdAt: '2027-01-11T10:00:00.000Z',
      },
    ]);
  });

  it.each([
    'cursor=abc',
    'cursor=2027-13-01T00:00:00Z_1',
    'limit=0',
    'limit=101',
    'limit=ten',
  ])('rejects the query %s', async query => {
    const response = await server.request(
      owner,
      'GET',
      `/notifications?${query}`,
    );

    expect(response.body.code).toBe('invalidRequest');
  });
});

describe('the event stream', () => {
  it("carries a new notification from another instance with the recipient's id", async () => {
    const stream = await openEventStream(await server.startPeer(), member);

    await finishRun(household);

    const [notification] = await listNotifications(server, member);
    await stream.waitForEvent({ type: 'notification', notification });
    expect(
      stream.events.filter(({ type }) => type === 'notification'),
    ).toHaveLength(1);
  });
});

describe('notification preferences', () => {
  it('keeps the toggles that an update omits', async () => {
    await server.request(owner, 'PUT', prefsPath, { error: false });
    await server.request(owner, 'PUT', prefsPath, { care: false });

    const { body } = await server.request(owner, 'GET', prefsPath);
    expect(body).toEqual({ ...DEFAULT_PREFS, error: false, care: false });
  });

  it('default to on, independently of other members', async () => {
    await server.request(owner, 'PUT', prefsPath, { finished: false });

    const { body } = await server.request(member, 'GET', prefsPath);
    expect(body).toEqual(DEFAULT_PREFS);
  });

  it.each([{}, { finished: 'no' }, { errors: false }])(
    'rejects the update %j',
    async update => {
      const response = await server.request(owner, 'PUT', prefsPath, update);

      expect(response.body.code).toBe('invalidRequest');
    },
  );
});
