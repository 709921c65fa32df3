import { randomInt, randomUUID } from 'node:crypto';
import type { Pool } from 'pg';
import { hashToken } from '../../src/utils/tokens.ts';
import type { RequestParts } from './operations.ts';
import {
  SEED_COORDINATES,
  SEED_PASSWORD,
  SEED_SITE_ID,
  type Household,
} from './seed.ts';

type RequestBuilder = (
  household: Household,
  pool: Pool,
) => RequestParts | Promise<RequestParts>;

const IN_ONE_HOUR = `now() + interval '1 hour'`;
const RUN = { courseId: 'standard', options: { rinseCount: 2 } };
const TANK = { tank: 'detergent' };

async function selectId(
  pool: Pool,
  text: string,
  values: unknown[] = [],
): Promise<string | undefined> {
  const { rows } = await pool.query<{ id: string }>(text, values);
  return rows[0]?.id;
}

async function prepareCommand({ applianceId }: Household, pool: Pool) {
  await pool.query(
    `update appliance_statuses set connection_id = gen_random_uuid(), last_seen_at = ${IN_ONE_HOUR} where appliance_id = $1`,
    [applianceId],
  );
  return { 'idempotency-key': randomUUID() };
}

/** Inserts one command for each member, and returns the id of one. */
function insertCommands(
  { applianceId }: Household,
  pool: Pool,
  idempotencyKey = randomUUID(),
) {
  return selectId(
    pool,
    `insert into commands
     select gen_random_uuid(), appliance_id, user_id, $2, '', 'pause', '{}', 'accepted', null, now(), ${IN_ONE_HOUR}
     from appliance_members where appliance_id = $1
     returning id`,
    [applianceId, idempotencyKey],
  );
}

function insertPairing({ userId }: Household, pool: Pool) {
  return selectId(
    pool,
    `with device as (insert into devices values ($2, '', 'SW-DD900', null, now()) returning serial_number)
     insert into pairings (user_id, token_hash, status, serial_number, expires_at)
     select $1, $3, 'connected', serial_number, ${IN_ONE_HOUR} from device returning id`,
    [userId, randomUUID(), hashToken(randomUUID())],
  );
}

async function insertInvitation(applianceId: string | undefined, pool: Pool) {
  const code = Array.from({ length: 8 }, () => randomInt(2, 10)).join('');
  const id = await selectId(
    pool,
    `insert into invitations values (default, $1, $2, '00', now(), ${IN_ONE_HOUR}) returning id`,
    [applianceId, hashToken(code)],
  );
  return { id, code };
}

function findOtherApplianceId({ applianceId }: Household, pool: Pool) {
  return selectId(
    pool,
    '(select id from appliances where id > $1 order by id limit 1) union all (select id from appliances order by id limit 1)',
    [applianceId],
  );
}

/**
 * A request that succeeds for a fresh seeded household, for each operation that needs more than
 * the appliance's id. A builder first inserts the rows that its request refers to.
 */
