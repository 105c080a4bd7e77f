import websocket from '@fastify/websocket';
import Fastify from 'fastify';
import { LIMITS } from '#domain/limits';
import { replyNotFound, replyWithError } from './http/errorReplies.js';
import { loggingOptions, logRequest } from './http/logging.js';
import { apiRoutes } from './routes/index.js';
import { webRoutes } from './routes/web.js';
import { validatorCompiler } from './validation.js';

const SOCKET_MESSAGE_BYTES = 4096;
const SOCKET_CLOSE_MS = 2000;
// Long enough for a 100 MB video on a poor link.
const REQUEST_TIMEOUT_MS = 60 * 60 * 1000;
const ENCODED_ID_LENGTH = 2400;

/** Every body but a file's is JSON, whatever type it claims, and may be empty. */
function readBodiesAsJson(app) {
  const parseJson = app.getDefaultJsonParser('remove', 'remove');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'string' }, (request, body, done) =>
    body ? parseJson(request, body, done) : done(null),
  );
}

/** The whole server on an open store, ready for `listen` or `inject`. */
export async function buildApp({
  store,
  webRoot,
  demo,
  describeRoutes,
  tls,
  behindProxy,
  logLevel = 'silent',
  logStream = process.stderr,
}) {
  const app = Fastify({
    ...loggingOptions(logLevel, logStream),
    https: tls,
    // Only the proxy itself is believed: a client can write the earlier hops.
    trustProxy: behindProxy ? (address, hop) => hop === 0 : false,
    bodyLimit: LIMITS.jsonBodyBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    routerOptions: { maxParamLength: ENCODED_ID_LENGTH },
    frameworkErrors: replyWithError,
  });
  app.decorate('store', store);
  for (const name of ['session', 'company', 'clock'])
    app.decorateRequest(name, null);
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(replyNotFound);
  readBodiesAsJson(app);
  app.addHook('onRequest', async (request, reply) => {
    reply.headers({
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'no-referrer',
    });
  });
  app.addHook('onResponse', logRequest);

  if (describeRoutes) await describeRoutes(app);
  await app.register(websocket, {
    options: {
      maxPayload: SOCKET_MESSAGE_BYTES,
      closeTimeout: SOCKET_CLOSE_MS,
    },
    errorHandler: (error, socket) => socket.terminate(),
  });
  await app.register(apiRoutes, { demo });
  if (webRoot) await app.register(webRoutes, { webRoot });
  await app.ready();
  return app;
}
