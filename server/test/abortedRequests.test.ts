import { once } from 'node:events';
import { request } from 'node:http';
import { expect, it, vi } from 'vitest';
import { buildRequest, listOperations } from '../tools/samples/operations.ts';
import { SAMPLE_REQUESTS } from '../tools/samples/sampleRequests.ts';
import { seedHouseholds } from '../tools/samples/seed.ts';
import { startTestServer } from './support/testServer.ts';

// Shutdown waits for every tracked task, so one that never settles would block it.
it('settles the handler of every route whose connection closes while it runs', async () => {
  const server = await startTestServer({ time: new Date().toISOString() });
  const { pool, pendingTasks } = server.context;
  const operations = listOperations();
  const households = await seedHouseholds(pool, {
    householdCount: operations.length,
    historyLength: 1,
  });
  const trackTask = pendingTasks.track.bind(pendingTasks);
  const track = vi.spyOn(pendingTasks, 'track').mockImplementation(task => {
    server.app.server.closeAllConnections();
    return trackTask(task);
  });

  for (const [index, operation] of operations.entries()) {
    const household = households[index];
    const parts = await SAMPLE_REQUESTS[operation.operationId]?.(
      household,
      pool,
    );
    const { method, path, headers, body } = buildRequest(
      operation,
      household,
      parts,
    );
    // With a token, the access check is tracked before the handler.
    if (operation.needsToken) {
      track.mockImplementationOnce(trackTask);
    }
    const clientRequest = request(server.url + path, {
      method,
      agent: false,
      headers: {
        ...headers,
        ...(body && { 'content-type': 'application/json' }),
      },
    });

    await once(clientRequest.end(JSON.stringify(body)), 'error');

    await expect(
      pendingTasks.waitUntilIdle(),
      operation.operationId,
    ).resolves.toBeUndefined();
  }
});
