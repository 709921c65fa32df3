import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { listCareReminders } from '../src/modules/care/repository.ts';
import { searchLocations } from '../src/modules/locations/search.ts';
import { startUpgradedServer } from './support/upgrade.ts';

it('a stored reminder keeps its dates, and is assumed only if it was never marked cleaned', async () => {
  const applianceId = randomUUID();
  const server = await startUpgradedServer(
    '0007_weather',
    `insert into users (email, display_name, password_hash, created_at)
       values ('owner@example.com', 'Owner', '', '2027-01-01Z');
     insert into devices values ('SERIAL', '', 'SW-DD900', null, '2027-01-01Z');
     insert into appliances
       select '${applianceId}', 'SERIAL', 'SW-DD900', id, 'Laundry room', 'UTC', '2027-01-01Z' from users;
     insert into care_reminders (appliance_id, part, interval_days, last_cleaned_at, last_cleaned_edited_at)
       values ('${applianceId}', 'drainFilter', 7, '2027-01-08', '2027-01-08Z'),
              ('${applianceId}', 'tub', 30, '2027-01-01', null)`,
  );

  expect(await listCareReminders(server.database, applianceId)).toMatchObject([
    {
      lastCleanedAt: '2027-01-08',
      nextDueAt: '2027-01-15',
      isCleaningAssumed: false,
    },
    {
      lastCleanedAt: '2027-01-01',
      nextDueAt: '2027-01-31',
      isCleaningAssumed: true,
    },
  ]);
});

it('a stored city is found before its alternate names are imported', async () => {
  const server = await startUpgradedServer(
    '0007_weather',
    `insert into cities values (1, 'munich', 'Munich', 'Bavaria', '02', 'DE', 1260391, 48.1, 11.6)`,
  );

  expect(await searchLocations(server.database, 'Munich')).toMatchObject([
    { name: 'Munich', region: 'Bavaria' },
  ]);
});
