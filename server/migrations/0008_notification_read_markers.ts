import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Existing rows share sequence 1: a constant default avoids a rewrite of the table.
    alter table notifications
      add column sequence bigint not null default 1,
      add column body_time jsonb;
    create sequence notification_sequence start 2 owned by notifications.sequence;
    alter table notifications alter column sequence set default nextval('notification_sequence');

    -- Every notification of the user up to this sequence is read, whatever its own read_at.
    create table notification_read_markers (
      user_id uuid primary key references users on delete cascade,
      sequence bigint not null,
      read_at timestamptz not null
    );
    create index on notifications (user_id, sequence) where read_at is null;
    drop index notifications_user_id_idx;

    alter table push_tokens
      add column time_zone text,
      add column uses24_hour_clock boolean not null default false;
  `.execute(database);
}
