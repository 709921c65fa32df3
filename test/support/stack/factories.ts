import { randomUUID } from 'node:crypto';

import {
  authenticateUser,
  getApplianceStatus,
  registerAppliance,
  shareAppliance,
  type Login,
  type SignedInUser,
} from '../../../dev/server/accountSetup';
import {
  createApplianceControl,
  type ApplianceControl,
} from '../../../dev/simulator/applianceControl';
import type { ApplianceStatus, Command } from '../../../src/api/generated';
import { waitUntil } from '../waitUntil';

const DEFAULT_MODEL_CODE = 'SW-DD900';

export type TestUser = SignedInUser;

export type TestAppliance = ApplianceControl & {
  id: string;
  /** Returns the status that the server holds. */
  getStatus(): Promise<ApplianceStatus>;
};

export type Household = { owner: TestUser; appliance: TestAppliance };

type HouseholdOverrides = {
  owner?: TestUser;
  modelCode?: string;
  nickname?: string;
  timeZone?: string;
};

type StackConnection = {
  apiUrl: string;
  setupUrl: string;
  addAppliance(modelCode: string): Promise<{ serialNumber: string }>;
};

function createTestAppliance(
  control: ApplianceControl,
  owner: TestUser,
  id: string,
): TestAppliance {
  const getStatus = () => getApplianceStatus(owner, id);

  /** The server stores a closed connection a moment after the appliance closes it. */
  function waitForOfflineAfter(setEnabled: ApplianceControl['setOnline']) {
    return async (isEnabled: boolean) => {
      const view = await setEnabled(isEnabled);
      await waitUntil(async () => isEnabled || !(await getStatus()).online, {
        description: `${control.serialNumber} to be offline`,
      });
      return view;
    };
  }

  return {
    ...control,
    id,
    getStatus,
    setOnline: waitForOfflineAfter(control.setOnline),
    setPower: waitForOfflineAfter(control.setPower),
  };
}

/** Resolves with the command once the server has its result and its report. */
async function sendCommand(
  user: TestUser,
  appliance: TestAppliance,
  type: Command['type'],
  payload: object = {},
): Promise<Command> {
  const path = `/appliances/${appliance.id}/commands`;
  let { data: command } = await user.api.post<Command>(
    path,
    { type, payload },
    { headers: { 'Idempotency-Key': randomUUID() } },
  );
  await waitUntil(
    async () => {
      command = (await user.api.get<Command>(`${path}/${command.id}`)).data;
      return command.status !== 'pending';
    },
    { description: `the result of the ${type} command` },
  );
  await waitUntil(async () => (await appliance.getView()).isSettled);
  return command;
}

export function createFactories({
  apiUrl,
  setupUrl,
  addAppliance,
}: StackConnection) {
  let userCount = 0;

  function createUser(overrides: Partial<Login> = {}): Promise<TestUser> {
    userCount += 1;
    return authenticateUser(apiUrl, 'sign-up', {
      email: `user${userCount}@example.com`,
      password: 'correct horse battery',
      displayName: 'Alex',
      ...overrides,
    });
  }

  /** Returns an appliance as it leaves the factory: no Wi-Fi and no owner. */
  async function createAppliance({ modelCode = DEFAULT_MODEL_CODE } = {}) {
    const { serialNumber } = await addAppliance(modelCode);
    return createApplianceControl(setupUrl, serialNumber);
  }

  /** One at a time: the simulator has one appliance in set-up mode. */
  async function createHousehold(
    overrides: HouseholdOverrides = {},
  ): Promise<Household> {
    const {
      owner = await createUser(),
      modelCode,
      nickname = 'Laundry room',
      timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone,
    } = overrides;
    const control = await createAppliance({ modelCode });
    const { id } = await registerAppliance(owner, control, {
      nickname,
      timeZone,
    });
    return { owner, appliance: createTestAppliance(control, owner, id) };
  }

  async function addMember(
    { owner, appliance }: Household,
    overrides: Partial<Login> = {},
  ): Promise<TestUser> {
    const member = await createUser({ displayName: 'Sam', ...overrides });
    await shareAppliance(owner, appliance.id, member);
    return member;
  }

  return {
    createUser,
    createAppliance,
    createHousehold,
    addMember,
    sendCommand,
  };
}
