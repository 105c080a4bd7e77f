import fastifyStatic from '@fastify/static';

const POLICY = [
  "default-src 'self' blob: data:",
  "script-src 'self'",
  "worker-src 'self'",
  "style-src 'self' 'unsafe-inline'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');

const HASHED_NAME = /[.-][0-9a-f]{8,}\.\w+$/;

/** The browser build. Files named by their content are cached for good. */
export async function webRoutes(app, { webRoot }) {
  app.addHook('onRequest', async (request, reply) => {
    reply.headers({
      'content-security-policy': POLICY,
      'cache-control': 'no-cache',
      vary: 'accept-encoding',
    });
  });
  app.addHook('onSend', async (request, reply) => {
    if (reply.statusCode < 400 && HASHED_NAME.test(request.url)) {
      reply.header('cache-control', 'public, max-age=31536000, immutable');
    }
  });
  await app.register(fastifyStatic, {
    root: webRoot,
    preCompressed: true,
    cacheControl: false,
    dotfiles: 'ignore',
  });
}
