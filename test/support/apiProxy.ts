import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';
import type { AddressInfo } from 'node:net';

type RecordedRequest = { method: string; path: string; body: string };

/** `refuse` resets every connection; `hang` accepts requests and never replies;
 * `dropPostResponses` forwards a POST and resets the connection instead of relaying its response. */
type ProxyMode = 'forward' | 'refuse' | 'hang' | 'dropPostResponses';

export type ApiProxy = Awaited<ReturnType<typeof startApiProxy>>;

/** A loopback proxy between the app and the server, which records requests and can fail them. */
export async function startApiProxy(apiUrl: string) {
  const requests: RecordedRequest[] = [];
  let mode: ProxyMode = 'forward';
  let openStreamCount = 0;
  let exemptPath: string | undefined;

  const server = createServer((request, response) => {
    const { method = 'GET', url: path = '/', headers } = request;
    if (mode === 'refuse') return response.destroy();
    const recordedRequest = { method, path, body: '' };
    requests.push(recordedRequest);
    request.on('data', chunk => (recordedRequest.body += chunk));
    if (mode === 'hang' && path !== exemptPath) return;

    const upstream = sendRequest(
      `${apiUrl}${path}`,
      { method, headers },
      upstreamResponse => {
        if (mode === 'dropPostResponses' && method === 'POST')
          return response.destroy();
        response.writeHead(
          upstreamResponse.statusCode ?? 502,
          upstreamResponse.headers,
        );
        upstreamResponse.on('error', () => response.destroy()).pipe(response);
        if (path !== '/events' || response.destroyed) return;
        openStreamCount += 1;
        response.on('close', () => (openStreamCount -= 1));
      },
    );
    request.pipe(upstream).on('error', () => response.destroy());
    response.on('close', () => upstream.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    getOpenStreamCount: () => openStreamCount,
    /** In `hang` mode, requests for `exceptPath` are still forwarded. */
    setMode(nextMode: ProxyMode, { exceptPath }: { exceptPath?: string } = {}) {
      exemptPath = exceptPath;
      const isOutage = nextMode === 'refuse' || nextMode === 'hang';
      if (isOutage || mode === 'hang') server.closeAllConnections();
      mode = nextMode;
    },
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
