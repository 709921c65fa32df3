import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { ApiError } from '../../errors.ts';
import { pageQuerySchema } from '../../pagination.ts';
import { applianceParamsSchema } from '../../schemas.ts';
import { findRun, listRuns } from './repository.ts';
import {
  monthlyUsageSchema,
  runPageSchema,
  runParamsSchema,
  runSchema,
} from './schemas.ts';
import { listMonthlyUsage } from './usage.ts';

const tags = ['activity'];

export const activityRoutes: FastifyPluginAsyncZod = async app => {
  const { database } = app.context;

  app.get(
    '/appliances/:id/runs',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'listRuns',
        summary: 'List the runs that have ended, latest first',
        tags,
        params: applianceParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: runPageSchema },
      },
    },
    request => listRuns(database, request.appliance.id, request.query),
  );

  app.get(
    '/appliances/:id/runs/:runId',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'getRun',
        summary: 'Get a run that has ended',
        tags,
        params: runParamsSchema,
        response: { 200: runSchema },
      },
    },
    async ({ appliance, params: { runId } }) => {
      const run = await findRun(database, appliance.id, runId);
      if (!run) {
        throw new ApiError(
          'notFound',
          `Appliance ${appliance.id} has no ended run ${runId}`,
        );
      }
      return run;
    },
  );

  app.get(
    '/appliances/:id/usage',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'listMonthlyUsage',
        summary:
          'List loads, energy and water for the last six months, oldest first',
        tags,
        params: applianceParamsSchema,
        response: { 200: z.array(monthlyUsageSchema) },
      },
    },
    request => listMonthlyUsage(app.context, request.appliance),
  );
};
