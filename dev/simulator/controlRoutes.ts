import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { runOptionsSchema } from '../../server/src/modules/catalog/schemas.ts';
import { behaviorChangeSchema } from './applianceMemory.ts';
import { createApplianceView } from './applianceView.ts';
import { pressRunButton, RUN_BUTTONS, startAtPanel } from './machine/panel.ts';
import { createProgram } from './machine/runs.ts';
import {
  applyStatusChange,
  statusChangeSchema,
} from './machine/statusChange.ts';
import type { SimulatedAppliance } from './simulatedAppliance.ts';
import type { Simulator } from './simulator.ts';

const parametersSchema = z.object({ serialNumber: z.string() });
const buttonSchema = z.enum([...RUN_BUTTONS, 'network', 'factoryReset']);

export type Button = z.infer<typeof buttonSchema>;

export class UnknownApplianceError extends Error {}

function getRequestedAppliance(
  simulator: Simulator,
  request: FastifyRequest,
): SimulatedAppliance {
  const { serialNumber } = parametersSchema.parse(request.params);
  const appliance = simulator.findAppliance(serialNumber);
  if (!appliance) {
    throw new UnknownApplianceError(`serialNumber ${serialNumber} is unknown`);
  }
  return appliance;
}

export function registerControlRoutes(
  app: FastifyInstance,
  simulator: Simulator,
) {
  const { catalog } = simulator.options;

  /** An action responds after the server has stored the reports that it caused. */
  function addAction<Body>(
    name: string,
    bodySchema: z.ZodType<Body>,
    applyAction: (appliance: SimulatedAppliance, body: Body) => void,
  ) {
    app.post(`/appliances/:serialNumber/${name}`, async request => {
      const appliance = getRequestedAppliance(simulator, request);
      applyAction(appliance, bodySchema.parse(request.body));
      await simulator.waitUntilSettled();
      return createApplianceView(simulator, appliance);
    });
  }

  app.get('/appliances', () =>
    simulator
      .listAppliances()
      .map(appliance => createApplianceView(simulator, appliance)),
  );

  app.get('/appliances/:serialNumber', request =>
    createApplianceView(simulator, getRequestedAppliance(simulator, request)),
  );

  app.get('/appliances/:serialNumber/courses', request => {
    const { model } = getRequestedAppliance(simulator, request).memory.machine;
    return catalog.listCourses(model.modelCode);
  });

  app.get(
    '/appliances/:serialNumber/commands',
    request => getRequestedAppliance(simulator, request).memory.commandLog,
  );

  addAction('status', statusChangeSchema, (appliance, change) =>
    appliance.updateMachine(machine =>
      applyStatusChange(catalog, machine, change),
    ),
  );

  addAction('behavior', behaviorChangeSchema, (appliance, change) =>
    appliance.setBehavior(change),
  );

  addAction(
    'network',
    z.object({ isAvailable: z.boolean() }),
    (appliance, body) => appliance.setNetworkAvailable(body.isAvailable),
  );

  addAction('power', z.object({ hasPower: z.boolean() }), (appliance, body) =>
    appliance.setPower(body.hasPower),
  );

  addAction(
    'start',
    z.object({ courseId: z.string(), options: runOptionsSchema.optional() }),
    (appliance, selection) =>
      appliance.updateMachine(machine =>
        startAtPanel(machine, createProgram(catalog, machine, selection)),
      ),
  );

  addAction(
    'button',
    z.object({ button: buttonSchema }),
    (appliance, { button }) => {
      if (button === 'network') {
        simulator.applianceInSetupMode = appliance;
      } else if (button === 'factoryReset') {
        appliance.resetToFactory();
      } else {
        appliance.updateMachine(machine => pressRunButton(machine, button));
      }
    },
  );

  addAction(
    'report',
    z.record(z.string(), z.unknown()),
    (appliance, overrides) => {
      appliance.tick();
      appliance.sendReport(overrides);
    },
  );
}
