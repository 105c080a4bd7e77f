import { CREDENTIALS_SCHEMA } from '#domain/schemas/office';
import { signIn } from '../auth/signIn.js';

const SIGN_IN_BODY_BYTES = 2 ** 20;

export async function publicRoutes(app, { demo }) {
  const { store } = app;

  app.get(
    '/health',
    { schema: { summary: 'Whether the server can reach its database' } },
    async () => {
      await store.reader.selectFrom('server').select('epoch').execute();
      return { ok: true, demo: Boolean(demo) };
    },
  );

  if (demo) {
    app.get(
      '/demo',
      { schema: { summary: "The demo engineer's sign-in" } },
      async () => demo,
    );
  }

  app.post(
    '/auth/login',
    {
      bodyLimit: SIGN_IN_BODY_BYTES,
      schema: {
        summary: 'Sign in: gives {token, engineer, company}',
        body: CREDENTIALS_SCHEMA,
      },
    },
    request => signIn(store, request.body, request.ip),
  );
}
