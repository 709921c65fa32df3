import fastifyPlugin from 'fastify-plugin';
import { ApiError, type ErrorCode } from '../errors.ts';
import {
  findGrant,
  requireAppliance,
  type MemberAppliance,
  type Session,
} from '../modules/access/service.ts';
import type { Feature } from '../modules/catalog/schemas.ts';
import { applianceParamsSchema } from '../schemas.ts';
import { hashToken } from '../utils/tokens.ts';

/** `member` and `owner` refer to the appliance in the route's `:id` parameter. */
export type Access = 'public' | 'user' | 'member' | 'owner';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Defaults to `user`. */
    access?: Access;
    /** The model feature that a `member` or `owner` route needs. */
    feature?: Feature;
    /** The codes that the handler throws, for the OpenAPI document. */
    errors?: ErrorCode[];
  }

  interface FastifyRequest {
    /** Set unless the route is `public`. */
    session: Session;
    /** Set on `member` and `owner` routes. */
    appliance: MemberAppliance;
  }
}

/** Enforces each route's `config.access` before its body is read. */
export const accessPlugin = fastifyPlugin(async app => {
  const { context } = app;
  app.decorateRequest('session');
  app.decorateRequest('appliance');

  app.addHook('onRequest', async request => {
    const { access = 'user', feature } = request.routeOptions.config;
    if (access === 'public' || request.is404) {
      return;
    }
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const params =
      access === 'user'
        ? undefined
        : applianceParamsSchema.safeParse(request.params).data;
    const grant =
      token &&
      (await context.pendingTasks.track(
        findGrant(context, hashToken(token), params?.id ?? null),
      ));
    if (!grant) {
      throw new ApiError(
        'unauthenticated',
        'The bearer token is missing, unknown or expired',
      );
    }
    request.session = grant.session;
    if (access !== 'user') {
      request.appliance = requireAppliance(grant.appliance, {
        access,
        feature,
      });
    }
  });
});
