import type { FastifyError } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import { ApiError, ERROR_STATUSES } from '../errors.ts';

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
  return new ApiError('internalError', 'Internal server error');
}

/** Answers every failure as `{ code, message }`. */
export const errorHandlerPlugin = fastifyPlugin(async app => {
  app.setNotFoundHandler(() => {
    throw new ApiError('notFound', 'No route matches the method and path');
  });

  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const { code, message } = convertToApiError(error);
    const status = ERROR_STATUSES[code];
    if (status >= 500) {
      request.log.error({ err: error, req: request }, 'Request failed');
    }
    return reply.status(status).send({ code, message });
  });
});
