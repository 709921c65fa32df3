import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- The key is hashed because it holds email and network addresses.
    create table rate_limits (
      key_hash bytea primary key,
      attempt_count integer not null,
      expires_at timestamptz not null
    );
    create index on rate_limits (expires_at);

    create table password_resets (
      user_id uuid primary key references users on delete cascade,
      code_hash bytea not null,
      expires_at timestamptz not null
    );

    create table invitations (
      id uuid primary key default gen_random_uuid(),
      appliance_id uuid not null references appliances on delete cascade,
      code_hash bytea not null unique,
      code_suffix text not null,
      created_at timestamptz not null,
      expires_at timestamptz not null
    );
    create index on invitations (appliance_id);
    create index on invitations (expires_at);
  `.execute(database);
}
