import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      account_id uuid not null unique default gen_random_uuid(),
      email text not null unique,
      display_name text not null check (display_name <> ''),
      password_hash text not null,
      created_at timestamptz not null
    );

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      token_hash bytea not null unique,
      created_at timestamptz not null,
      last_used_at timestamptz not null
    );
    create index on sessions (user_id);
    create index on sessions (last_used_at);
  `.execute(database);
}
