import swagger from '@fastify/swagger';
import { COMPANY_SCHEMA, STORED_SCHEMAS } from '#domain/schemas/stored';
import { ERROR, REPLIES } from './describedReplies.js';

const BEARER = { type: 'http', scheme: 'bearer' };

/**
 * Describes each route by the schemas that validate it. A route that checks its
 * records one by one gives those schemas as `config.describedBody`.
 */
export async function describeRoutes(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Fieldjob', version: '1' },
      components: {
        schemas: { company: COMPANY_SCHEMA, ...STORED_SCHEMAS },
        securitySchemes: { engineerToken: BEARER, officeKey: BEARER },
      },
    },
    transform: ({ schema, url, route }) => ({
      url,
      schema: {
        ...schema,
        body: route.config?.describedBody ?? schema?.body,
        response: { ...REPLIES[`${route.method} ${url}`], default: ERROR },
      },
    }),
  });
  app.get(
    '/openapi.json',
    { schema: { summary: 'This description' } },
    async () => app.swagger(),
  );
}
