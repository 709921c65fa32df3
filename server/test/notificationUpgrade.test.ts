import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { createHousehold } from './support/factories.ts';
import {
  deliverPushes,
  finishRun,
  getUnreadCount,
  listNotifications,
} from './support/notifications.ts';
import { startUpgradedServer } from './support/upgrade.ts';

const user = { id: randomUUID(), token: 'session-token' };
const STORED_READ_AT = '2027-01-10T12:00:00.000Z';

let server;

beforeEach(async () => {
  server = await startUpgradedServer(
    '0007_weather',
    `insert into users (id, email, display_name, password_hash, created_at)
       values ('${user.id}', 'owner@example.com', 'Owner', '', '2027-01-01Z');
     insert into sessions (user_id, token_hash, created_at, last_used_at)
       values ('${user.id}', sha256('${user.token}'), '2027-01-01Z', '2027-01-10Z');
     insert into push_tokens select 'push-token', id, 'ios' from sessions;
     insert into notifications (user_id, kind, deduplication_key, title, body, muted, occurred_at, created_at, read_at)
       values ('${user.id}', 'factoryReset', 'a', 'Newer', 'Body.', false, '2027-01-10Z', '2027-01-10Z', '${STORED_READ_AT}'),
              ('${user.id}', 'factoryReset', 'b', 'Older', 'Body.', false, '2027-01-09Z', '2027-01-09Z', null)`,
  );
});

it('keeps the text and the read state of stored notifications', async () => {
  expect(await listNotifications(server, user)).toMatchObject([
    { title: 'Newer', body: 'Body.', bodyTime: null, readAt: STORED_READ_AT },
    { title: 'Older', body: 'Body.', bodyTime: null, readAt: null },
  ]);
  expect(await getUnreadCount(server, user)).toBe(1);
});

it('marks stored notifications as read and leaves a later one unread', async () => {
  await server.request(user, 'PUT', '/notifications/read');
  await finishRun(await createHousehold(server, { owner: user }));

  expect(await listNotifications(server, user)).toMatchObject([
    { kind: 'runFinished', readAt: null },
    { title: 'Newer', readAt: STORED_READ_AT },
    { title: 'Older', readAt: '2027-01-11T10:00:00.000Z' },
  ]);
});

it('has no formerApplianceId on stored notifications', async () => {
  expect(await listNotifications(server, user)).toMatchObject([
    { kind: 'factoryReset', formerApplianceId: null },
    { kind: 'factoryReset', formerApplianceId: null },
  ]);
});

it('pushes to a stored token', async () => {
  await finishRun(await createHousehold(server, { owner: user }));

  expect(await deliverPushes(server)).toMatchObject([{ token: 'push-token' }]);
});
