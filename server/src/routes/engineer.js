import { LIMITS } from '#domain/limits';
import { id, instant, line, listOf, oneOf, shape } from '#domain/schemas/parts';
import { WRITE_SCHEMAS } from '#domain/schemas/writes';
import { endSessions } from '../auth/sessions.js';
import { sendJson } from '../http/replies.js';
import { write } from '../store/write.js';
import { pull } from '../sync/pull.js';
import { acceptPushes } from '../sync/push.js';

const KEPT_PUSH_TOKENS = 10;

const pushBody = oneWrite =>
  shape(
    { writes: listOf(oneWrite, LIMITS.pushWrites) },
    { sentAt: instant, epoch: id },
  );

const PUSH = {
  schema: {
    summary: 'Apply queued writes in order; 409 if any is a conflict',
    // Each record is checked on its own, so that a bad one holds back no other.
    body: pushBody(shape({ clientId: id }, { collection: {}, record: {} })),
  },
  config: {
    describedBody: pushBody({
      oneOf: Object.entries(WRITE_SCHEMAS).map(([collection, record]) =>
        shape({ clientId: id, collection: oneOf([collection]), record }),
      ),
    }),
  },
};

export async function engineerRoutes(app) {
  const { store } = app;
  const push = acceptPushes(store);

  app.post(
    '/auth/logout',
    { schema: { summary: 'End this token' } },
    async request => {
      const { company, engineer, tokenHash } = request.session;
      await write(store, company.id, changes =>
        endSessions(changes, engineer.id, tokenHash),
      );
      return { ok: true };
    },
  );

  app.get(
    '/sync',
    {
      schema: {
        summary: "What changed in the engineer's view after `since`",
        querystring: shape({}, { since: instant }),
      },
    },
    async ({ session, query }, reply) =>
      sendJson(reply, await pull(store.reader, session, query.since)),
  );

  app.post('/sync/push', PUSH, async ({ session, body }, reply) => {
    const answer = await push(session, body);
    const hasConflict = answer.results.some(
      ({ outcome }) => outcome === 'conflict',
    );
    return reply.code(hasConflict ? 409 : 200).send(answer);
  });

  app.post(
    '/push/register',
    {
      schema: {
        summary:
          'Keep a push token for the office to read; nothing is sent to it',
        body: shape({ token: line(4096) }),
      },
    },
    async ({ session: { company, engineer }, body: { token } }) => {
      await write(store, company.id, async changes => {
        await changes.load('engineers', 'id', [engineer.id]);
        const stored = changes.get('engineers', engineer.id);
        const pushTokens = [...new Set([...stored.pushTokens, token])].slice(
          -KEPT_PUSH_TOKENS,
        );
        changes.update('engineers', { ...stored, pushTokens });
      });
      return { ok: true };
    },
  );
}
