import { LIMITS } from '#domain/limits';
import { OFFICE_SCHEMAS, REVIEW_SCHEMAS } from '#domain/schemas/office';
import { id, instant, line, listOf, oneOf, shape } from '#domain/schemas/parts';
import { endSessions } from '../auth/sessions.js';
import { ApiError, notFound, reject } from '../errors.js';
import { sendJson } from '../http/replies.js';
import { listRecords } from '../office/list.js';
import { patchRecord } from '../office/patch.js';
import { putRecords } from '../office/put.js';
import { findRecord } from '../store/records.js';
import { write } from '../store/write.js';
import { dropFormerBytes } from '../uploads/documents.js';

const PUTTABLE = Object.keys(OFFICE_SCHEMAS);
const PATCHABLE = Object.keys({ ...OFFICE_SCHEMAS, ...REVIEW_SCHEMAS });
const READABLE = [...PATCHABLE, 'templateVersions'];
const DELETABLE = ['documents', 'articles', 'vehicles'];

const SWITCH = oneOf(['true', 'false']);

const titled = schemas =>
  Object.entries(schemas).map(([title, schema]) => ({ title, ...schema }));

/** The options of a route that serves some collections, and perhaps one `:id`. */
const routeFor = (collections, { params, describedBody, ...schema }) => ({
  schema: {
    ...schema,
    params: shape({ collection: oneOf(collections), ...params }),
  },
  config: { describedBody },
  async preValidation({ method, params: { collection } }) {
    if (!READABLE.includes(collection)) {
      throw new ApiError(
        404,
        'not_found',
        `No such collection. There are: ${READABLE.join(', ')}.`,
      );
    }
    if (!collections.includes(collection)) {
      reject(
        'collection',
        `The office cannot ${method} ${collection}, only ${collections.join(', ')}`,
      );
    }
  },
});

const LIST = routeFor(READABLE, {
  summary: 'List a collection: gives {items, nextSince, more}',
  querystring: shape(
    {},
    { since: instant, ticketId: id, engineerId: id, flagged: SWITCH },
  ),
});

const READ = routeFor(READABLE, {
  summary: 'One record',
  params: { id: line(220) },
});

const PUT = routeFor(PUTTABLE, {
  summary: 'Add or replace records by id, all or none',
  querystring: shape({}, { dryRun: SWITCH }),
  // Each record is checked on its own, so that the reply names every bad one.
  body: listOf({}, LIMITS.officePutRecords),
  describedBody: listOf(
    { anyOf: titled(OFFICE_SCHEMAS) },
    LIMITS.officePutRecords,
  ),
});

const PATCH = routeFor(PATCHABLE, {
  summary: 'Change some fields of a record',
  params: { id },
  body: { type: 'object' },
  describedBody: {
    anyOf: [...titled(OFFICE_SCHEMAS), ...titled(REVIEW_SCHEMAS)].map(
      ({ required, ...schema }) => schema,
    ),
  },
});

const DELETE = routeFor(DELETABLE, {
  summary: 'Withdraw a document, an article or a vehicle',
  params: { id },
});

const END_SESSIONS = {
  schema: {
    summary: 'Sign an engineer out everywhere, as after losing a phone',
    params: shape({ id }),
  },
};

export async function officeRoutes(app) {
  const { store } = app;

  async function find(db, company, collection, recordId) {
    const record = await findRecord(db, company.id, collection, recordId);
    if (!record) throw notFound(`record in ${collection}`);
    return record;
  }

  app.get(
    '/office/company',
    { schema: { summary: "The key's company" } },
    async ({ company }) => company,
  );

  app.get(
    '/office/:collection',
    LIST,
    async ({ company, clock, params, query }, reply) =>
      sendJson(
        reply,
        await listRecords(
          store.reader,
          company.id,
          clock,
          params.collection,
          query,
        ),
      ),
  );

  app.get('/office/:collection/:id', READ, ({ company, params }) =>
    find(store.reader, company, params.collection, params.id),
  );

  app.put('/office/:collection', PUT, ({ company, params, query, body }) =>
    putRecords(
      store,
      company.id,
      params.collection,
      body,
      query.dryRun === 'true',
    ),
  );

  app.patch('/office/:collection/:id', PATCH, ({ company, params, body }) =>
    patchRecord(store, company.id, params.collection, params.id, body),
  );

  app.delete('/office/:collection/:id', DELETE, async ({ company, params }) => {
    const { collection } = params;
    const record = await write(store, company.id, async changes => {
      const stored = await find(changes.db, company, collection, params.id);
      changes.remember(collection, [stored]);
      changes.remove(collection, stored.id);
      return stored;
    });
    await dropFormerBytes(store, record);
    return { ok: true };
  });

  app.delete(
    '/office/engineers/:id/sessions',
    END_SESSIONS,
    async ({ company, params }) => {
      await find(store.reader, company, 'engineers', params.id);
      return {
        ended: await write(store, company.id, changes =>
          endSessions(changes, params.id),
        ),
      };
    },
  );
}
