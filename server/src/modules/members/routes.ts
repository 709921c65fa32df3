import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { applianceParamsSchema, noContentSchema } from '../../schemas.ts';
import {
  acceptInvitation,
  createInvitation,
  revokeInvitation,
} from './invitations.ts';
import { listMembers, listOpenInvitations } from './repository.ts';
import {
  acceptedInvitationSchema,
  acceptInvitationSchema,
  createdInvitationSchema,
  invitationParamsSchema,
  invitationSchema,
  memberParamsSchema,
  memberSchema,
} from './schemas.ts';
import { removeMember } from './service.ts';

const tags = ['members'];

export const memberRoutes: FastifyPluginAsyncZod = async app => {
  const { context } = app;

  app.get(
    '/appliances/:id/members',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'listMembers',
        summary: 'List the members, owner first',
        tags,
        params: applianceParamsSchema,
        response: { 200: z.array(memberSchema) },
      },
    },
    request => listMembers(context.database, request.appliance.id),
  );

  app.delete(
    '/appliances/:id/members/:userId',
    {
      config: { access: 'member', errors: ['ownerOnly', 'ownerCannotLeave'] },
      schema: {
        operationId: 'removeMember',
        summary: 'Remove a shared user as the owner, or leave as a shared user',
        tags,
        params: memberParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await removeMember(context, request.appliance, {
        requesterId: request.session.userId,
        userId: request.params.userId,
      });
      return reply.status(204).send();
    },
  );

  app.get(
    '/appliances/:id/invitations',
    {
      config: { access: 'owner' },
      schema: {
        operationId: 'listInvitations',
        summary: 'List the open invitations, newest first',
        tags,
        params: applianceParamsSchema,
        response: { 200: z.array(invitationSchema) },
      },
    },
    request =>
      listOpenInvitations(
        context.database,
        request.appliance.id,
        context.clock.now(),
      ),
  );

  app.post(
    '/appliances/:id/invitations',
    {
      config: {
        access: 'owner',
        errors: ['memberLimitReached', 'invitationLimitReached'],
      },
      schema: {
        operationId: 'createInvitation',
        summary: 'Create a single-use invitation code',
        tags,
        params: applianceParamsSchema,
        response: { 201: createdInvitationSchema },
      },
    },
    async (request, reply) =>
      reply
        .status(201)
        .send(await createInvitation(context, request.appliance.id)),
  );

  app.delete(
    '/appliances/:id/invitations/:invitationId',
    {
      config: { access: 'owner' },
      schema: {
        operationId: 'revokeInvitation',
        summary: 'Revoke an invitation',
        tags,
        params: invitationParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await revokeInvitation(
        context.database,
        request.appliance.id,
        request.params.invitationId,
      );
      return reply.status(204).send();
    },
  );

  app.post(
    '/invitations/accept',
    {
      config: {
        access: 'user',
        errors: [
          'invalidInvitation',
          'alreadyMember',
          'memberLimitReached',
          'applianceLimitReached',
        ],
      },
      schema: {
        operationId: 'acceptInvitation',
        summary: 'Join a household as a shared user',
        tags,
        body: acceptInvitationSchema,
        response: { 200: acceptedInvitationSchema },
      },
    },
    async request => ({
      applianceId: await acceptInvitation(
        context,
        request.session.userId,
        request.body.code,
        request.ip,
      ),
    }),
  );
};
