import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from './config.ts';

function serializeError(error: Error & { code?: string }): object {
  const { name: type, code, message, stack, cause } = error;
  return {
    type,
    code,
    message,
    stack,
    cause: cause instanceof Error ? serializeError(cause) : undefined,
  };
}

/**
 * Serializers list the fields that may be logged. URLs, headers and the `detail`
 * of a database error are omitted, because they can hold credentials or user input.
 */
export function createLogger(
  level: Config['logLevel'],
  destination?: DestinationStream,
): Logger {
  const serializers = {
    req: (request: FastifyRequest) => ({
      method: request.method,
      route: request.routeOptions.url,
    }),
    err: serializeError,
  };
  return pino({ level, serializers }, destination);
}
