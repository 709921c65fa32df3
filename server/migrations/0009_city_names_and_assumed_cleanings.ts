import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- No foreign key, which would slow the import: it replaces both tables in one transaction.
    create table city_alternate_names (
      search_key text collate "C" not null,
      city_id integer not null,
      primary key (search_key, city_id)
    );

    -- True while last_cleaned_at is the registration date and not that of a cleaning.
    alter table care_reminders add column is_cleaning_assumed boolean not null default false;
    update care_reminders set is_cleaning_assumed = true where last_cleaned_edited_at is null;
  `.execute(database);
}
