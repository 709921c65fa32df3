import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { noContentSchema } from '../../schemas.ts';
import { findUser } from './repository.ts';
import {
  changeEmailSchema,
  changePasswordSchema,
  deleteAccountSchema,
  updateAccountSchema,
  userSchema,
} from './schemas.ts';
import {
  changeEmail,
  changePassword,
  deleteAccount,
  renameUser,
  requireUser,
} from './service.ts';

const tags = ['account'];

export const accountRoutes: FastifyPluginAsyncZod = async app => {
  const { context } = app;

  app.get(
    '/account',
    {
      config: { access: 'user' },
      schema: {
        operationId: 'getAccount',
        summary: 'Read the signed-in user',
        tags,
        response: { 200: userSchema },
      },
    },
    async request =>
      requireUser(await findUser(context.database, request.session.userId)),
  );

  app.patch(
    '/account',
    {
      config: { access: 'user' },
      schema: {
        operationId: 'updateAccount',
        summary: 'Change the display name',
        tags,
        body: updateAccountSchema,
        response: { 200: userSchema },
      },
    },
    request =>
      renameUser(context, request.session.userId, request.body.displayName),
  );

  app.put(
    '/account/email',
    {
      config: { access: 'user', errors: ['wrongPassword', 'emailTaken'] },
      schema: {
        operationId: 'changeEmail',
        summary: 'Change the email address and revoke a pending reset code',
        tags,
        body: changeEmailSchema,
        response: { 200: userSchema },
      },
    },
    request => changeEmail(context, request.session.userId, request.body),
  );

  app.put(
    '/account/password',
    {
      config: { access: 'user', errors: ['wrongPassword'] },
      schema: {
        operationId: 'changePassword',
        summary: 'Change the password and revoke all other sessions',
        tags,
        body: changePasswordSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await changePassword(context, request.session, request.body);
      return reply.status(204).send();
    },
  );

  app.post(
    '/account/deletion',
    {
      config: { access: 'user', errors: ['wrongPassword'] },
      schema: {
        operationId: 'deleteAccount',
        summary:
          'Delete the account and unregister the appliances that it owns',
        tags,
        body: deleteAccountSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await deleteAccount(
        context,
        request.session.userId,
        request.body.password,
      );
      return reply.status(204).send();
    },
  );
};
