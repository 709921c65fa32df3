import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type member_role as enum ('owner', 'shared');
    create type appliance_state as enum
      ('off', 'idle', 'running', 'reserved', 'paused', 'finished', 'error');
    create type pairing_status as enum
      ('waiting', 'connected', 'reconnected', 'otherHousehold');
    create type command_type as enum
      ('start', 'reserve', 'changeReserve', 'cancelReserve', 'download',
       'doseSettings', 'pause', 'resume', 'stop');
    create type command_status as enum ('pending', 'accepted', 'rejected', 'timedOut');
    create type rejection_reason as enum
      ('expired', 'invalidState', 'remoteNotReady', 'transferInProgress',
       'courseNotDownloaded', 'unsupportedFeature', 'invalidPayload', 'unknown');
    create type run_outcome as enum ('finished', 'stopped', 'error');

    -- A device is a manufactured machine. An appliance is its registration to one household.
    create table devices (
      serial_number text primary key,
      secret_hash bytea not null,
      model_code text not null,
      firmware text,
      created_at timestamptz not null
    );

    create table appliances (
      id uuid primary key default gen_random_uuid(),
      serial_number text not null unique references devices,
      model_code text not null,
      owner_user_id uuid not null references users,
      nickname text not null check (nickname <> ''),
      time_zone text not null,
      registered_at timestamptz not null
    );
    create index on appliances (owner_user_id);

    create table appliance_members (
      appliance_id uuid not null references appliances on delete cascade,
      user_id uuid not null references users on delete cascade,
      role member_role not null,
      joined_at timestamptz not null,
      primary key (appliance_id, user_id)
    );
    create index on appliance_members (user_id);
    create unique index on appliance_members (appliance_id) where role = 'owner';

    create table pairings (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      token_hash bytea not null unique,
      status pairing_status not null default 'waiting',
      serial_number text references devices,
      appliance_id uuid references appliances on delete cascade,
      expires_at timestamptz not null,
      check ((status = 'waiting') = (serial_number is null))
    );
    create index on pairings (user_id);
    create index on pairings (serial_number);
    create index on pairings (appliance_id);
    create index on pairings (expires_at);

    -- Free page space, and no index on the columns that every report writes, keep updates heap-only.
    create table appliance_statuses (
      appliance_id uuid primary key references appliances on delete cascade,
      version bigint not null default 0,
      sequence bigint not null default -1,
      last_known_state appliance_state,
      snapshot jsonb not null,
      tracking jsonb not null,
      prediction_model jsonb,
      reserved_by_user_id uuid references users on delete set null,
      reserved_at timestamptz,
      connection_id uuid,
      last_seen_at timestamptz
    ) with (fillfactor = 70);
    create index on appliance_statuses (reserved_by_user_id) where reserved_by_user_id is not null;

    create table commands (
      id uuid primary key,
      appliance_id uuid not null references appliances on delete cascade,
      user_id uuid references users on delete set null,
      idempotency_key text not null,
      request_hash bytea not null,
      type command_type not null,
      payload jsonb not null,
      status command_status not null default 'pending',
      reason rejection_reason,
      created_at timestamptz not null,
      expires_at timestamptz not null,
      executed_at timestamptz,
      unique (appliance_id, user_id, idempotency_key),
      check ((status = 'rejected') = (reason is not null)),
      check (expires_at > created_at)
    );
    create unique index commands_one_pending_per_appliance
      on commands (appliance_id) where status = 'pending';
    create index on commands (user_id);
    create index on commands (created_at);

    create table runs (
      appliance_id uuid not null references appliances on delete cascade,
      id uuid not null,
      model_code text not null,
      course_id text,
      options jsonb,
      is_remote boolean not null,
      started_by_user_id uuid references users on delete set null,
      started_at timestamptz,
      ended_at timestamptz,
      outcome run_outcome,
      energy_wh integer check (energy_wh >= 0),
      water_liters integer check (water_liters >= 0),
      prediction_sample jsonb,
      primary key (appliance_id, id),
      check ((ended_at is null) = (outcome is null))
    );
    create index on runs (appliance_id, ended_at desc, id desc);
    create index on runs (started_by_user_id);
    create index on runs (model_code, course_id, ended_at desc) where prediction_sample is not null;

    create table course_history (
      appliance_id uuid not null,
      user_id uuid not null,
      course_id text not null,
      count integer not null check (count > 0),
      last_used_at timestamptz not null,
      last_options jsonb not null,
      last_finish_at timestamptz,
      primary key (appliance_id, user_id, course_id),
      foreign key (appliance_id, user_id) references appliance_members on delete cascade
    );
  `.execute(database);
}