export const SAMPLE_REQUESTS: Record<string, RequestBuilder> = {
  signUp: () => ({
    body: {
      email: `${randomUUID()}@example.com`,
      password: SEED_PASSWORD,
      displayName: 'Owner',
    },
  }),
  signIn: ({ email }) => ({ body: { email, password: SEED_PASSWORD } }),
  // An unknown address takes the same path as a known one, and sends no mail.
  requestPasswordReset: () => ({
    body: { email: `${randomUUID()}@example.com` },
  }),
  confirmPasswordReset: async ({ userId, email }, pool) => {
    const code = '12345678';
    await pool.query(
      `insert into password_resets values ($1, $2, ${IN_ONE_HOUR})`,
      [userId, hashToken(code)],
    );
    return { body: { email, code, password: SEED_PASSWORD } };
  },
  updateAccount: () => ({ body: { displayName: 'Renamed' } }),
  changeEmail: () => ({
    body: { email: `${randomUUID()}@example.com`, password: SEED_PASSWORD },
  }),
  changePassword: () => ({
    body: { currentPassword: SEED_PASSWORD, newPassword: 'another password' },
  }),
  deleteAccount: () => ({ body: { password: SEED_PASSWORD } }),
  listCourses: () => ({ query: { modelCode: 'SW-DD900' } }),
  getPairing: async (household, pool) => ({
    params: { pairingId: await insertPairing(household, pool) },
  }),
  registerAppliance: async (household, pool) => ({
    body: {
      pairingId: await insertPairing(household, pool),
      nickname: 'Second',
      timeZone: 'Europe/London',
    },
  }),
  updateAppliance: () => ({
    body: { nickname: 'Renamed', timeZone: 'Asia/Tokyo' },
  }),
  removeMember: async ({ applianceId }, pool) => {
    const userId = await selectId(
      pool,
      `with member as (insert into users values (default, default, gen_random_uuid(), 'Member', '', now()) returning id)
       insert into appliance_members select $1, id, 'shared', now() from member returning user_id as id`,
      [applianceId],
    );
    return { params: { userId } };
  },
  revokeInvitation: async ({ applianceId }, pool) => ({
    params: { invitationId: (await insertInvitation(applianceId, pool)).id },
  }),
  acceptInvitation: async (household, pool) => {
    const { code } = await insertInvitation(
      await findOtherApplianceId(household, pool),
      pool,
    );
    return { body: { code } };
  },
  createCommand: async (household, pool) => ({
    headers: await prepareCommand(household, pool),
    body: {
      type: 'reserve',
      payload: {
        ...RUN,
        finishAt: new Date(Date.now() + 6 * 3_600_000).toISOString(),
      },
    },
  }),
  getCommand: async (household, pool) => ({
    params: { commandId: await insertCommands(household, pool) },
  }),
  getCommandByKey: async (household, pool) => {
    const idempotencyKey = randomUUID();
    await insertCommands(household, pool, idempotencyKey);
    return { params: { idempotencyKey } };
  },
  estimateRun: () => ({ body: RUN }),
  listNotifications: () => ({ query: { limit: 20, cursor: undefined } }),
  markNotificationRead: async ({ userId }, pool) => ({
    params: {
      notificationId: await selectId(
        pool,
        'select id from notifications where user_id = $1 limit 1',
        [userId],
      ),
    },
  }),
  updateNotificationPrefs: () => ({ body: { finished: false } }),
  registerPushToken: () => ({
    body: { platform: 'android', token: randomUUID() },
  }),
  listRuns: () => ({ query: { limit: 20, cursor: undefined } }),
  getRun: async ({ applianceId }, pool) => ({
    params: {
      runId: await selectId(
        pool,
        'select id from runs where appliance_id = $1 limit 1',
        [applianceId],
      ),
    },
  }),
  updateDoseSettings: async (household, pool) => ({
    headers: await prepareCommand(household, pool),
    body: { detergent: { brandId: null, mlPerLoad: 25 } },
  }),
  updatePurchaseSetting: () => ({
    params: TANK,
    body: { siteId: SEED_SITE_ID, productRef: 'P-1', autoReorder: true },
  }),
  deletePurchaseSetting: () => ({ params: TANK }),
  createOrder: async ({ applianceId }, pool) => {
    await pool.query(`insert into tanks values ($1, 'detergent', 'low')`, [
      applianceId,
    ]);
    await pool.query(
      `insert into purchase_settings values ($1, 'detergent', $2, 'P-1', false)`,
      [applianceId, SEED_SITE_ID],
    );
    return { body: { applianceId, ...TANK } };
  },
  updateCareReminder: () => {
    const editedAt = new Date().toISOString();
    return {
      params: { part: 'tub' },
      body: {
        intervalDays: 14,
        lastCleanedAt: editedAt.slice(0, 10),
        editedAt,
      },
    };
  },
  getWeather: () => ({ query: SEED_COORDINATES }),
  searchLocations: () => ({ query: { q: 'Springfield' } }),
};
