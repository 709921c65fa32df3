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

const COMMON_ERRORS: ErrorCode[] = [
  'invalidRequest',
  'rateLimited',
  'internalError',
  'serviceUnavailable',
];

const ACCESS_ERRORS: Record<Access, ErrorCode[]> = {
  public: [],
  user: ['unauthenticated'],
  member: ['unauthenticated', 'notFound'],
  owner: ['unauthenticated', 'notFound', 'ownerOnly'],
};

function describeErrorResponses({ config = {}, schema }: RouteOptions) {
  const codes = new Set([
    ...COMMON_ERRORS,
    ...ACCESS_ERRORS[config.access ?? 'user'],
    ...(config.errors ?? []),
  ]);
  if (config.feature) {
    codes.add('unsupportedFeature');
  }
  if (schema?.body) {
    codes.add('payloadTooLarge');
  }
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
      info: { title: 'Spinwell API', version: '1.0.0' },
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
    transformObject: jsonSchemaTransformObject,
  });
});
