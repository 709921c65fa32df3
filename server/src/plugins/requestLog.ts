import fastifyPlugin from 'fastify-plugin';

/** Logs one line per request. Successful reads, which phones poll, are logged at debug level. */
export const requestLogPlugin = fastifyPlugin(async app => {
  app.addHook('onResponse', (request, { statusCode, elapsedTime }, done) => {
    const level =
      request.method === 'GET' && statusCode < 400 ? 'debug' : 'info';
    request.log[level](
      { req: request, statusCode, elapsedMs: elapsedTime },
      'Request completed',
    );
    done();
  });
});
