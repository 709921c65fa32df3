import { isAxiosError } from 'axios';
import { z } from 'zod';

import { ERROR_MESSAGES, type ErrorCode } from './errorMessages';

/** Carries no request data, so it cannot leak a token or a password into a log. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly status: number | null = null,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

const errorBodySchema = z.object({ code: z.string(), message: z.string() });

function isErrorCode(code: string): code is ErrorCode {
  return Object.hasOwn(ERROR_MESSAGES, code);
}

export function toApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) return new ApiError('unknown', String(error));
  if (!error.response) return new ApiError('noConnection', error.message);

  const { status, data } = error.response;
  const { data: body } = errorBodySchema.safeParse(data);
  // A response without the API's error body comes from a proxy or a captive portal.
  if (!body) return new ApiError('noConnection', error.message, status);
  return new ApiError(
    isErrorCode(body.code) ? body.code : 'unknown',
    body.message,
    status,
  );
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof ApiError ? error.code : 'unknown';
}

export function getErrorCodeMessage(code: string): string {
  return ERROR_MESSAGES[isErrorCode(code) ? code : 'unknown'];
}

export function getErrorMessage(error: unknown): string {
  return getErrorCodeMessage(getErrorCode(error));
}
