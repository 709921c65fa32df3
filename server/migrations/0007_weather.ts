import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- One row per 0.1 degree cell. It has no hours until the first fetch succeeds.
    create table forecasts (
      lat_tenths smallint not null check (lat_tenths between -900 and 900),
      lon_tenths smallint not null check (lon_tenths between -1800 and 1800),
      time_zone text,
      hours jsonb,
      fetched_at timestamptz,
      is_fetching boolean not null,
      next_fetch_at timestamptz not null,
      primary key (lat_tenths, lon_tenths),
      check (num_nulls(time_zone, hours, fetched_at) in (0, 3))
    );
    create index on forecasts (next_fetch_at);

    -- The C collation lets a B-tree index answer prefix searches.
    create table cities (
      id integer primary key,
      search_key text collate "C" not null,
      name text not null,
      region text,
      region_code text not null,
      country_code text not null,
      population integer not null,
      lat double precision not null check (lat between -90 and 90),
      lon double precision not null check (lon between -180 and 180)
    );
    create index on cities (search_key);

    create table postcodes (
      search_key text collate "C" not null,
      country_code text not null,
      postcode text not null,
      locality text,
      region text,
      lat double precision not null check (lat between -90 and 90),
      lon double precision not null check (lon between -180 and 180),
      primary key (search_key, country_code)
    );
  `.execute(database);
}
