import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { noContentSchema } from '../../schemas.ts';
import { confirmPasswordReset, requestPasswordReset } from './passwordReset.ts';
import {
  authenticationSchema,
  confirmPasswordResetSchema,
  requestPasswordResetSchema,
  signInSchema,
  signUpSchema,
} from './schemas.ts';
import { signIn, signOut, signUp } from './service.ts';

const tags = ['auth'];

export const authRoutes: FastifyPluginAsyncZod = async app => {
  const { context } = app;

  app.post(
    '/auth/sign-up',
    {
      config: { access: 'public', errors: ['emailTaken'] },
      schema: {
        operationId: 'signUp',
        summary: 'Create an account and sign in',
        tags,
        body: signUpSchema,
        response: { 201: authenticationSchema },
      },
    },
    async (request, reply) =>
      reply.status(201).send(await signUp(context, request.body, request.ip)),
  );

  app.post(
    '/auth/sign-in',
    {
      config: {
        access: 'public',
        errors: ['invalidCredentials'],
      },
      schema: {
        operationId: 'signIn',
        summary: 'Exchange an email and password for a bearer token',
        tags,
        body: signInSchema,
        response: { 200: authenticationSchema },
      },
    },
    request => signIn(context, request.body, request.ip),
  );

  app.post(
    '/auth/sign-out',
    {
      config: { access: 'user' },
      schema: {
        operationId: 'signOut',
        summary: 'Revoke the bearer token and its push token',
        tags,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await signOut(context, request.session);
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/password-reset',
    {
      config: { access: 'public', errors: ['mailUnavailable'] },
      schema: {
        operationId: 'requestPasswordReset',
        summary:
          'Email a reset code; the reply is the same whether or not the account exists',
        tags,
        body: requestPasswordResetSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await requestPasswordReset(context, request.body.email, request.ip);
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/password-reset/confirm',
    {
      config: { access: 'public', errors: ['invalidResetCode'] },
      schema: {
        operationId: 'confirmPasswordReset',
        summary:
          'Set a new password with a reset code, revoke all sessions and sign in',
        tags,
        body: confirmPasswordResetSchema,
        response: { 200: authenticationSchema },
      },
    },
    request => confirmPasswordReset(context, request.body, request.ip),
  );
};
