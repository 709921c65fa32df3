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
  const answeredPaths: string[] = [];
  let mode: ProxyMode = 'forward';
  let openStreamCount = 0;
  let exemptPath: string | undefined;
  let responsesReleased = Promise.resolve();

  const server = createServer((request, response) => {
    const { method = 'GET', url: path = '/', headers } = request;
    if (mode === 'refuse') return response.destroy();
    const recordedRequest = { method, path, body: '' };
    requests.push(recordedRequest);
    request.on('data', chunk => (recordedRequest.body += chunk));
    if (mode === 'hang' && path !== exemptPath) return;

    const upstream = sendRequest(
      `${apiUrl}${path}`,
      // The response repeats this header, so neither side keeps a socket that an
      // outage or an idle timeout could close under the next request.
      { method, headers: { ...headers, connection: 'close' }, agent: false },
      async upstreamResponse => {
        upstreamResponse.on('error', () => response.destroy());
        await responsesReleased;
        if (mode === 'dropPostResponses' && method === 'POST')
          return response.destroy();
        answeredPaths.push(path);
        response.writeHead(
          upstreamResponse.statusCode ?? 502,
          upstreamResponse.headers,
        );
        upstreamResponse.pipe(response);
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
    answeredPaths,
    getOpenStreamCount: () => openStreamCount,
    /** In `hang` mode, requests for `exceptPath` are still forwarded. */
    setMode(nextMode: ProxyMode, { exceptPath }: { exceptPath?: string } = {}) {
      exemptPath = exceptPath;
      const isOutage = nextMode === 'refuse' || nextMode === 'hang';
      if (isOutage || mode === 'hang') server.closeAllConnections();
      mode = nextMode;
    },
    /** Keeps later responses from the app until the returned function is called. */
    holdResponses() {
      let releaseResponses = () => {};
      responsesReleased = new Promise(resolve => (releaseResponses = resolve));
      return releaseResponses;
    },
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
