import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type tank as enum ('detergent', 'softener');
    create type tank_level as enum ('ok', 'low', 'empty');
    create type order_status as enum ('pending', 'placed', 'failed');
    create type order_failure_reason as enum
      ('outOfStock', 'paymentDeclined', 'accountNotLinked', 'unknownProduct', 'refused',
       'unconfirmed', 'notConfigured');

    create table purchase_sites (
      id text primary key,
      name text not null,
      product_url_template text not null check (product_url_template like 'https://%'),
      -- Not null for the auto-reorder retailer only.
      retailer_account_url text check (retailer_account_url like 'https://%'),
      products jsonb not null
    );
    create unique index purchase_sites_one_retailer
      on purchase_sites ((true)) where retailer_account_url is not null;

    create table purchase_settings (
      appliance_id uuid not null references appliances on delete cascade,
      tank tank not null,
      site_id text not null references purchase_sites on delete cascade,
      product_ref text not null,
      auto_reorder boolean not null,
      primary key (appliance_id, tank)
    );
    create index purchase_settings_site on purchase_settings (site_id);

    -- The last known level. Its row lock serializes level changes and order requests.
    create table tanks (
      appliance_id uuid not null references appliances on delete cascade,
      tank tank not null,
      level tank_level not null,
      refill_count integer not null default 0,
      primary key (appliance_id, tank)
    );

    create table orders (
      id uuid primary key default gen_random_uuid(),
      appliance_id uuid not null references appliances on delete cascade,
      tank tank not null,
      -- Copies: an order outlives its site, and a retry must send the same product.
      site_id text not null,
      site_name text not null,
      product_ref text not null,
      product_name text,
      automatic boolean not null,
      status order_status not null,
      failure_reason order_failure_reason,
      refused boolean not null default false,
      tank_refilled boolean not null default false,
      active boolean not null
        generated always as (status = 'pending' or not (refused or tank_refilled)) stored,
      retailer_order_id text,
      attempt_count integer not null default 0,
      next_attempt_at timestamptz not null,
      retry_until timestamptz not null,
      created_at timestamptz not null,
      placed_at timestamptz,
      check ((status = 'failed') = (failure_reason is not null))
    );
    create unique index orders_one_active_per_tank on orders (appliance_id, tank) where active;
    create index orders_history on orders (appliance_id, created_at desc);
    create index orders_next_attempt on orders (next_attempt_at) where status = 'pending';
  `.execute(database);
}
