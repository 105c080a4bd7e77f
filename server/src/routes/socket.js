import { bearerOf } from '../auth/secrets.js';
import { findSession, requireEngineer } from '../auth/sessions.js';
import { ApiError, reject } from '../errors.js';
import { ACCESS_ENDED, openSockets, sendTo } from '../sync/sockets.js';

const HELLO_WAIT_MS = 10_000;
const TRY_AGAIN_LATER = 1013;

function readMessage(data) {
  try {
    return JSON.parse(data) ?? {};
  } catch {
    return {};
  }
}

export async function socketRoutes(app) {
  const sockets = await openSockets(app.store, app.log);
  app.addHook('onClose', sockets.close);

  async function admit(socket, token) {
    try {
      const session = await findSession(app.store.reader, token);
      if (socket.readyState === socket.OPEN)
        await sockets.watch(socket, session);
    } catch (error) {
      if (error instanceof ApiError) socket.close(ACCESS_ENDED, error.code);
      else socket.close(TRY_AGAIN_LATER, 'unavailable');
    }
  }

  /** A browser cannot set a header here, so it sends its token in a `hello`. */
  function wsHandler(socket, request) {
    const deadline = setTimeout(
      () => socket.close(TRY_AGAIN_LATER, 'no hello'),
      HELLO_WAIT_MS,
    );
    let introduced = false;
    const introduce = token => {
      introduced = true;
      clearTimeout(deadline);
      admit(socket, token);
    };
    socket.on('close', () => clearTimeout(deadline));
    socket.on('message', data => {
      const { type, token } = readMessage(data);
      if (!introduced)
        introduce(type === 'hello' && typeof token === 'string' ? token : '');
      else if (type === 'ping') sendTo(socket, 'pong');
    });
    if (request.session) introduce(bearerOf(request));
  }

  app.get(
    '/push',
    {
      schema: {
        summary: 'WebSocket that says when to pull',
        security: [{ engineerToken: [] }],
      },
      async onRequest(request) {
        if (!request.ws || request.headers.authorization)
          await requireEngineer.call(app, request);
      },
      wsHandler,
    },
    async () => reject('upgrade', 'GET /push must be a WebSocket upgrade'),
  );
}
