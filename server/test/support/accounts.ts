export const CREDENTIALS = {
  email: 'owner@example.com',
  password: 'correct horse',
};

export function sendSignUp(server, overrides = {}) {
  return server.request(null, 'POST', '/auth/sign-up', {
    ...CREDENTIALS,
    displayName: 'Owner',
    ...overrides,
  });
}

/** A signed-in user whose password is that of `CREDENTIALS`. */
export async function signUpUser(server, overrides = {}) {
  const { body } = await sendSignUp(server, overrides);
  return { ...body.user, token: body.token };
}

export function sendSignIn(server, overrides = {}, headers = {}) {
  return server.request(
    null,
    'POST',
    '/auth/sign-in',
    { ...CREDENTIALS, ...overrides },
    headers,
  );
}

export async function isSignedIn(server, user) {
  const { status } = await server.request(user, 'GET', '/account');
  return status === 200;
}

export function sendConcurrently(requestCount, sendRequest) {
  return Promise.all(
    Array.from({ length: requestCount }, (_, index) => sendRequest(index)),
  );
}

export function convertToFullWidth(text) {
  return text.replace(/[!-~]/g, character =>
    String.fromCharCode(character.charCodeAt(0) + 0xfee0),
  );
}
