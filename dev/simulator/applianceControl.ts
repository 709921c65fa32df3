import type { RunOptions } from '../../server/src/modules/catalog/schemas.ts';
import type { BehaviorChange } from './applianceMemory.ts';
import type { ApplianceView } from './applianceView.ts';
import type { CommandLogEntry } from './commandLog.ts';
import type { Button } from './controlRoutes.ts';
import { createHttpClient } from './httpClient.ts';
import type { StatusChange } from './machine/statusChange.ts';
import { SIMULATED_WIFI } from './wifi.ts';

export type ApplianceControl = ReturnType<typeof createApplianceControl>;

/** A client of the control API for one appliance. */
export function createApplianceControl(
  simulatorUrl: string,
  serialNumber: string,
) {
  const client = createHttpClient(simulatorUrl);
  const path = `/appliances/${serialNumber}`;

  const runAction = async (name: string, body: object) =>
    (await client.post<ApplianceView>(`${path}/${name}`, body)).data;
  const pressButton = (button: Button) => runAction('button', { button });

  return {
    serialNumber,
    pressButton,
    getView: async () => (await client.get<ApplianceView>(path)).data,
    listCommands: async () =>
      (await client.get<CommandLogEntry[]>(`${path}/commands`)).data,
    setStatus: (change: StatusChange) => runAction('status', change),
    setBehavior: (change: BehaviorChange) => runAction('behavior', change),
    setOnline: (isAvailable: boolean) => runAction('network', { isAvailable }),
    setPower: (hasPower: boolean) => runAction('power', { hasPower }),
    startAtPanel: (courseId: string, options?: RunOptions) =>
      runAction('start', { courseId, options }),
    sendReport: (overrides: Record<string, unknown> = {}) =>
      runAction('report', overrides),

    /** Does what a user and the app do in step 2 of registration. */
    async joinWifi(pairingToken: string) {
      await pressButton('network');
      await client.post('/setup', { ...SIMULATED_WIFI, pairingToken });
    },
  };
}
