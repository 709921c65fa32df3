/** For development and tests only: the server itself has no default. */
export const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@localhost:5432/spinwell_dev';
