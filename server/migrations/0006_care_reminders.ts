import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type care_part as enum ('drainFilter', 'tub');

    create table care_reminders (
      appliance_id uuid not null references appliances on delete cascade,
      part care_part not null,
      interval_days integer not null check (interval_days between 1 and 90),
      interval_edited_at timestamptz,
      last_cleaned_at date not null,
      last_cleaned_edited_at timestamptz,
      next_due_at date not null generated always as (last_cleaned_at + interval_days) stored,
      -- Null once the notification for next_due_at exists.
      notify_at timestamptz,
      primary key (appliance_id, part)
    );
    create index care_reminders_notify_at on care_reminders (notify_at) where notify_at is not null;
  `.execute(database);
}
