import type { ServerContext } from '../../server/src/context.ts';
import {
  createDevice,
  findDevice,
} from '../../server/src/modules/device/repository.ts';
import { importBundledLocations } from '../../server/src/modules/locations/bundledLocations.ts';
import { seedPurchaseSites } from '../fakes/purchaseSites.ts';
import type { DevSettings } from '../scripts/devSettings.ts';
import { createApplianceControl } from '../simulator/applianceControl.ts';
import {
  getSampleSerialNumber,
  listSampleAppliances,
} from '../simulator/sampleAppliances.ts';
import { waitUntil } from '../simulator/waitUntil.ts';
import {
  authenticateUser,
  registerAppliance,
  shareAppliance,
  type Login,
} from './accountSetup.ts';
import { insertSampleRuns } from './sampleRuns.ts';
import { TEST_LOGINS } from './testLogins.ts';

const OWNER_MODEL_CODE = 'SW-DD900';
const SIMULATOR_START_TIMEOUT_MS = 60_000;

async function hasRows(
  database: ServerContext['database'],
  table: 'cityAlternateNames' | 'users',
) {
  const rows = await database.selectFrom(table).selectAll().limit(1).execute();
  return rows.length > 0;
}

export async function seedReferenceData({
  database,
  catalog,
  clock,
}: ServerContext) {
  for (const sample of listSampleAppliances(catalog)) {
    if (!(await findDevice(database, sample))) {
      await createDevice(database, sample, clock.now());
    }
  }
  await seedPurchaseSites(database);
  if (!(await hasRows(database, 'cityAlternateNames'))) {
    await importBundledLocations(database);
  }
}

/** Does nothing once an account exists, so it never undoes a developer's changes. */
export async function seedAccounts(
  context: ServerContext,
  urls: DevSettings['localUrls'],
) {
  if (await hasRows(context.database, 'users')) return;

  const control = createApplianceControl(
    urls.simulator,
    getSampleSerialNumber(OWNER_MODEL_CODE),
  );
  await waitUntil(() => control.getView().then(Boolean, () => false), {
    timeoutMs: SIMULATOR_START_TIMEOUT_MS,
    description: 'the simulator to start',
  });
  // The simulator's state file may have outlived an earlier database.
  await control.setPower(true);
  await control.setOnline(true);
  await control.setStatus({
    state: 'idle',
    doorClosed: true,
    remoteEnabled: true,
  });

  const signUp = (login: Login) => authenticateUser(urls.api, 'sign-up', login);
  const owner = await signUp(TEST_LOGINS.owner);
  const { id } = await registerAppliance(owner, control, {
    nickname: 'Laundry room',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
  await insertSampleRuns(context, {
    applianceId: id,
    modelCode: OWNER_MODEL_CODE,
  });
  await shareAppliance(owner, id, await signUp(TEST_LOGINS.sharedUser));
  await signUp(TEST_LOGINS.emptyAccount);
}
