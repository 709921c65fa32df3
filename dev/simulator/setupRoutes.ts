import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import type { Simulator } from './simulator.ts';
import { findWifiError, SIMULATED_WIFI } from './wifi.ts';

const setupRequestSchema = z.object({
  ssid: z.string(),
  password: z.string(),
  pairingToken: z.string().min(1),
});

/** Serves what a real appliance serves on its own set-up Wi-Fi network. */
export function registerSetupRoutes(
  app: FastifyInstance,
  simulator: Simulator,
) {
  app.get('/wifi', () => SIMULATED_WIFI);

  app.post('/setup', (request, reply) => {
    const appliance = simulator.applianceInSetupMode;
    if (!appliance?.memory.machine.hasPower) {
      return reply
        .code(503)
        .send({ message: 'No appliance is in set-up mode' });
    }
    const { pairingToken, ...credentials } = setupRequestSchema.parse(
      request.body,
    );
    const code = findWifiError(credentials);
    if (code) {
      return reply.code(422).send({ code });
    }
    simulator.applianceInSetupMode = null;
    appliance.joinWifi(pairingToken);
    return reply.code(204).send();
  });
}
