import { readFileSync } from 'node:fs';
import { escape, stringify, type ParsedUrlQueryInput } from 'node:querystring';
import type { Household } from './seed.ts';

export interface Operation {
  operationId: string;
  method: string;
  path: string;
  needsToken: boolean;
}

export interface RequestParts {
  params?: Record<string, string | undefined>;
  query?: ParsedUrlQueryInput;
  headers?: Record<string, string>;
  body?: object;
}

export interface ApiRequest {
  method: string;
  path: string;
  headers: Record<string, string>;
  body?: object;
}

export function listOperations(): Operation[] {
  const text = readFileSync(
    new URL('../../openapi.json', import.meta.url),
    'utf8',
  );
  const { paths } = JSON.parse(text) as {
    paths: Record<
      string,
      Record<string, { operationId: string; security: object[] }>
    >;
  };
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { operationId, security }]) => ({
      operationId,
      method: method.toUpperCase(),
      path,
      needsToken: security.length > 0,
    })),
  );
}

export function buildRequest(
  { method, path }: Pick<Operation, 'method' | 'path'>,
  { applianceId, token }: Household,
  { params, query = {}, headers, body }: RequestParts = {},
): ApiRequest {
  const values: RequestParts['params'] = { id: applianceId, ...params };
  const search = stringify(
    Object.fromEntries(
      Object.entries(query).filter(([, value]) => value !== undefined),
    ),
  );
  return {
    method,
    path:
      path.replace(/{(\w+)}/g, (_match, name: string) =>
        escape(String(values[name])),
      ) + (search && `?${search}`),
    headers: { authorization: `Bearer ${token}`, ...headers },
    body,
  };
}
