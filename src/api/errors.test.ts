import { AxiosError } from 'axios';

import { getErrorMessage, toApiError } from './errors';

function createAxiosError(response) {
  const config = { headers: { Authorization: 'Bearer secret-token' } };
  return new AxiosError('Request failed', undefined, config, {}, response);
}

it('gives the role message for a 403 response', () => {
  const error = createAxiosError({
    status: 403,
    data: { code: 'ownerOnly', message: 'role is shared' },
  });
  expect(getErrorMessage(toApiError(error))).toBe(
    'Only the washer’s owner can do this.',
  );
});

it('treats a request without a response as a connection failure', () => {
  expect(toApiError(createAxiosError(undefined)).code).toBe('noConnection');
});

it('treats a 401 page from a proxy as a connection failure, not an expired session', () => {
  expect(
    toApiError(createAxiosError({ status: 401, data: '<html>' })).code,
  ).toBe('noConnection');
});

it.each(['addedLater', 'constructor'])(
  'gives the generic message for the unknown code %s',
  code => {
    const error = createAxiosError({
      status: 422,
      data: { code, message: 'technical' },
    });
    expect(getErrorMessage(toApiError(error))).toBe(
      'Something went wrong. Please try again.',
    );
  },
);

it('keeps the bearer token out of the mapped error', () => {
  expect(JSON.stringify(toApiError(createAxiosError(undefined)))).not.toContain(
    'secret-token',
  );
});
