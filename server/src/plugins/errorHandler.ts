import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import { isDatabaseUnavailable } from '../db/unavailability.ts';
import { ApiError, ERROR_STATUSES } from '../errors.ts';

const FOREIGN_KEY_VIOLATION = '23503';

function convertToApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.statusCode === 413) {
    return new ApiError('payloadTooLarge', error.message);
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError('invalidRequest', error.message);
  }
  // The appliance, membership or account was deleted after the request was authorized.
  if (error.code === FOREIGN_KEY_VIOLATION) {
    return new ApiError(
      'notFound',
      'The resource was deleted during the request',
    );
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError('serviceUnavailable', 'The database is unavailable');
  }
  return new ApiError('internalError', 'Internal server error');
}

export function sendError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message } = convertToApiError(error);
  const status = ERROR_STATUSES[code];
  if (status >= 500) {
    request.log.error({ err: error }, 'Request failed');
  }
  void reply.status(status).send({ code, message });
}

/** Answers every failure as `{ code, message }`. */
export const errorHandlerPlugin = fastifyPlugin(async app => {
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new ApiError('notFound', 'No route matches the method and path');
  });
});
