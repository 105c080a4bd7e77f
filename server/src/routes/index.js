import { requireEngineer, requireOffice } from '../auth/sessions.js';
import { engineerRoutes } from './engineer.js';
import { engineerFileRoutes, officeFileRoutes } from './files.js';
import { officeRoutes } from './office.js';
import { publicRoutes } from './public.js';
import { reportRoutes } from './report.js';
import { socketRoutes } from './socket.js';

const ENGINEER_ROUTES = [engineerRoutes, engineerFileRoutes];

const OFFICE_ROUTES = [officeRoutes, officeFileRoutes, reportRoutes];

/** The key is checked before a body is read, on every route of the group. */
const guarded = (scheme, guard, groups) => async app => {
  app.addHook('onRoute', route => {
    route.schema = { ...route.schema, security: [{ [scheme]: [] }] };
  });
  app.addHook('onRequest', guard);
  for (const routes of groups) await app.register(routes);
};

export async function apiRoutes(app, { demo }) {
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  await app.register(publicRoutes, { demo });
  await app.register(socketRoutes);
  await app.register(
    guarded('engineerToken', requireEngineer, ENGINEER_ROUTES),
  );
  await app.register(guarded('officeKey', requireOffice, OFFICE_ROUTES));
}
