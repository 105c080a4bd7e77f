import Fastify from 'fastify';

/** Logs name the route, never its URL, headers or body: no secrets or positions. */
export const loggingOptions = (level, stream) => ({
  logController: new Fastify.LogController({ disableRequestLogging: true }),
  logger: {
    level,
    stream,
    // A database error's other fields may quote the row.
    serializers: {
      err: ({ code, message, stack }) => ({ code, message, stack }),
    },
  },
});

export async function logRequest(request, reply) {
  const status = reply.statusCode;
  const worthNoting = status === 429 || status >= 500;
  request.log[worthNoting ? 'warn' : 'debug'](
    {
      method: request.method,
      route: request.routeOptions.url,
      status,
      ms: Math.round(reply.elapsedTime),
      companyId: (request.company ?? request.session?.company)?.id,
      appVersion: request.headers['x-app-version']?.slice(0, 40),
    },
    'request',
  );
}
