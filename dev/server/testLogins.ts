const PASSWORD = 'spinwell-dev';

export const TEST_LOGINS = {
  owner: {
    email: 'owner@example.com',
    password: PASSWORD,
    displayName: 'Alex',
  },
  sharedUser: {
    email: 'shared@example.com',
    password: PASSWORD,
    displayName: 'Sam',
  },
  emptyAccount: {
    email: 'empty@example.com',
    password: PASSWORD,
    displayName: 'Robin',
  },
};
