import { create, isAxiosError, type AxiosInstance } from 'axios';

const REQUEST_TIMEOUT_MS = 60_000;

/** A JSON client for Node whose errors name the request and quote the response. */
export function createHttpClient(
  baseURL: string,
  token?: string,
): AxiosInstance {
  const client = create({
    baseURL,
    adapter: 'http',
    proxy: false,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  client.interceptors.response.use(undefined, (error: unknown) => {
    if (!isAxiosError(error)) throw error;
    const { config, response } = error;
    const outcome = response
      ? `${response.status} ${JSON.stringify(response.data)}`
      : error.message;
    // An AxiosError is circular, so a Jest worker cannot report it.
    throw Object.assign(
      new Error(`${config?.method?.toUpperCase()} ${config?.url}: ${outcome}`),
      {
        response: response && { status: response.status, data: response.data },
      },
    );
  });
  return client;
}
