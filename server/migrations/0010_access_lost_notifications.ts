import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter type notification_kind add value 'accessLost';

    -- No foreign key: the appliance or the membership is already deleted.
    alter table notifications add column former_appliance_id uuid;
  `.execute(database);
}
