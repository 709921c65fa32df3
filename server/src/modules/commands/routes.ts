import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { applianceParamsSchema } from '../../schemas.ts';
import { planRun } from '../catalog/runPlan.ts';
import { blockReasonSchema } from '../status/schemas.ts';
import { getReservationWindow } from './reservation.ts';
import {
  commandRequestSchema,
  commandSchema,
  idempotencyHeadersSchema,
  idempotencyKeySchema,
  runEstimateSchema,
  runRequestSchema,
} from './schemas.ts';
import { getCommand, getCommandByKey, submitCommand } from './service.ts';

export const commandRoutes: FastifyPluginAsyncZod = async app => {
  const { context } = app;

  app.post(
    '/appliances/:id/commands',
    {
      config: {
        access: 'member',
        errors: [
          ...blockReasonSchema.options,
          'commandPending',
          'idempotencyKeyReused',
          'unknownCourse',
          'invalidOption',
          'courseNotDownloaded',
          'courseNotReservable',
          'finishTooEarly',
          'finishTooLate',
          'unknownBrand',
          'invalidDose',
        ],
      },
      schema: {
        operationId: 'createCommand',
        summary:
          'Send a command; it is accepted, rejected or timed out within 30 s',
        tags: ['commands'],
        params: applianceParamsSchema,
        headers: idempotencyHeadersSchema,
        body: commandRequestSchema,
        response: { 202: commandSchema },
      },
    },
    async ({ appliance, session, headers, body }, reply) => {
      const command = await submitCommand(context, {
        appliance,
        userId: session.userId,
        idempotencyKey: headers['idempotency-key'],
        request: body,
      });
      return reply.status(202).send(command);
    },
  );

  app.get(
    '/appliances/:id/commands/:commandId',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'getCommand',
        summary: 'Read a command',
        tags: ['commands'],
        params: applianceParamsSchema.extend({ commandId: z.uuid() }),
        response: { 200: commandSchema },
      },
    },
    ({ appliance, params }) =>
      getCommand(context, appliance.id, params.commandId),
  );

  app.get(
    '/appliances/:id/commands/by-key/:idempotencyKey',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'getCommandByKey',
        summary: 'Read the command that the user sent with an Idempotency-Key',
        tags: ['commands'],
        params: applianceParamsSchema.extend({
          idempotencyKey: idempotencyKeySchema,
        }),
        response: { 200: commandSchema },
      },
    },
    ({ appliance, session, params }) =>
      getCommandByKey(context, {
        applianceId: appliance.id,
        userId: session.userId,
        idempotencyKey: params.idempotencyKey,
      }),
  );

  app.post(
    '/appliances/:id/run-estimate',
    {
      config: { access: 'member', errors: ['unknownCourse', 'invalidOption'] },
      schema: {
        operationId: 'estimateRun',
        summary:
          'Compute the duration and the reservation window for a course and its options',
        tags: ['commands'],
        params: applianceParamsSchema,
        body: runRequestSchema,
        response: { 200: runEstimateSchema },
      },
    },
    async ({ appliance: { model }, body }) => {
      const { course, durationMinutes, phases } = planRun(
        context.catalog,
        model.modelCode,
        body.courseId,
        body.options,
      );
      const serverTime = context.clock.now();
      const reservationWindow = course.reservable
        ? getReservationWindow(
            serverTime,
            durationMinutes,
            model.maxReserveHours,
          )
        : null;
      return { durationMinutes, phases, serverTime, reservationWindow };
    },
  );
};
