import swagger from '@fastify/swagger';
import { id, listOf, shape, text } from '#domain/schemas/parts';

const BEARER = { type: 'http', scheme: 'bearer' };

const ERROR = {
  description: 'An error whose message names the cause',
  ...shape({
    error: shape(
      { code: id, message: text },
      {
        fields: listOf(
          shape(
            { field: text, code: id, message: text },
            { index: { type: 'integer' } },
          ),
        ),
      },
    ),
  }),
};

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
        securitySchemes: { engineerToken: BEARER, officeKey: BEARER },
      },
    },
    transform: ({ schema, url, route }) => ({
      url,
      schema: {
        ...schema,
        body: route.config?.describedBody ?? schema?.body,
        response: { 200: { description: 'Done' }, default: ERROR },
      },
    }),
  });
  app.get(
    '/openapi.json',
    { schema: { summary: 'This description' } },
    async () => app.swagger(),
  );
}
