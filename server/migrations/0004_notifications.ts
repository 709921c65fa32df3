import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type notification_kind as enum
      ('runFinished', 'applianceError', 'reservationLost', 'reservationChanged',
       'offlineDuringRun', 'unloadReminder', 'careDue', 'lowSupply', 'orderPlaced',
       'orderFailed', 'factoryReset');
    create type push_platform as enum ('ios', 'android');

    -- One row per recipient. A null appliance_id exempts the row from the membership constraint.
    create table notifications (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      appliance_id uuid,
      kind notification_kind not null,
      run_id uuid,
      deduplication_key text not null,
      title text not null,
      body text not null,
      muted boolean not null,
      occurred_at timestamptz not null,
      created_at timestamptz not null,
      read_at timestamptz,
      unique (user_id, deduplication_key),
      foreign key (appliance_id, user_id) references appliance_members on delete cascade
    );
    create index on notifications (user_id, occurred_at desc, id desc);
    create index on notifications (user_id) where read_at is null;
    create index on notifications (created_at);

    -- A member without a row has every toggle on.
    create table notification_prefs (
      appliance_id uuid not null,
      user_id uuid not null,
      finished boolean not null,
      error boolean not null,
      care boolean not null,
      low_supply boolean not null,
      unload_reminder boolean not null,
      primary key (appliance_id, user_id),
      foreign key (appliance_id, user_id) references appliance_members on delete cascade
    );

    create table push_tokens (
      token text primary key,
      session_id uuid not null unique references sessions on delete cascade,
      platform push_platform not null
    );

    create table pending_unload_reminders (
      appliance_id uuid primary key references appliances on delete cascade,
      run_id uuid not null,
      due_at timestamptz not null
    );
    create index on pending_unload_reminders (due_at);

    -- The latest outage that was notified, identified by the last contact before it.
    create table notified_outages (
      appliance_id uuid primary key references appliances on delete cascade,
      last_seen_at timestamptz not null
    );
    -- Only a change of state touches this index, so other status updates stay heap-only.
    create index appliance_statuses_active on appliance_statuses (appliance_id)
      where last_known_state in ('running', 'paused', 'reserved');
  `.execute(database);
}
