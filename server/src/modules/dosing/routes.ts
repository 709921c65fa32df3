import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { applianceParamsSchema } from '../../schemas.ts';
import {
  commandSchema,
  doseSettingsPayloadSchema,
  idempotencyHeadersSchema,
} from '../commands/schemas.ts';
import { submitCommand } from '../commands/service.ts';
import { tankSchema } from '../status/schemas.ts';
import { BRANDS } from './brands.ts';
import { brandSchema, doseSettingSchema } from './schemas.ts';

export const dosingRoutes: FastifyPluginAsyncZod = async app => {
  app.get(
    '/brands',
    {
      config: { access: 'user' },
      schema: {
        operationId: 'listBrands',
        summary: 'List the detergent and softener brands',
        tags: ['dosing'],
        response: { 200: z.array(brandSchema) },
      },
    },
    async () => BRANDS,
  );

  app.get(
    '/appliances/:id/dose-settings',
    {
      config: { access: 'member', feature: 'autoDose' },
      schema: {
        operationId: 'listDoseSettings',
        summary: 'List the dose and the level of each tank',
        tags: ['dosing'],
        params: applianceParamsSchema,
        response: { 200: z.array(doseSettingSchema) },
      },
    },
    async ({ appliance: { id, status } }) =>
      tankSchema.options.map(tank => ({
        applianceId: id,
        tank,
        brandId: status.doses[tank]?.brandId ?? null,
        mlPerLoad: status.doses[tank]?.mlPerLoad ?? null,
        tankLevel: status.tankLevels[tank],
      })),
  );

  app.put(
    '/appliances/:id/dose-settings',
    {
      config: {
        access: 'member',
        feature: 'autoDose',
        errors: [
          'applianceOffline',
          'invalidState',
          'commandPending',
          'idempotencyKeyReused',
          'unknownBrand',
          'invalidDose',
        ],
      },
      schema: {
        operationId: 'updateDoseSettings',
        summary: 'Send a doseSettings command; an omitted tank keeps its dose',
        tags: ['dosing'],
        params: applianceParamsSchema,
        headers: idempotencyHeadersSchema,
        body: doseSettingsPayloadSchema,
        response: { 202: commandSchema },
      },
    },
    async ({ appliance, session, headers, body }, reply) => {
      const command = await submitCommand(app.context, {
        appliance,
        userId: session.userId,
        idempotencyKey: headers['idempotency-key'],
        request: { type: 'doseSettings', payload: body },
      });
      return reply.status(202).send(command);
    },
  );
};
