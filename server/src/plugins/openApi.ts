import swagger from '@fastify/swagger';
import type { RouteOptions } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import {
  jsonSchemaTransform,
  jsonSchemaTransformObject,
} from 'fastify-type-provider-zod';
import { ERROR_STATUSES, type ErrorCode } from '../errors.ts';
import { errorSchema } from '../schemas.ts';
import type { Access } from './access.ts';
import { simplifySchemas } from './openApiSchemas.ts';

const ACCESS_ERRORS: Record<Access, ErrorCode[]> = {
  public: [],
  user: ['unauthenticated'],
  member: ['unauthenticated', 'notFound'],
  owner: ['unauthenticated', 'notFound', 'ownerOnly'],
};

function listErrorCodes({
  method,
  config = {},
  schema = {},
}: RouteOptions): Set<ErrorCode> {
  const access = config.access ?? 'user';
  const codes = new Set<ErrorCode>([
    'internalError',
    ...ACCESS_ERRORS[access],
    ...(config.errors ?? []),
  ]);
  // Every method but GET parses a body, also on a route that declares none.
  if (method !== 'GET') {
    codes.add('invalidRequest').add('payloadTooLarge');
  }
  if (schema.params ?? schema.querystring) {
    codes.add('invalidRequest');
  }
  // The routes without a rate limit are the health checks, which declare their own errors.
  if (config.rateLimit !== false) {
    codes.add('rateLimited').add('serviceUnavailable');
  }
  if (config.feature) {
    codes.add('unsupportedFeature');
  }
  return codes;
}

function describeErrorResponses(route: RouteOptions) {
  const codes = listErrorCodes(route);
  const responses: Record<number, object> = {};
  for (const status of new Set([...codes].map(code => ERROR_STATUSES[code]))) {
    responses[status] = {
      description: [...codes]
        .filter(code => ERROR_STATUSES[code] === status)
        .join(', '),
      content: { 'application/json': { schema: errorSchema } },
    };
  }
  return responses;
}

/** Builds the OpenAPI document from the route schemas, adding each route's security and errors. */
export const openApiPlugin = fastifyPlugin(async app => {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Spinwell API', version: '1.1.0' },
      components: {
        securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: document => {
      const { route, schema } = document;
      return jsonSchemaTransform({
        ...document,
        schema: {
          ...schema,
          security:
            route.config?.access === 'public' ? [] : [{ bearerToken: [] }],
          response: {
            ...describeErrorResponses(route),
            ...(schema.response as object),
          },
        },
      });
    },
    transformObject: document =>
      simplifySchemas(jsonSchemaTransformObject(document)),
  });
});
