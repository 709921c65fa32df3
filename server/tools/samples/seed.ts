import type { Pool } from 'pg';
import { hashPassword } from '../../src/modules/auth/passwords.ts';
import {
  INITIAL_SNAPSHOT,
  INITIAL_TRACKING,
} from '../../src/modules/status/record.ts';

export const SEED_PASSWORD = 'seeded password';
export const SEED_SITE_ID = 'seeded-retailer';
export const SEED_COORDINATES = { lat: 34.7, lon: 135.5 };

export interface Household {
  userId: string;
  email: string;
  token: string;
  applianceId: string;
  serialNumber: string;
  factorySecret: string;
}

export interface SeedSize {
  householdCount: number;
  /** Runs and notifications per household. */
  historyLength: number;
}

/** Bulk-loads households with an owner and an idle appliance that has every feature. */
export async function seedHouseholds(
  pool: Pool,
  { householdCount, historyLength }: SeedSize,
): Promise<Household[]> {
  const snapshot = {
    ...INITIAL_SNAPSHOT,
    state: 'idle',
    doorClosed: true,
    remoteEnabled: true,
  };
  const { rows } = await pool.query<Household>(
    `with households as (
       select gen_random_uuid() as "userId", 'user' || n || '@example.com' as email, 'token-' || n as token,
         gen_random_uuid() as "applianceId", 'SW-' || n as "serialNumber", 'secret-' || n as "factorySecret"
       from generate_series(1, $1) n
     ), new_users as (
       insert into users (id, email, display_name, password_hash, created_at)
       select "userId", email, 'Owner', $2, now() from households
     ), new_sessions as (
       insert into sessions (user_id, token_hash, created_at, last_used_at)
       select "userId", sha256(token::bytea), now(), now() from households
     ), new_devices as (
       insert into devices select "serialNumber", sha256("factorySecret"::bytea), 'SW-DD900', '1.0.0', now() from households
     ), new_appliances as (
       insert into appliances select "applianceId", "serialNumber", 'SW-DD900', "userId", 'Washer', 'UTC', now() from households
     ), new_statuses as (
       insert into appliance_statuses (appliance_id, last_known_state, snapshot, tracking)
       select "applianceId", 'idle', $3, $4 from households
     )
     select * from households`,
    [
      householdCount,
      await hashPassword(SEED_PASSWORD),
      snapshot,
      INITIAL_TRACKING,
    ],
  );
  await pool.query(`
    insert into appliance_members select id, owner_user_id, 'owner', now() from appliances;
    insert into care_reminders (appliance_id, part, interval_days, last_cleaned_at)
      select id, part, 30, current_date from appliances, unnest(enum_range(null::care_part)) part;
    insert into course_history select id, owner_user_id, 'standard', 5, now(), '{}' from appliances;
    insert into runs (appliance_id, id, model_code, course_id, is_remote, started_by_user_id, ended_at, outcome)
      select id, gen_random_uuid(), model_code, 'standard', true, owner_user_id, now() - n * interval '2 days', 'finished'
      from appliances, generate_series(1, ${historyLength}) n;
    insert into notifications (user_id, appliance_id, kind, deduplication_key, title, body, muted, occurred_at, created_at)
      select started_by_user_id, appliance_id, 'runFinished', id, 'Washer is done', 'Time to unload.', false, ended_at, ended_at
      from runs;
    insert into purchase_sites
      values ('${SEED_SITE_ID}', 'Retailer', 'https://shop.example/{productRef}', 'https://shop.example/account', '[]');
    insert into forecasts
      select ${SEED_COORDINATES.lat * 10}, ${SEED_COORDINATES.lon * 10}, 'Asia/Tokyo',
        jsonb_agg(jsonb_build_object(
          'time', to_char(date_trunc('hour', now()) + n * interval '1 hour', 'YYYY-MM-DD"T"HH24:MI:SS".000Z"'),
          'localTime', to_char(now() at time zone 'Asia/Tokyo' + n * interval '1 hour', 'YYYY-MM-DD"T"HH24:00'),
          'tempC', 17, 'humidity', 58, 'precipProb', 5)),
        now(), false, now() + interval '1 hour'
      from generate_series(0, 71) n`);
  return rows;
}
