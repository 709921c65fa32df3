import { AxiosError } from 'axios';

import { getErrorMessage, toApiError } from './errors';

function createAxiosError(response) {
  const config = { headers: { Authorization: 'Bearer secret-token' } };
  return new AxiosError('Request failed', undefined, config, {}, response);
}

test('a 403 response gives the role message', () => {
  const error = createAxiosError({
    status: 403,
    data: { code: 'ownerOnly', message: 'role is shared' },
  });
  expect(getErrorMessage(toApiError(error))).toBe(
    'Only the washer’s owner can do this.',
  );
});

test('a request without a response is a connection failure', () => {
  expect(toApiError(createAxiosError(undefined)).code).toBe('noConnection');
});

test('a 401 page from a proxy is a connection failure, not an expired session', () => {
  expect(
    toApiError(createAxiosError({ status: 401, data: '<html>' })).code,
  ).toBe('noConnection');
});

test.each(['addedLater', 'constructor'])(
  'the unknown code %s gives the generic message',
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

test('the mapped error does not contain the bearer token', () => {
  expect(JSON.stringify(toApiError(createAxiosError(undefined)))).not.toContain(
    'secret-token',
  );
});
